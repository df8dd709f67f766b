// Work on a whole library goes part by part, so that the caller can show its progress, and so that
// no call is too large to travel from one of the extension's pages to its background.
import type { Backup } from '@cuepin/core'
import { chunk, sumBy } from 'es-toolkit'
import type { ClipQuery } from '../clips/clipQuery.ts'
import type { LibraryClip } from '../clips/loadClips.ts'
import type { Library } from '../library.ts'
import { CLIPS_PER_SMALL_PART, joinBackup, splitBackup } from './parts.ts'
import type { RestoreOptions, RestorePreview } from './restore.ts'

/** Told how much is done, from 0 to 1. */
export type OnProgress = (done: number) => void

export async function readAllClips(
  { clips }: Library,
  query: ClipQuery,
  onProgress?: OnProgress
): Promise<LibraryClip[]> {
  const inOrder = await clips.ids(query)
  // Ids rise with time, as the rows do on disk, so reading by id passes over the file only once.
  const parts = chunk([...inOrder].sort(), CLIPS_PER_SMALL_PART)
  const read = await inTurn(parts, (ids) => clips.list({ ids }), onProgress)
  const byId = new Map(read.flat().map((clip) => [clip.id, clip]))
  return inOrder.flatMap((id) => byId.get(id) ?? [])
}

export async function createBackup(
  { clips, backups }: Library,
  onProgress?: OnProgress
): Promise<Backup> {
  // The empty part brings the settings and boards of a library that has no clips.
  const parts = [[], ...chunk(await clips.ids({}), CLIPS_PER_SMALL_PART)]
  return joinBackup(await inTurn(parts, (ids) => backups.readPart(ids), onProgress))
}

/** What restoring would do. It changes nothing. */
export async function previewRestore(
  { backups }: Library,
  backup: Backup,
  onProgress?: OnProgress
): Promise<RestorePreview> {
  const parts = await inTurn(splitBackup(backup), (part) => backups.previewPart(part), onProgress)
  return {
    newClips: sumBy(parts, (part) => part.newClips),
    // The first part has every board, and the others repeat some.
    newBoards: parts[0]?.newBoards ?? 0,
    updatedClips: sumBy(parts, (part) => part.updatedClips),
    deletedClips: sumBy(parts, (part) => part.deletedClips),
    changesSettings: parts.some((part) => part.changesSettings),
    changesAnything: parts.some((part) => part.changesAnything)
  }
}

/** Repeatable, so a restore that was cut off is finished by running it again. */
export async function restoreBackup(
  { backups }: Library,
  backup: Backup,
  options: RestoreOptions = { bringBackDeleted: false },
  onProgress?: OnProgress
): Promise<void> {
  await inTurn(splitBackup(backup), (part) => backups.restorePart(part, options), onProgress)
}

async function inTurn<Part, Result>(
  parts: Part[],
  work: (part: Part) => Promise<Result>,
  onProgress?: OnProgress
): Promise<Result[]> {
  const results: Result[] = []
  for (const part of parts) {
    onProgress?.(results.length / parts.length)
    results.push(await work(part))
  }
  return results
}
