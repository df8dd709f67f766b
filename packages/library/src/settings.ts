import { DEFAULT_SETTINGS, SETTINGS_ID, type Settings } from '@cuepin/core'
import type { Sqlite } from './database/database.ts'
import { findRow } from './database/rows.ts'
import type { LibraryContext } from './context.ts'

export type SettingsFields = Partial<Omit<Settings, 'id' | 'updatedAt'>>

export interface AccountSettings {
  get: () => Promise<Settings>
  edit: (fields: SettingsFields) => Promise<void>
}

export function createSettings(context: LibraryContext): AccountSettings {
  return {
    get: () => context.database.read(readSettings),
    edit: (fields) =>
      context.edit(async ({ sqlite, update }) =>
        update('settings', [await readSettings(sqlite)], fields)
      )
  }
}

// Defaults are not a row until one is edited, or a new phone would push them over the account's.
async function readSettings(sqlite: Sqlite): Promise<Settings> {
  return (await findRow(sqlite, 'settings', SETTINGS_ID)) ?? DEFAULT_SETTINGS
}
