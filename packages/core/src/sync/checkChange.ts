import { z } from 'zod'
import { deletionSchema, rowKeySchema, rowSchemas, type Change } from './change.ts'
import type { PushResult } from './protocol.ts'

export type RefusedChange = Extract<PushResult, { outcome: 'refused' }>

export interface ValidChange {
  change: Change
  /** The payload as it came, before it was tidied. */
  sent: object
}

export type CheckedChange = ValidChange | RefusedChange

const envelopeSchema = rowKeySchema.extend({
  op: z.enum(['upsert', 'delete']),
  payload: z.custom<object>((payload) => typeof payload === 'object' && payload !== null)
})

/** For the rules that have no wording of their own. */
const IN_WORDS: z.core.ParseContext<z.core.$ZodIssue> = {
  error: ({ path }) => `The change's ${path?.join('.') || 'content'} is missing or not valid`
}

export function refusedChange(reason: string): RefusedChange {
  return { outcome: 'refused', reason }
}

/** Checks one pushed change against every rule that needs no other row. */
export function checkChange(pushed: unknown): CheckedChange {
  const envelope = envelopeSchema.safeParse(pushed, IN_WORDS)
  if (envelope.error) return refusalFor(envelope.error)

  const { table, rowId, op, payload: sent } = envelope.data
  const payload = (op === 'delete' ? deletionSchema : rowSchemas[table]).safeParse(sent, IN_WORDS)
  if (payload.error) return refusalFor(payload.error)

  const change = { table, rowId, op, payload: payload.data } as Change
  const problem = changeProblem(change)
  return problem ? refusedChange(problem) : { change, sent }
}

function refusalFor(error: z.ZodError): RefusedChange {
  return refusedChange(error.issues[0]?.message ?? error.message)
}

function changeProblem({ table, rowId, op, payload }: Change): string | null {
  if (op === 'delete') {
    return table === 'clips' || table === 'boards' ? null : 'Only clips and boards can be deleted'
  }
  if (payload.id !== rowId) return "The row's id is not the one that the change names"
  // A device sends a summary only to restore one, and cannot say that the server is making one.
  if (table === 'summaries' && (payload.status !== 'ready' || !payload.text)) {
    return 'Only a finished summary can be sent'
  }
  return null
}
