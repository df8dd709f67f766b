import type { Backend } from '@cuepin/backend-client'
import type { ApiError, User } from '@cuepin/core'
import { openLibrary, type Library, type Network } from '@cuepin/library'
import type { SessionServices } from './services.ts'
import type { Credentials } from './signIn.ts'

/** All that a screen needs of the person who is signed in. */
export interface Account {
  user: User
  library: Library
  backend: Backend
  network: Network
}

export function databaseName(user: User): string {
  return `cuepin-${user.id}.db`
}

export async function openAccount(
  { connect, crypto, databases, network }: SessionServices,
  { serverUrl, token, user }: Credentials,
  onUnauthorized: (error: ApiError) => void
): Promise<Account> {
  const backend = connect({ serverUrl, token, onUnauthorized })
  const sqlite = await databases.open(databaseName(user))
  const library = await openLibrary({
    sqlite,
    api: backend.sync,
    network,
    newId: crypto.randomUUID
  })
  return { user, library, backend, network }
}
