import { logError } from '@cuepin/core'
import type { Database } from './database/database.ts'
import { beginEdit, type Device, type EditTransaction } from './edit.ts'
import { readEndOfFillQueue } from './transcripts/clipsToFill.ts'
import { fillSpokenWords } from './transcripts/fillSpokenWords.ts'

export type ChangeOrigin = 'edit' | 'sync' | 'lookup'

/** What the parts of one open library share. */
export interface LibraryContext {
  database: Database
  device: Device
  /**
   * Runs a person's change in a transaction, refills the spoken words that it has outdated, and
   * announces it.
   */
  edit: <Result>(work: (tx: EditTransaction) => Promise<Result>) => Promise<Result>
  /** Tells the subscribers. That makes open lists read again, and after an 'edit' starts a sync. */
  announce: (origin: ChangeOrigin) => void
  subscribe: (listener: (origin: ChangeOrigin) => void) => () => void
}

export function createLibraryContext(database: Database, device: Device): LibraryContext {
  const listeners = new Set<(origin: ChangeOrigin) => void>()
  const announce = (origin: ChangeOrigin): void => listeners.forEach((listener) => listener(origin))

  return {
    database,
    device,
    announce,
    edit: async (work) => {
      let endOfQueueBefore = 0
      const result = await database.write(async (sqlite) => {
        endOfQueueBefore = await readEndOfFillQueue(sqlite)
        return work(await beginEdit(sqlite, device))
      })
      // Only the clips that this change queued are filled now. The change itself is already saved,
      // and if this fails, the next sync fills them.
      await fillSpokenWords(database, device, endOfQueueBefore).catch(logError)
      announce('edit')
      return result
    },
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
