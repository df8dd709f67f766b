import type { Backend } from '@cuepin/backend-client'
import type { ApiError, User } from '@cuepin/core'
import { openLibrary, type Library, type Network } from '@cuepin/library'
import type { SessionServices } from './services.ts'
import { sha256Base64Url } from './sha256.ts'
import type { Credentials } from './signIn.ts'

/** All that a screen needs of the person who is signed in. */
export interface Account {
  user: User
  library: Library
  backend: Backend
  network: Network
}

/** Not by the user's id, which changes if the server is restored to before their account was made. */
export async function databaseName(
  services: SessionServices,
  serverUrl: string,
  { email }: User
): Promise<string> {
  const hash = await sha256Base64Url(services, `${serverUrl} ${email}`)
  // Shortened, because SQLite in the browser takes paths of at most 64 bytes.
  return `cuepin-${hash.slice(0, 24)}.db`
}

export async function openAccount(
  services: SessionServices,
  { serverUrl, token, user }: Credentials,
  onUnauthorized: (error: ApiError) => void
): Promise<Account> {
  const { connect, crypto, databases, network } = services
  const backend = connect({ serverUrl, token, onUnauthorized })
  const sqlite = await databases.open(await databaseName(services, serverUrl, user))
  const library = await openLibrary({
    sqlite,
    api: backend.sync,
    network,
    newId: crypto.randomUUID
  })
  return { user, library, backend, network }
}
