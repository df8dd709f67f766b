import type { Database } from './database/database.ts'
import { beginEdit, type Device, type Edit } from './edit.ts'

export type ChangeOrigin = 'edit' | 'sync'

/** What the parts of one open library share. */
export interface Store {
  database: Database
  device: Device
  /** Runs a person's change in a transaction, then announces it. */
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
      const result = await database.write(async (sqlite) => work(await beginEdit(sqlite, device)))
      announce('edit')
      return result
    },
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
