import { FILE_PRAGMAS } from '@cuepin/library'
import type { SessionServices } from '@cuepin/session'
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import { deleteSharedFiles } from './files'

export const androidDatabases: SessionServices['databases'] = {
  open: async (name) => {
    // Each query finalizes its own statement, and FTS5 must be left to finalize the ones it keeps.
    const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false })
    await database.execAsync(FILE_PRAGMAS)
    return {
      exec: (sql) => database.execAsync(sql),
      query: (sql, params = []) => database.getAllAsync(sql, params),
      close: () => database.closeAsync()
    }
  },
  remove: async (name) => {
    await deleteDatabaseAsync(name)
    deleteSharedFiles()
  }
}
