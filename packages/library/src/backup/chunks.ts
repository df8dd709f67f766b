// Work on a whole library goes chunk by chunk, so that it shows progress, can be cancelled, leaves
// the phone's thread free, and sends no call too large for one of the extension's messages.
import {
  CLIP_ATTACHMENTS,
  createPacer,
  emptyBackup,
  TABLES,
  type Backup,
  type RowInput,
  type Table
} from '@cuepin/core'
import { chunk, difference, groupBy } from 'es-toolkit'

/**
 * Few enough not to hold up the phone's thread, and to fit one of the extension's 64 MB messages
 * even with the longest spoken words.
 */
export const ROWS_PER_CHUNK = 50

/** Told how much is done, from 0 to 1. If it throws, the work stops. */
export type OnProgress = (done: number) => void

/** The first chunk has the settings and every board. The other tables follow in their order. */
export async function splitBackup(backup: Backup): Promise<Backup[]> {
  const chunks = [{ ...emptyBackup(), settings: backup.settings, boards: backup.boards }]
  for (const table of difference<Table>(TABLES, ['settings', 'boards', ...CLIP_ATTACHMENTS])) {
    chunks.push(...(await splitTable(backup, table)))
  }
  return chunks
}

async function splitTable(backup: Backup, table: Table): Promise<Backup[]> {
  if (table === 'clips') return splitClips(backup)
  if (table === 'transcripts') return splitTranscripts(backup)
  const groups = chunk<RowInput>(backup[table], ROWS_PER_CHUNK)
  return groups.map((rows) => ({ ...emptyBackup(), [table]: rows }))
}

/** Each clip is in one chunk with its board, words and summary. */
async function splitClips(backup: Backup): Promise<Backup[]> {
  const pace = createPacer()
  const chunks: Backup[] = []
  const chunksByClipId = new Map<string, Backup>()

  for (const clips of chunk(backup.clips, ROWS_PER_CHUNK)) {
    const boardIds = new Set(clips.map(({ boardId }) => boardId))
    const boards = backup.boards.filter(({ id }) => boardIds.has(id))
    const clipsChunk = { ...emptyBackup(), clips, boards }
    chunks.push(clipsChunk)
    for (const { id } of clips) chunksByClipId.set(id, clipsChunk)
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

/** A video's sections stay in one chunk, or a clip in a later section would count as silent. */
function splitTranscripts(backup: Backup): Backup[] {
  const byVideo = groupBy(backup.transcripts, (section) => section.youtubeVideoId)
  const chunks: Backup[] = []
  for (const sections of Object.values(byVideo)) {
    const last = chunks.at(-1)?.transcripts
    if (last && last.length + sections.length <= ROWS_PER_CHUNK) last.push(...sections)
    else chunks.push({ ...emptyBackup(), transcripts: sections })
  }
  return chunks
}
