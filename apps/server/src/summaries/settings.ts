import { z } from 'zod'
import { createChatSummarizer, type Summarizer } from './summarizer.ts'

/** These apply to whichever summarizer the server is handed. */
export const summaryLimitsSchema = z.object({
  SUMMARY_MODEL_CALLS_PER_DAY: z.coerce.number().int().positive().default(1000),
  SUMMARY_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(600).default(120)
})

export const summarySettingsSchema = z
  .object({
    SUMMARY_MODEL_URL: z
      .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// address' })
      .optional(),
    SUMMARY_MODEL_NAME: z.string().max(200).optional(),
    SUMMARY_MODEL_KEY: z.string().optional(),
    SUMMARY_MODEL_INPUT_BYTES: z.coerce.number().int().min(4000).default(8000)
  })
  .refine((settings) => settings.SUMMARY_MODEL_NAME || !settings.SUMMARY_MODEL_URL, {
    path: ['SUMMARY_MODEL_NAME']
  })

export type SummaryLimits = z.infer<typeof summaryLimitsSchema>
type SummarySettings = z.infer<typeof summarySettingsSchema>

/** Null unless the operator has named a model. */
export function createSummarizer(settings: SummarySettings): Summarizer | null {
  const { SUMMARY_MODEL_URL: url, SUMMARY_MODEL_NAME: name, SUMMARY_MODEL_KEY: key } = settings
  if (!url || !name) return null
  return createChatSummarizer({ url, name, key, inputBytes: settings.SUMMARY_MODEL_INPUT_BYTES })
}
