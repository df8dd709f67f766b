import { z } from 'zod'
import { instantSchema } from './fields.ts'

/** An account has one settings row, so every device gives it this id. */
export const SETTINGS_ID = '00000000-0000-0000-0000-000000000000'

export const CLIP_LENGTH_SEC = { min: 5, max: 600 }
export const PRE_ROLL_SEC = { min: 0, max: 30 }

function secondsSchema(what: string, { min, max }: { min: number; max: number }): z.ZodInt {
  const rule = `${what} is a whole number of seconds from ${min} to ${max}`
  return z.int(rule).min(min, rule).max(max, rule)
}

export const settingsSchema = z.object({
  id: z.literal(SETTINGS_ID),
  bubbleEnabled: z.boolean(),
  bubbleSize: z.enum(['small', 'medium', 'large']),
  defaultLengthSec: secondsSchema('The clip length', CLIP_LENGTH_SEC),
  preRollSec: secondsSchema('The pre-roll', PRE_ROLL_SEC),
  updatedAt: instantSchema
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  bubbleEnabled: true,
  bubbleSize: 'medium',
  defaultLengthSec: 30,
  preRollSec: 3,
  updatedAt: 0
}
