import type { SessionServices } from './services.ts'

/** A hash that is safe in an address and in a file's name. */
export async function sha256Base64Url({ crypto }: SessionServices, text: string): Promise<string> {
  const base64 = await crypto.sha256Base64(text)
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
}
