import type { z } from 'zod'
import { InputError } from '../errors.ts'

/** Checks what a person entered against a schema, and throws its first complaint in words. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input)
  if (error) throw new InputError('invalid', error.issues[0]?.message ?? error.message)
  return data
}
