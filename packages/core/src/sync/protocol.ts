import { z } from 'zod'
import { instantSchema } from '../model/fields.ts'
import { changeSchema, type Change, type RowKey } from './change.ts'

const MEBIBYTE = 1024 * 1024

export const SYNC_LIMITS = {
  changesPerPush: 1000,
  changesPerPull: 1000,
  pushBytes: 4 * MEBIBYTE,
  pullBytes: 2 * MEBIBYTE,
  /** The stored rows that one push may be merged with. */
  mergeBytes: 16 * MEBIBYTE,
  /** Tombstones count. */
  rowsPerUser: 1_000_000,
  /** Earlier notes count. */
  bytesPerUser: 1024 * MEBIBYTE,
  boardsPerUser: 2000,
  noteVersionsPerClip: 50
}

/** The server's stamp for a change, in microseconds. It is never a row's `updatedAt`. */
const stampSchema = z.int().min(0)
const stampInQuerySchema = z.coerce.number().int().min(0)

/** The server's stamps above `after`, up to and including `through`. */
const stampSpanSchema = z.object({ after: stampSchema, through: stampSchema })

const syncReplySchema = z.object({
  epoch: z.string().describe('Changes when the server is restored from a backup'),
  serverTime: instantSchema
})

export const pushRequestSchema = z.object({
  // Anything passes for a change here, so that a bad one is refused alone, by `checkChange`.
  changes: z
    .array(z.unknown().describe('A change, in the shape that a pull gives'))
    .max(SYNC_LIMITS.changesPerPush, `A push holds at most ${SYNC_LIMITS.changesPerPush} changes`)
})

const pushResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('stored') }).describe('The server holds the row as it was sent'),
  z
    .object({ outcome: z.literal('merged'), change: changeSchema })
    .describe('The server holds this version, which the device takes in place of its own'),
  z.object({ outcome: z.literal('refused'), reason: z.string() })
])

export const pushReplySchema = syncReplySchema.extend({
  results: z.array(pushResultSchema).describe('One for each change, in the order sent'),
  written: stampSpanSchema.describe('Holds only rows in `results`, so a pull can leave it out')
})

export const pullRequestSchema = z.object({
  since: stampInQuerySchema.default(0).describe('The `since` of the last reply, or 0'),
  until: stampInQuerySchema.optional().describe('The last stamp wanted')
})

export const pullReplySchema = syncReplySchema.extend({
  changes: z.array(changeSchema),
  since: stampSchema,
  hasMore: z.boolean()
})

export const rowReplySchema = z.object({ change: changeSchema.nullable() })

const noteVersionSchema = z.object({ note: z.string(), writtenAt: instantSchema })

export const noteVersionsReplySchema = z.object({ versions: z.array(noteVersionSchema) })

export type StampSpan = z.infer<typeof stampSpanSchema>
export type PushRequest = { changes: Change[] }
export type PushResult = z.infer<typeof pushResultSchema>
export type PushReply = z.infer<typeof pushReplySchema>
export type PullRequest = z.infer<typeof pullRequestSchema>
export type PullReply = z.infer<typeof pullReplySchema>
export type NoteVersion = z.infer<typeof noteVersionSchema>

/** The server, as sync sees it. Every failure is an `ApiError`. */
export interface SyncApi {
  push: (request: PushRequest, signal?: AbortSignal) => Promise<PushReply>
  pull: (request: PullRequest, signal?: AbortSignal) => Promise<PullReply>
  /** The server's version of one row, or null if it has none. */
  fetchRow: (key: RowKey) => Promise<Change | null>
  /** The notes that a clip had before its current one, newest first. */
  listNoteVersions: (clipId: string) => Promise<NoteVersion[]>
  clearNoteVersions: (clipId: string) => Promise<void>
}
