import type { Backend } from '@cuepin/backend-client'
import { storageFaultOf, type User } from '@cuepin/core'
import { openLibrary, type Library, type Network, type Sqlite } from '@cuepin/library'
import type { SessionServices } from './services.ts'

/** All that a screen needs of the person who is signed in. */
export interface Account {
  user: User
  library: Library
  backend: Backend
  network: Network
}

interface AccountOptions extends Pick<Account, 'user' | 'backend'> {
  sqlite: Sqlite
  /** SQLite finds damage only when it reads the damaged page, so any query may call this. */
  onDamage: (error: unknown) => void
}

export async function openAccount(
  { crypto, network }: SessionServices,
  { user, backend, sqlite, onDamage }: AccountOptions
): Promise<Account> {
  try {
    const library = await openLibrary({
      sqlite: reportingDamage(sqlite, onDamage),
      api: backend.sync,
      network,
      newId: crypto.randomUUID
    })
    return { user, library, backend, network }
  } catch (error) {
    // A file that is still open cannot be erased.
    await sqlite.close()
    throw error
  }
}

function reportingDamage(sqlite: Sqlite, onDamage: (error: unknown) => void): Sqlite {
  async function watch<Result>(call: Promise<Result>): Promise<Result> {
    try {
      return await call
    } catch (error) {
      if (storageFaultOf(error)?.kind === 'damaged') onDamage(error)
      throw error
    }
  }

  return {
    ...sqlite,
    exec: (sql) => watch(sqlite.exec(sql)),
    query: (sql, params) => watch(sqlite.query(sql, params))
  }
}
