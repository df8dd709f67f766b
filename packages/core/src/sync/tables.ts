import { omit } from 'es-toolkit'
import type { z } from 'zod'
import { boardSchema } from '../model/board.ts'
import { clipSchema } from '../model/clip.ts'
import { DEFAULT_SETTINGS, settingsSchema } from '../model/settings.ts'
import { mergeSpokenWords, spokenWordsSchema } from '../model/spokenWords.ts'
import { mergeSummaries, summarySchema, withRequestEnded } from '../model/summary.ts'
import { transcriptSectionSchema } from '../model/transcript.ts'
import {
  NO_CORRECTIONS,
  UNKNOWN_VIDEO,
  videoSchema,
  youtubeVideoSchema,
  type YouTubeVideo
} from '../model/video.ts'
import { defineTable, type SyncedTable } from './defineTable.ts'

/** Rises with each release that adds a synced table or field. */
export const PROTOCOL_VERSION = 2

/** Each fact of a video is a part, and so is each correction. */
const VIDEO_PARTS = {
  title: ['title'],
  channel: ['channel'],
  duration: ['durationMs'],
  uploadedOn: ['uploadedOn'],
  correctedTitle: ['correctedTitle'],
  correctedChannel: ['correctedChannel'],
  correctedUploadedOn: ['correctedUploadedOn']
} satisfies Record<string, (keyof YouTubeVideo)[]>

/**
 * Every kind of row that syncs. None names its user: that is whose library it is in. The part `kept`
 * has no fields. Undo, Restore and pasting words move its time, which overrules a deletion.
 */
const SYNCED_TABLES = {
  settings: defineTable({
    version: 1,
    schema: settingsSchema,
    parts: {
      bubbleEnabled: ['bubbleEnabled'],
      bubbleSize: ['bubbleSize'],
      defaultLength: ['defaultLengthSec'],
      preRoll: ['preRollSec']
    },
    unset: DEFAULT_SETTINGS,
    deletion: 'never'
  }),
  videos: defineTable({
    version: 1,
    schema: videoSchema,
    parts: { link: ['youtubeVideoId'], origin: ['origin'], ...VIDEO_PARTS },
    unset: { ...UNKNOWN_VIDEO, ...NO_CORRECTIONS, origin: 'unknown' },
    deletion: 'never'
  }),
  youtubeVideos: defineTable({
    version: 2,
    schema: youtubeVideoSchema,
    parts: VIDEO_PARTS,
    unset: { ...omit(UNKNOWN_VIDEO, ['youtubeVideoId']), ...NO_CORRECTIONS },
    deletion: 'never'
  }),
  boards: defineTable({
    version: 1,
    schema: boardSchema,
    parts: { name: ['name'], color: ['color'], place: ['sortOrder', 'sortRank'], kept: [] },
    deletion: 'byDevice'
  }),
  clips: defineTable({
    version: 1,
    schema: clipSchema,
    parts: {
      range: ['startMs', 'endMs'],
      board: ['boardId'],
      place: ['sortOrder', 'sortRank'],
      note: ['note'],
      video: ['videoId'],
      kept: []
    },
    deletion: 'byDevice'
  }),
  summaries: defineTable({
    version: 1,
    schema: summarySchema,
    merge: mergeSummaries,
    deletion: 'withClip',
    whenDeleted: withRequestEnded
  }),
  spokenWords: defineTable({
    version: 1,
    schema: spokenWordsSchema,
    merge: mergeSpokenWords,
    deletion: 'withClip'
  }),
  transcripts: defineTable({ version: 2, schema: transcriptSectionSchema, deletion: 'never' })
}

export type Table = keyof typeof SYNCED_TABLES

/** A row that may lack the times of its parts, as a new one or one from a simple client does. */
export type RowInput<T extends Table = Table> = z.infer<(typeof SYNCED_TABLES)[T]['schema']>

/** A row with the time of each of its parts. */
export type Row<T extends Table = Table> = {
  [Each in T]: RowInput<Each> & Required<RowInput<Each>>
}[T]

export const TABLES = Object.keys(SYNCED_TABLES) as Table[]

export function describeTable<T extends Table>(table: T): SyncedTable<RowInput<T>> {
  // TypeScript cannot follow that one `T` picks both the table and its row.
  return SYNCED_TABLES[table] as unknown as SyncedTable<RowInput<T>>
}

export function isDeletable(table: Table): boolean {
  return describeTable(table).deletion === 'byDevice'
}

/** The tables whose rows carry a clip's id, and are deleted and restored with that clip. */
export const CLIP_ATTACHMENTS = TABLES.filter(
  (table) => describeTable(table).deletion === 'withClip'
)

export function tablesOfVersion(version: number): Table[] {
  return TABLES.filter((table) => describeTable(table).version <= version)
}
