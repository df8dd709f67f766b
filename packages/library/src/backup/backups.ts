import type { Backup, RowInput, Table } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import type { LibraryContext } from '../context.ts'
import {
  previewChunk,
  restoreChunk,
  type RestoreOptions,
  type RestorePreview
} from './restoreChunk.ts'

/** The single steps of `backUp`, `previewRestore` and `restoreBackup`. */
export interface Backups {
  listIds: (table: Table) => Promise<string[]>
  readRows: <T extends Table>(table: T, ids: string[]) => Promise<RowInput<T>[]>
  previewChunk: (chunk: Backup) => Promise<RestorePreview>
  /** One transaction, so no clip is ever restored without its words and summary. */
  restoreChunk: (chunk: Backup, options: RestoreOptions) => Promise<void>
}

const hasClip = (condition: string): string =>
  `EXISTS (SELECT 1 FROM clips WHERE ${condition} AND clips.deletedAt IS NULL)`

const VIDEO_HAS_CLIP = hasClip('clips.videoId = videos.id')

/** Which rows a backup holds. Nothing of a deleted clip is in it, not even its video's title. */
const IS_BACKED_UP: Record<Table, string> = {
  settings: 'true',
  videos: VIDEO_HAS_CLIP,
  youtubeVideos: `EXISTS (SELECT 1 FROM videos
    WHERE videos.youtubeVideoId = youtubeVideos.youtubeVideoId AND ${VIDEO_HAS_CLIP})`,
  boards: 'deletedAt IS NULL',
  clips: 'deletedAt IS NULL AND videoId IN (SELECT id FROM videos)',
  summaries: `text != '' AND ${hasClip('clips.id = summaries.id')}`,
  spokenWords: `text != '' AND ${hasClip('clips.id = spokenWords.id')}`,
  transcripts: `lines != '' AND youtubeVideoId IN (
    SELECT youtubeVideoId FROM videos JOIN clips ON clips.videoId = videos.id WHERE deletedAt IS NULL
  )`
}

export function createBackups(context: LibraryContext): Backups {
  return {
    listIds: (table) => context.database.read((sqlite) => listIds(sqlite, table)),
    readRows: (table, ids) => context.database.read((sqlite) => readRows(sqlite, table, ids)),
    previewChunk: (chunk) => context.database.read((sqlite) => previewChunk(sqlite, chunk)),
    restoreChunk: (chunk, options) => context.edit((tx) => restoreChunk(tx, chunk, options))
  }
}

async function listIds(sqlite: Sqlite, table: Table): Promise<string[]> {
  const rows = await sqlite.query<{ id: string }>(
    `SELECT id FROM ${table} WHERE ${IS_BACKED_UP[table]} ORDER BY rowid`
  )
  return rows.map(({ id }) => id)
}

async function readRows<T extends Table>(
  sqlite: Sqlite,
  table: T,
  ids: string[]
): Promise<RowInput<T>[]> {
  const rows = await selectRows(sqlite, table, `id IN ${LIST}`, [JSON.stringify(ids)])
  if (table !== 'summaries') return rows
  // A summary is backed up as its last text, since no other server would finish an open request.
  return rows.map((summary) => ({ ...summary, status: 'ready', errorCode: null }))
}
