import type { Change, RowKey } from './change.ts'

export const SYNC_LIMITS = {
  changesPerPush: 1000,
  changesPerPull: 1000,
  pushBytes: 4 * 1024 * 1024,
  rowsPerUser: 1_000_000,
  noteVersionsPerClip: 50
}

export interface PushRequest {
  changes: Change[]
}

export type PushResult =
  /** The server holds the row exactly as it was sent. */
  | { outcome: 'stored' }
  /** The server holds this version, which the device takes in place of its own. */
  | { outcome: 'merged'; change: Change }
  | { outcome: 'refused'; reason: string }

interface SyncReply {
  /** Changes when the server is restored from a backup. */
  epoch: string
  serverTime: number
}

/** The server's stamps above `after`, up to and including `through`. */
export interface StampSpan {
  after: number
  through: number
}

export interface PushReply extends SyncReply {
  /** One for each change, in the order sent. */
  results: PushResult[]
  /** Holds only rows that `results` answers for, so the device's pull can leave it out. */
  written: StampSpan
}

export interface PullRequest {
  /** The `since` of the last reply, or 0. A server stamp in microseconds, never an `updatedAt`. */
  since: number
  /** The last stamp wanted. */
  until?: number
}

export interface PullReply extends SyncReply {
  changes: Change[]
  since: number
  hasMore: boolean
}

export interface NoteVersion {
  note: string
  writtenAt: number
}

/** The server, as sync sees it. Every failure is an `ApiError`. */
export interface SyncApi {
  push: (request: PushRequest) => Promise<PushReply>
  pull: (request: PullRequest) => Promise<PullReply>
  /** The server's version of one row, or null if it has none. */
  fetchRow: (key: RowKey) => Promise<Change | null>
  /** The notes that a clip had before its current one, newest first. */
  listNoteVersions: (clipId: string) => Promise<NoteVersion[]>
  clearNoteVersions: (clipId: string) => Promise<void>
}
