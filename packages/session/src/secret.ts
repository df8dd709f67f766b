import type { z } from 'zod'
import type { SessionServices } from './services.ts'

export interface Secret<Value> {
  get: () => Promise<Value | null>
  set: (value: Value) => Promise<void>
  remove: () => Promise<void>
}

/** One typed value in the secret storage. */
export function secretAt<Value>(
  { secrets }: SessionServices,
  key: string,
  schema: z.ZodType<Value>
): Secret<Value> {
  return {
    get: async () => schema.nullable().parse(JSON.parse((await secrets.get(key)) ?? 'null')),
    set: (value) => secrets.set(key, JSON.stringify(value)),
    remove: () => secrets.remove(key)
  }
}
