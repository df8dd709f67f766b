import { z } from 'zod'
import { summarySchema } from '../model/summary.ts'

export const SUMMARIES_PER_DAY = 20

export const summaryAllowanceSchema = z.object({ remainingToday: z.int() })

export const summaryReplySchema = summaryAllowanceSchema.extend({ summary: summarySchema })

export type SummaryAllowance = z.infer<typeof summaryAllowanceSchema>
export type SummaryReply = z.infer<typeof summaryReplySchema>
