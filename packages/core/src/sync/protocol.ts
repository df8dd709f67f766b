import { z } from 'zod'
import { ApiError } from '../errors.ts'
import { instantSchema } from '../model/fields.ts'
import { changeSchema, type Change, type RowKey } from './change.ts'
import { describeTable } from './tables.ts'

const MEBIBYTE = 1024 * 1024

export const SYNC_LIMITS = {
  changesPerPush: 1000,
  changesPerPull: 2000,
  pushBytes: 4 * MEBIBYTE,
  pullBytes: 2 * MEBIBYTE,
  /** The stored rows that one push may be merged with. */
  mergeBytes: 16 * MEBIBYTE,
  /** Tombstones count. */
  rowsPerUser: 1_000_000,
  /** Earlier notes and recently deleted clips count. */
  bytesPerUser: 1024 * MEBIBYTE,
  boardsPerUser: 2000,
  noteVersionsPerClip: 50,
  /** How long a deleted clip can be restored. */
  deletedClipDays: 30,
  /** How long the server holds a long poll. Some proxies give up on a reply after 30 seconds. */
  waitMs: 25_000
}

export const SERVER_TOO_OLD =
  'The server needs an update before this version of Cuepin can sync. Your changes stay on this device until then.'

/** An older server would drop the fields that it does not know, so a device sends it nothing. */
export function serverTooOld(): ApiError {
  return new ApiError(503, 'server-too-old', SERVER_TOO_OLD)
}

/** The server's stamp for a change, in microseconds. It is never a row's `updatedAt`. */
const stampSchema = z.int().min(0)
const stampInQuerySchema = z.coerce.number().int().min(0)

/** The server's stamps above `after`, up to and including `through`. */
const stampSpanSchema = z.object({ after: stampSchema, through: stampSchema })

/** Whoever names no version speaks the first. */
const versionSchema = z.coerce.number().int().min(1).default(1)

export const versionQuerySchema = z.object({
  version: versionSchema.describe('The version of the protocol that the client speaks')
})

const syncReplySchema = z.object({
  version: versionSchema.describe('The newest version of the protocol that the server speaks'),
  epoch: z.string().describe('Changes when the server is restored from a backup'),
  head: stampSchema.default(0).describe("The stamp of the account's newest change"),
  serverTime: instantSchema
})

export const pushRequestSchema = z.object({
  // Anything passes for a change here, so that a bad one is refused alone, by `mergePush`.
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

export const waitRequestSchema = z.object({
  since: stampInQuerySchema.default(0).describe('The `since` of the last pull, or 0')
})

export const waitReplySchema = z.object({ hasChanges: z.boolean() })

export const pullRequestSchema = waitRequestSchema.extend({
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

export const deletedClipsRequestSchema = z.object({
  offset: z.coerce.number().int().min(0).default(0).describe('The `next` of the last page, or 0')
})

export const deletedClipsReplySchema = z.object({
  clips: z.array(z.object({ clip: describeTable('clips').schema, deletedAt: instantSchema })),
  next: z.int().nullable()
})

export type PushRequest = { changes: Change[] }
export type PushResult = z.infer<typeof pushResultSchema>
export type PushReply = z.infer<typeof pushReplySchema>
export type PullRequest = z.infer<typeof pullRequestSchema>
export type PullReply = z.infer<typeof pullReplySchema>
export type NoteVersion = z.infer<typeof noteVersionSchema>
export type DeletedClipsReply = z.infer<typeof deletedClipsReplySchema>

/** The server, as sync sees it. Every failure is an `ApiError`. */
export interface SyncApi {
  push: (request: PushRequest, signal?: AbortSignal) => Promise<PushReply>
  pull: (request: PullRequest, signal?: AbortSignal) => Promise<PullReply>
  /** A long poll. True as soon as the account has changed since that stamp, or false after `waitMs`. */
  waitForChanges: (since: number, signal?: AbortSignal) => Promise<boolean>
  /** The server's version of one row, or null if it has none. */
  fetchRow: (key: RowKey) => Promise<Change | null>
  /** The notes that a clip had before its current one, newest first. */
  listNoteVersions: (clipId: string) => Promise<NoteVersion[]>
  clearNoteVersions: (clipId: string) => Promise<void>
  /** A page of the clips that can still be restored, the last deleted first. */
  listDeletedClips: (offset: number) => Promise<DeletedClipsReply>
  /** Deletes a deleted clip for good. It leaves alone one that has been restored meanwhile. */
  eraseDeletedClip: (clipId: string) => Promise<void>
  eraseAllDeletedClips: () => Promise<void>
}
