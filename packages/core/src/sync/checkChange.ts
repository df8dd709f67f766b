import { z } from 'zod'
import { envelopeSchema, type Envelope } from './change.ts'
import type { Times } from './defineTable.ts'
import { movedOnlyUpdatedAt, timesOf, withPartTimes } from './parts.ts'
import type { PushResult } from './protocol.ts'
import { changeOf, type CheckedChange, type StoredRow } from './storedRow.ts'
import { describeTable, isDeletable, type Row, type Table } from './tables.ts'

export type Refusal = Extract<PushResult, { outcome: 'refused' }>

/** For the rules that have no wording of their own. */
const IN_WORDS: z.core.ParseContext<z.core.$ZodIssue> = {
  error: ({ path }) => `The change's ${path?.join('.') || 'content'} is missing or not valid`
}

export function refusal(reason: string): Refusal {
  return { outcome: 'refused', reason }
}

export function isRefusal(checked: object): checked is Refusal {
  return 'outcome' in checked
}

export function checkEnvelope(pushed: unknown): Envelope | Refusal {
  const { data, error } = envelopeSchema.safeParse(pushed, IN_WORDS)
  return error ? refusalFor(error) : data
}

/** Checks a change's payload, and works out the time of each part. */
export function checkPayload(change: Envelope, stored?: StoredRow): CheckedChange | Refusal {
  const { table, op, payload } = change
  if (op === 'upsert') {
    const row = checkRow(change, stored)
    return isRefusal(row) ? row : { ...change, row, tombstone: null }
  }

  if (!isDeletable(table)) return refusal('Only clips and boards can be deleted')
  const times = describeTable(table).timesSchema.safeParse(payload, IN_WORDS)
  if (times.error) return refusalFor(times.error)
  const tombstone = timesSeen(table, times.data)

  // A row that breaks a rule can still be deleted.
  const row = 'id' in payload ? checkRow(change, stored) : null
  return { ...change, row: row && !isRefusal(row) ? row : null, tombstone }
}

function checkRow({ table, rowId, payload }: Envelope, stored?: StoredRow): Row | Refusal {
  // What a change leaves out stays, so that an older app cannot erase a field that it lacks.
  const whole = stored?.row ? { ...withoutTimes(table, stored.row), ...payload } : payload
  const { data: sent, error } = describeTable(table).schema.safeParse(whole, IN_WORDS)
  if (error) return refusalFor(error)
  if (sent.id !== rowId) return refusal("The row's id is not the one that the change names")
  // A device sends a summary only to restore one, and cannot say that the server is making one.
  if (table === 'summaries' && (payload.status !== 'ready' || !payload.text)) {
    return refusal('Only a finished summary can be sent')
  }

  if (!stored) return withPartTimes(table, sent)
  // An erased row has no values left that the sent ones could differ from.
  const { updatedAt } = changeOf(stored).payload
  return withPartTimes(table, sent, { ...(stored.row ?? sent), updatedAt })
}

/** A deletion that has only `updatedAt` has seen everything up to then. */
function timesSeen(table: Table, sent: Times): Times {
  return timesOf(table, movedOnlyUpdatedAt(table, sent) ? { updatedAt: sent.updatedAt } : sent)
}

function withoutTimes(table: Table, row: Row): object {
  const values: Record<string, unknown> = { ...row, updatedAt: undefined }
  for (const { timeField } of describeTable(table).parts) values[timeField] = undefined
  return values
}

function refusalFor(error: z.ZodError): Refusal {
  return refusal(error.issues[0]?.message ?? error.message)
}
