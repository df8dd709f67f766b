import type { Sqlite } from '@cuepin/library'
import { z } from 'zod'
import { sha256Base64Url, storedSecret, type SessionServices } from './services.ts'
import type { Credentials } from './signIn.ts'

const storedLibrarySchema = z.object({
  serverUrl: z.string(),
  email: z.string(),
  /** The account that it syncs with. Null until this is known, which 0.1.0 did not record. */
  userId: z.string().nullable(),
  /** How many damaged files it has left behind. They stay until the library is erased. */
  damagedFiles: z.int()
})

/**
 * A library on this device. It is found by email and not by the user's id, because the id changes
 * when a server is restored to a time before the account was made.
 */
export type StoredLibrary = z.infer<typeof storedLibrarySchema>

export interface StoredLibraries {
  list: () => Promise<StoredLibrary[]>
  /** Gives a new, unsaved one if the person has none here. */
  find: (credentials: Credentials) => Promise<StoredLibrary>
  save: (library: StoredLibrary) => Promise<void>
  open: (library: StoredLibrary) => Promise<Sqlite>
  erase: (library: StoredLibrary) => Promise<void>
}

export function createStoredLibraries(services: SessionServices): StoredLibraries {
  const saved = storedSecret(services, 'libraries', storedLibrarySchema.array())
  const list = async (): Promise<StoredLibrary[]> => (await saved.get()) ?? []

  async function listWithout(library: StoredLibrary): Promise<StoredLibrary[]> {
    return (await list()).filter((other) => !isSameLibrary(other, library))
  }

  async function fileName({ serverUrl, email }: StoredLibrary, number: number): Promise<string> {
    // Shortened, because SQLite in the browser takes paths of at most 64 bytes.
    const hash = (await sha256Base64Url(services, `${serverUrl} ${email}`)).slice(0, 24)
    return number === 0 ? `cuepin-${hash}.db` : `cuepin-${hash}-${number}.db`
  }

  return {
    list,
    find: async ({ serverUrl, user }) => {
      const blank = { serverUrl, email: user.email, userId: null, damagedFiles: 0 }
      return (await list()).find((library) => isSameLibrary(library, blank)) ?? blank
    },
    save: async (library) => saved.set([...(await listWithout(library)), library]),
    open: async (library) => services.databases.open(await fileName(library, library.damagedFiles)),
    erase: async (library) => {
      for (let number = 0; number <= library.damagedFiles; number++) {
        await services.databases.remove(await fileName(library, number))
      }
      await saved.set(await listWithout(library))
    }
  }
}

function isSameLibrary(first: StoredLibrary, second: StoredLibrary): boolean {
  return first.serverUrl === second.serverUrl && first.email === second.email
}
