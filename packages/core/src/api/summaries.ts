import { z } from 'zod'
import { summarySchema } from '../model/summary.ts'

export const SUMMARIES_PER_DAY = 20

/** The 429 that answers one request too many. */
export const SUMMARY_LIMIT = { code: 'summary-limit', message: 'Daily summary limit reached' }

/** What the server's operator has switched on. */
export const serverFeaturesSchema = z.object({ summaries: z.boolean(), youtube: z.boolean() })

export const summaryAllowanceSchema = z.object({ remainingToday: z.int() })

export const summaryReplySchema = summaryAllowanceSchema.extend({ summary: summarySchema })

export type ServerFeatures = z.infer<typeof serverFeaturesSchema>
export type SummaryAllowance = z.infer<typeof summaryAllowanceSchema>
export type SummaryReply = z.infer<typeof summaryReplySchema>
