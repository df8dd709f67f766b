import { invariant, isEqual, partition, uniqBy } from 'es-toolkit'
import { countOf } from '../text/characters.ts'
import { renameDuplicates } from './boardNames.ts'
import { keyOf, type Envelope } from './change.ts'
import { checkPayload, isRefusal, refusal, type Refusal } from './checkChange.ts'
import { SYNC_LIMITS, type NoteVersion, type PushResult } from './protocol.ts'
import {
  changeOf,
  followClip,
  mergeIncoming,
  type CheckedChange,
  type StoredRow
} from './storedRow.ts'
import { CLIP_ATTACHMENTS, type Row } from './tables.ts'

const TOO_MANY_ROWS = `An account holds at most ${countOf(SYNC_LIMITS.rowsPerUser, 'item')}`
const TOO_MUCH_TEXT = `An account holds at most ${SYNC_LIMITS.bytesPerUser / 2 ** 30} GiB. To make room, delete some clips and empty Recently deleted`
const TOO_MANY_BOARDS = `An account holds at most ${countOf(SYNC_LIMITS.boardsPerUser, 'board')}`

export interface PushContext {
  /** Every row that shares an id with a pushed one and, if a board is pushed, every living board. */
  stored: StoredRow[]
  /** How much the user has in all. */
  rowCount: number
  byteCount: number
  now: number
}

export interface EarlierNote extends NoteVersion {
  clipId: string
}

/** What to answer a push with, and what to store for it. */
export interface MergedPush {
  results: PushResult[]
  /** The changed rows that `results` tells the device of. */
  answered: StoredRow[]
  /** The other changed rows, such as a deleted clip's summary, which the device has to pull. */
  sideEffects: StoredRow[]
  /** The notes that were replaced or that lost, to keep as earlier versions. */
  earlierNotes: EarlierNote[]
}

type RowsByKey = Map<string, StoredRow>

/** The server's side of a push, without its storage. */
export function mergePush(changes: (Envelope | Refusal)[], context: PushContext): MergedPush {
  const before: RowsByKey = new Map(context.stored.map((stored) => [keyOf(stored), stored]))
  const rows = new Map(before)

  const checked: (CheckedChange | Refusal)[] = []
  for (const change of changes) {
    checked.push(isRefusal(change) ? change : mergeChange(rows, change, context))
  }
  keepBoardNamesUnique(rows, before)
  moveAttachmentsWithClips(rows)

  const accepted = checked.filter((each): each is CheckedChange => !isRefusal(each))
  const pushedKeys = new Set(accepted.map(keyOf))
  const changed = [...rows.values()].filter((row) => !isEqual(row, before.get(keyOf(row))))
  const [answered, sideEffects] = partition(changed, (row) => pushedKeys.has(keyOf(row)))
  return {
    results: checked.map((each) => (isRefusal(each) ? each : resultFor(each, rows))),
    answered,
    sideEffects,
    earlierNotes: supersededNotes([...context.stored, ...accepted], rows)
  }
}

/** Merges one change into `rows`, and gives what it brought or why it was refused. */
function mergeChange(
  rows: RowsByKey,
  change: Envelope,
  context: PushContext
): CheckedChange | Refusal {
  const key = keyOf(change)
  const stored = rows.get(key)
  const checked = checkPayload(change, stored)
  if (isRefusal(checked)) return checked

  // A full account can still delete, but cannot grow by the row that the deletion carries.
  const isFull = context.byteCount >= SYNC_LIMITS.bytesPerUser
  const incoming = isFull && change.op === 'delete' ? { ...checked, row: null } : checked
  const merged = mergeIncoming(stored, incoming, context.now)

  if (isFull && change.op === 'upsert' && !isEqual(merged, stored)) return refusal(TOO_MUCH_TEXT)
  const rowCount = context.rowCount + rows.size - context.stored.length
  if (!stored && rowCount >= SYNC_LIMITS.rowsPerUser) return refusal(TOO_MANY_ROWS)
  const addsBoard = isLivingBoard(merged) && !(stored && isLivingBoard(stored))
  if (addsBoard && livingBoards(rows).length >= SYNC_LIMITS.boardsPerUser) {
    return refusal(TOO_MANY_BOARDS)
  }
  // Moved to the end, so that boards are named in the order in which they were sent.
  rows.delete(key)
  rows.set(key, merged)
  return incoming
}

function keepBoardNamesUnique(rows: RowsByKey, before: RowsByKey): void {
  for (const board of renameDuplicates(livingBoards(before), livingBoards(rows))) {
    const key = keyOf({ table: 'boards', rowId: board.id })
    const stored = rows.get(key)
    if (stored) rows.set(key, { ...stored, row: board })
  }
}

function isLivingBoard(stored: StoredRow): stored is StoredRow & { row: Row<'boards'> } {
  return stored.table === 'boards' && stored.deletedAt === null
}

function livingBoards(rows: RowsByKey): Row<'boards'>[] {
  return [...rows.values()].filter(isLivingBoard).map(({ row }) => row)
}

function moveAttachmentsWithClips(rows: RowsByKey): void {
  for (const [key, stored] of rows) {
    if (!CLIP_ATTACHMENTS.includes(stored.table)) continue
    const clip = rows.get(keyOf({ table: 'clips', rowId: stored.rowId }))
    if (clip) rows.set(key, followClip(stored, clip))
  }
}

/** The device needs the server's version only if that differs from what it sent. */
function resultFor(sent: Envelope, rows: RowsByKey): PushResult {
  const stored = rows.get(keyOf(sent))
  invariant(stored, 'Every accepted change has been merged')
  const change = changeOf(stored)
  const isAsSent = change.op === sent.op && hasFields(change.payload, sent.payload)
  return isAsSent ? { outcome: 'stored' } : { outcome: 'merged', change }
}

function hasFields(payload: Record<string, unknown>, fields: Record<string, unknown>): boolean {
  return Object.keys(fields).every((field) => payload[field] === fields[field])
}

/** The notes among these versions that their clip does not have now, unless it is erased. */
function supersededNotes(versions: (StoredRow | CheckedChange)[], rows: RowsByKey): EarlierNote[] {
  const notes: EarlierNote[] = []
  for (const version of versions) {
    const clip = clipOf(version)
    const current = clipOf(rows.get(keyOf(version)))
    if (!clip || !current) continue
    if (clip.note === '' || clip.note === current.note) continue
    notes.push({ clipId: clip.id, note: clip.note, writtenAt: clip.noteUpdatedAt })
  }
  return uniqBy(notes, ({ clipId, note }) => clipId + note)
}

function clipOf(version: StoredRow | CheckedChange | undefined): Row<'clips'> | null {
  return version?.table === 'clips' ? (version.row as Row<'clips'> | null) : null
}
