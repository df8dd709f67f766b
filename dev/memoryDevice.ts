import { hash, randomUUID } from 'node:crypto'
import type { Sqlite } from '@cuepin/library'
import type { SessionServices } from '@cuepin/session'
import { openNodeSqlite } from './nodeSqlite.ts'

export interface MemoryDevice extends Pick<SessionServices, 'secrets' | 'databases' | 'crypto'> {
  /** The databases on the device, by name. */
  files: Map<string, Sqlite>
}

/** A device's storage, in memory. It outlives a session, so a test can start the app again. */
export function createMemoryDevice(): MemoryDevice {
  const secrets = new Map<string, string>()
  const files = new Map<string, Sqlite>()

  return {
    files,
    secrets: {
      get: (key) => Promise.resolve(secrets.get(key) ?? null),
      set: (key, value) => Promise.resolve(void secrets.set(key, value)),
      remove: (key) => Promise.resolve(void secrets.delete(key))
    },
    databases: {
      open: (name) => {
        const sqlite = files.get(name) ?? openNodeSqlite()
        files.set(name, sqlite)
        // Closing a database in memory would erase it, which closing a file does not.
        return Promise.resolve({ ...sqlite, close: () => Promise.resolve() })
      },
      remove: (name) => Promise.resolve(void files.delete(name))
    },
    crypto: { randomUUID, sha256Base64: (text) => Promise.resolve(hash('sha256', text, 'base64')) }
  }
}
