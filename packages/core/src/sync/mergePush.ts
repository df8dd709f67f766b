import { partition, uniqBy } from 'es-toolkit'
import { countOf } from '../text/characters.ts'
import { renameNamesakes } from './boardNames.ts'
import { CLIP_ATTACHMENTS, tombstoneOf, upsertOf, type Change } from './change.ts'
import { refusedChange, type CheckedChange, type ValidChange } from './checkChange.ts'
import { createDraft, hasSameFields, type Draft } from './draft.ts'
import { mergeRow } from './mergeRow.ts'
import { SYNC_LIMITS, type NoteVersion, type PushResult } from './protocol.ts'
import { pullBack, type HeldRow } from './pullBack.ts'

const ACCOUNT_FULL = `An account holds at most ${countOf(SYNC_LIMITS.rowsPerUser, 'item')}`
const TOO_MUCH_TEXT = `An account holds at most ${SYNC_LIMITS.bytesPerUser / 2 ** 30} GiB. Delete some clips to make room`
const TOO_MANY_BOARDS = `An account holds at most ${countOf(SYNC_LIMITS.boardsPerUser, 'board')}`

export interface PushContext {
  /** Every row that shares an id with a pushed one and, if a board is pushed, every board. */
  held: HeldRow[]
  /** How much the user has in all. */
  rowCount: number
  byteCount?: number
  now: number
}

export interface EarlierNote extends NoteVersion {
  clipId: string
}

/** What to answer a push with, and what to store for it. */
export interface MergedPush {
  results: PushResult[]
  /** The changed rows that `results` tells the device of. */
  answered: HeldRow[]
  /** The changed rows that it learns of by pulling, as other devices do. */
  knockOn: HeldRow[]
  /** The notes that were replaced or that lost, to keep as earlier versions. */
  earlierNotes: EarlierNote[]
  /** The clips whose earlier notes are to be erased. */
  deletedClipIds: string[]
}

export function validChanges(checked: CheckedChange[]): Change[] {
  return checked.filter((each) => 'change' in each).map(({ change }) => change)
}

export function mergePush(checked: CheckedChange[], context: PushContext): MergedPush {
  const draft = createDraft(context.held)
  const boardsBefore = draft.boards()
  const merged = checked.map((each) => ('change' in each ? mergeOne(draft, each, context) : each))
  const changes = validChanges(merged)

  for (const board of renameNamesakes(boardsBefore, draft.boards())) {
    draft.put(upsertOf('boards', board))
  }

  const deletedClipIds = changes
    .map(({ rowId }) => rowId)
    .filter((rowId) => draft.get({ table: 'clips', rowId })?.change.op === 'delete')
  for (const clipId of deletedClipIds) eraseAttachments(draft, clipId, context.now)

  const pushedRows = new Set(changes.map(draft.get))
  const [answered, knockOn] = partition(draft.changed(), (row) => pushedRows.has(row))
  return {
    results: merged.map((each) => ('change' in each ? resultFor(draft, each) : each)),
    answered,
    knockOn,
    earlierNotes: notesLeftOut(draft, [...context.held.map(({ change }) => change), ...changes]),
    deletedClipIds
  }
}

function mergeOne(draft: Draft, valid: ValidChange, context: PushContext): CheckedChange {
  const { rowCount, byteCount = 0, now } = context
  const { table, op } = valid.change
  if (op === 'upsert' && byteCount >= SYNC_LIMITS.bytesPerUser) return refusedChange(TOO_MUCH_TEXT)

  const held = draft.get(valid.change)
  if (!held && rowCount + draft.addedCount() >= SYNC_LIMITS.rowsPerUser) {
    return refusedChange(ACCOUNT_FULL)
  }
  const addsBoard = table === 'boards' && op === 'upsert' && held?.change.op !== 'upsert'
  if (addsBoard && draft.boards().length >= SYNC_LIMITS.boardsPerUser) {
    return refusedChange(TOO_MANY_BOARDS)
  }

  const { change, pulledBack } = pullBack(valid.change, held, now)
  draft.put(mergeRow(held?.change, change), pulledBack)
  return valid
}

function eraseAttachments(draft: Draft, rowId: string, now: number): void {
  for (const table of CLIP_ATTACHMENTS) {
    const isLiving = draft.get({ table, rowId })?.change.op === 'upsert'
    if (isLiving) draft.put(tombstoneOf(table, rowId, now))
  }
}

function resultFor(draft: Draft, valid: ValidChange): PushResult {
  const { change } = draft.get(valid.change) ?? valid
  return hasSameFields(change.payload, valid.sent)
    ? { outcome: 'stored' }
    : { outcome: 'merged', change }
}

/** The notes among these versions that their clip, if it lives, does not have now. */
function notesLeftOut(draft: Draft, versions: Change[]): EarlierNote[] {
  const notes = versions.flatMap((version) => {
    if (version.table !== 'clips' || version.op === 'delete') return []
    const { id, note, noteUpdatedAt } = version.payload
    const current = draft.get(version)?.change.payload
    const isLeftOut = note !== '' && current && 'note' in current && current.note !== note
    return isLeftOut ? { clipId: id, note, writtenAt: noteUpdatedAt } : []
  })
  return uniqBy(notes, ({ clipId, note }) => clipId + note)
}
