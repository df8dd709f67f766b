import { connectBackend, createTitleLookUp } from '@cuepin/backend-client'
import type { SessionServices } from '@cuepin/session'
import wasmUrl from '@journeyapps/wa-sqlite/dist/wa-sqlite-async.wasm?url'
import { del, get, set } from 'idb-keyval'
import { browserDatabases } from '@/database/browserDatabases'
import { network } from '@/services/network'
import { youtubeConnection } from './youtubeConnection'

const THIS_COMPUTER = ['localhost', '127.0.0.1', '[::1]']

export const sessionServices: SessionServices = {
  defaultServerUrl: import.meta.env.WXT_SERVER_URL ?? '',
  allowsPlainHttp: (hostname) => THIS_COMPUTER.includes(hostname),
  connect: connectBackend,
  network,
  lookUpTitle: createTitleLookUp(),
  youtube: import.meta.env.WXT_YOUTUBE_ACCESS === 'off' ? null : youtubeConnection,
  // The extension's own IndexedDB. Unlike `storage.local`, no content script can read it.
  secrets: { get: async (key) => (await get<string>(key)) ?? null, set, remove: del },
  databases: browserDatabases(wasmUrl),
  crypto: { randomUUID: () => crypto.randomUUID(), sha256Base64 }
}

async function sha256Base64(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))
  return btoa(String.fromCharCode(...new Uint8Array(digest)))
}
