import { createPacer, type Backup } from '@cuepin/core'
import { sumBy } from 'es-toolkit'
import type { Library } from '../library.ts'
import { splitBackup, type OnProgress } from './chunks.ts'
import type { RestoreOptions, RestorePreview } from './restoreChunk.ts'

/** What restoring would do. It changes nothing. */
export async function previewRestore(
  { backups }: Library,
  backup: Backup,
  onProgress?: OnProgress
): Promise<RestorePreview> {
  const previews = await mapChunks(backup, (chunk) => backups.previewChunk(chunk), onProgress)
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
  await mapChunks(backup, (chunk) => backups.restoreChunk(chunk, options), onProgress)
}

async function mapChunks<Result>(
  backup: Backup,
  work: (chunk: Backup) => Promise<Result>,
  onProgress?: OnProgress
): Promise<Result[]> {
  const pace = createPacer()
  const chunks = await splitBackup(backup)
  const results: Result[] = []
  for (const chunk of chunks) {
    await pace()
    onProgress?.(results.length / chunks.length)
    results.push(await work(chunk))
  }
  return results
}
