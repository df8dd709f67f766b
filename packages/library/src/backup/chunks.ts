import {
  CLIP_ATTACHMENTS,
  createPacer,
  emptyBackup,
  TABLES,
  type Backup,
  type RowInput,
  type Table
} from '@cuepin/core'
import { chunk, difference } from 'es-toolkit'

/**
 * Few enough not to hold up the phone's thread, and to fit one of the extension's 64 MB messages
 * even with the longest spoken words.
 */
export const ROWS_PER_CHUNK = 50

/** The first chunk has the settings and every board. The other tables follow in their order. */
export async function splitBackup(backup: Backup): Promise<Backup[]> {
  const chunks = [{ ...emptyBackup(), settings: backup.settings, boards: backup.boards }]
  for (const table of difference<Table>(TABLES, ['settings', 'boards', ...CLIP_ATTACHMENTS])) {
    if (table === 'clips') {
      chunks.push(...(await splitClips(backup)))
      continue
    }
    for (const rows of chunk<RowInput>(backup[table], ROWS_PER_CHUNK)) {
      chunks.push({ ...emptyBackup(), [table]: rows })
    }
  }
  return chunks
}

/** Each clip is in one chunk with its board, words and summary. */
async function splitClips(backup: Backup): Promise<Backup[]> {
  const pace = createPacer()
  const chunks: Backup[] = []
  const chunksByClipId = new Map<string, Backup>()

  for (const clips of chunk(backup.clips, ROWS_PER_CHUNK)) {
    const boardIds = new Set(clips.map(({ boardId }) => boardId))
    const rows = {
      ...emptyBackup(),
      clips,
      boards: backup.boards.filter(({ id }) => boardIds.has(id))
    }
    chunks.push(rows)
    for (const { id } of clips) chunksByClipId.set(id, rows)
    await pace()
  }

  for (const table of CLIP_ATTACHMENTS) {
    for (const row of backup[table]) {
      const besideItsClip: RowInput[] | undefined = chunksByClipId.get(row.id)?.[table]
      besideItsClip?.push(row)
    }
    await pace()
  }
  return chunks
}
