import type { SessionServices } from '@cuepin/session'
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto'

/** Hermes has no `crypto` of its own. */
export const expoCrypto: SessionServices['crypto'] = {
  randomUUID,
  sha256Base64: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 })
}
