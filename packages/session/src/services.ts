import type { Backend, Connection } from '@cuepin/backend-client'
import type { LookUpTitle } from '@cuepin/core'
import type { Network, Sqlite } from '@cuepin/library'
import type { z } from 'zod'
import type { YouTubeConnection } from './youtube/youtubeAccess.ts'

/** What a session needs from the phone or the browser. */
export interface SessionServices {
  defaultServerUrl: string
  allowsPlainHttp: (hostname: string) => boolean
  connect: (connection: Connection) => Backend
  network: Network
  lookUpTitle: LookUpTitle
  /** Null in a build that leaves YouTube access out. */
  youtube: YouTubeConnection | null
  /** Storage that only Cuepin can read, such as Android's keystore. */
  secrets: {
    get: (key: string) => Promise<string | null>
    set: (key: string, value: string) => Promise<void>
    remove: (key: string) => Promise<void>
  }
  databases: {
    /** If it fails, it leaves the file closed. */
    open: (name: string) => Promise<Sqlite>
    /** Does nothing if there is no such file. */
    remove: (name: string) => Promise<void>
  }
  crypto: {
    randomUUID: () => string
    sha256Base64: (text: string) => Promise<string>
  }
}

interface StoredSecret<Value> {
  get: () => Promise<Value | null>
  set: (value: Value) => Promise<void>
  remove: () => Promise<void>
}

/** One typed value in the secret storage. */
export function storedSecret<Value>(
  { secrets }: SessionServices,
  key: string,
  schema: z.ZodType<Value>
): StoredSecret<Value> {
  return {
    get: async () => {
      const json = await secrets.get(key)
      return json === null ? null : schema.parse(JSON.parse(json))
    },
    set: (value) => secrets.set(key, JSON.stringify(value)),
    remove: () => secrets.remove(key)
  }
}

/** A hash that is safe in an address and in a file's name. */
export async function sha256Base64Url({ crypto }: SessionServices, text: string): Promise<string> {
  const base64 = await crypto.sha256Base64(text)
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
}
