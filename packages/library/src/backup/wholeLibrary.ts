// Work on a whole library goes chunk by chunk, so that it shows progress, can be cancelled, leaves
// the phone's thread free, and sends no call too large for one of the extension's messages.
import {
  createPacer,
  TABLES,
  writeBackupFile,
  type Backup,
  type BackupPage,
  type OutputFile,
  type Table
} from '@cuepin/core'
import { chunk, sumBy, union, without } from 'es-toolkit'
import type { Library } from '../library.ts'
import { ROWS_PER_CHUNK, splitBackup } from './chunks.ts'
import type { RestoreOptions, RestorePreview } from './restore.ts'

/** Told how much is done, from 0 to 1. If it throws, the work stops. */
export type OnProgress = (done: number) => void

/** The library is read as the file's parts are taken. */
export function backUp(library: Library, onProgress?: OnProgress): OutputFile {
  return writeBackupFile(readPages(library, onProgress))
}

async function* readPages(
  { backups }: Library,
  onProgress?: OnProgress
): AsyncGenerator<BackupPage> {
  const pace = createPacer()
  const tables: { table: Table; ids: string[] }[] = []
  for (const table of ['clips', ...without(TABLES, 'clips')] as const) {
    tables.push({ table, ids: await backups.listIds(table) })
    await pace()
  }
  const rowCount = sumBy(tables, ({ ids }) => ids.length)
  let rowsRead = 0

  // A clip may get another video while this runs, and a file that lacks a clip's video cannot be
  // restored. So the clips come first, and every video that they name is added.
  const namedVideoIds = new Set<string>()
  for (const { table, ids } of tables) {
    yield { table, rows: [] }
    for (const some of chunk(
      table === 'videos' ? union(ids, [...namedVideoIds]) : ids,
      ROWS_PER_CHUNK
    )) {
      onProgress?.(Math.min(rowsRead / rowCount, 1))
      const rows = await backups.readRows(table, some)
      for (const row of rows) if ('videoId' in row) namedVideoIds.add(row.videoId)
      yield { table, rows }
      rowsRead += some.length
      await pace()
    }
  }
}

/** What restoring would do. It changes nothing. */
export async function previewRestore(
  { backups }: Library,
  backup: Backup,
  onProgress?: OnProgress
): Promise<RestorePreview> {
  const previews = await mapChunks(backup, (rows) => backups.previewChunk(rows), onProgress)
  return {
    newClips: sumBy(previews, (preview) => preview.newClips),
    updatedClips: sumBy(previews, (preview) => preview.updatedClips),
    deletedClips: sumBy(previews, (preview) => preview.deletedClips),
    // The first chunk has every board, and the others repeat some.
    newBoards: previews[0]?.newBoards ?? 0,
    deletedBoards: previews[0]?.deletedBoards ?? 0,
    changesSettings: previews.some((preview) => preview.changesSettings),
    changesAnything: previews.some((preview) => preview.changesAnything)
  }
}

/** Repeatable, so a restore that was cut off is finished by running it again. */
export async function restoreBackup(
  { backups }: Library,
  backup: Backup,
  options: RestoreOptions = { bringBackDeleted: false },
  onProgress?: OnProgress
): Promise<void> {
  await mapChunks(backup, (rows) => backups.restoreChunk(rows, options), onProgress)
}

async function mapChunks<Result>(
  backup: Backup,
  work: (rows: Backup) => Promise<Result>,
  onProgress?: OnProgress
): Promise<Result[]> {
  const pace = createPacer()
  const chunks = await splitBackup(backup)
  const results: Result[] = []
  for (const rows of chunks) {
    await pace()
    onProgress?.(results.length / chunks.length)
    results.push(await work(rows))
  }
  return results
}
