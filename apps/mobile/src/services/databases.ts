import { FILE_PRAGMAS } from '@cuepin/library'
import type { SessionServices } from '@cuepin/session'
import { File } from 'expo-file-system'
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import { deleteSharedFiles } from './files'

export const androidDatabases: SessionServices['databases'] = {
  open: async (name) => {
    // By default, closing finalizes every open statement. That includes those that FTS5 keeps, which
    // it finalizes again itself. Our own queries leave none open.
    const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false })
    try {
      await database.execAsync(FILE_PRAGMAS)
    } catch (error) {
      await database.closeAsync()
      throw error
    }
    return {
      exec: (sql) => database.execAsync(sql),
      query: (sql, params = []) => database.getAllAsync(sql, params),
      close: () => database.closeAsync()
    }
  },
  remove: async (name) => {
    const file = new File(`file://${defaultDatabaseDirectory}`, name)
    if (file.exists) await deleteDatabaseAsync(name)
    deleteSharedFiles()
  }
}
