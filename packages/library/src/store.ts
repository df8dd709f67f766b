import { logError } from '@cuepin/core'
import type { Database } from './database/database.ts'
import { beginEdit, type Device, type Edit } from './edit.ts'
import { readLastMark } from './transcripts/clipsToFill.ts'
import { fillSpokenWords } from './transcripts/fillSpokenWords.ts'

export type ChangeOrigin = 'edit' | 'sync' | 'lookup'

/** What the parts of one open library share. */
export interface Store {
  database: Database
  device: Device
  /** Runs a person's change in a transaction, refills the words that it outdates, and announces it. */
  edit: <Result>(work: (edit: Edit) => Promise<Result>) => Promise<Result>
  announce: (origin: ChangeOrigin) => void
  subscribe: (listener: (origin: ChangeOrigin) => void) => () => void
}

export function createStore(database: Database, device: Device): Store {
  const listeners = new Set<(origin: ChangeOrigin) => void>()
  const announce = (origin: ChangeOrigin): void => listeners.forEach((listener) => listener(origin))

  return {
    database,
    device,
    announce,
    edit: async (work) => {
      let markBefore = 0
      const result = await database.write(async (sqlite) => {
        markBefore = await readLastMark(sqlite)
        return work(await beginEdit(sqlite, device))
      })
      // The change itself is saved by now. If this fails, the next sync fills the clips.
      await fillSpokenWords(database, device, markBefore).catch(logError)
      announce('edit')
      return result
    },
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
