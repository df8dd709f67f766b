import {
  createPacer,
  TABLES,
  writeBackupFile,
  type BackupPage,
  type OutputFile,
  type Table
} from '@cuepin/core'
import { chunk, sumBy, union, without } from 'es-toolkit'
import type { Library } from '../library.ts'
import { ROWS_PER_CHUNK, type OnProgress } from './chunks.ts'

const CLIPS_FIRST: Table[] = ['clips', ...without(TABLES, 'clips')]

/** The library is read as the file's parts are taken. */
export function backUp(library: Library, onProgress?: OnProgress): OutputFile {
  return writeBackupFile(readPages(library, onProgress))
}

async function* readPages(
  { backups }: Library,
  onProgress?: OnProgress
): AsyncGenerator<BackupPage> {
  const pace = createPacer()
  const tables: { table: Table; listedIds: string[] }[] = []
  for (const table of CLIPS_FIRST) {
    tables.push({ table, listedIds: await backups.listIds(table) })
    await pace()
  }
  const rowCount = sumBy(tables, ({ listedIds }) => listedIds.length)
  let rowsRead = 0

  // A clip may get another video while this runs, and a file that lacks a clip's video cannot be
  // restored. So the clips come first, and every video that they name is added.
  const namedVideoIds = new Set<string>()
  for (const { table, listedIds } of tables) {
    // A table with no rows still has its list in the file.
    yield { table, rows: [] }
    const allIds = table === 'videos' ? union(listedIds, [...namedVideoIds]) : listedIds
    for (const ids of chunk(allIds, ROWS_PER_CHUNK)) {
      onProgress?.(Math.min(rowsRead / rowCount, 1))
      const rows = await backups.readRows(table, ids)
      for (const row of rows) if ('videoId' in row) namedVideoIds.add(row.videoId)
      yield { table, rows }
      rowsRead += ids.length
      await pace()
    }
  }
  onProgress?.(1)
}
