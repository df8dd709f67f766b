import {
  serverFeaturesSchema,
  summaryAllowanceSchema,
  summaryReplySchema,
  type ServerFeatures,
  type SummaryAllowance,
  type SummaryReply
} from '@cuepin/core'
import type { Call } from './http.ts'

export interface SummaryCalls {
  request: (clipId: string) => Promise<SummaryReply>
  get: (id: string) => Promise<SummaryReply>
  allowance: () => Promise<SummaryAllowance>
  features: () => Promise<ServerFeatures>
}

export function summaryCalls(call: Call): SummaryCalls {
  return {
    request: (clipId) =>
      call(summaryReplySchema, { method: 'POST', url: `/clips/${clipId}/summary` }),
    get: (id) => call(summaryReplySchema, { url: `/summaries/${id}` }),
    allowance: () => call(summaryAllowanceSchema, { url: '/summary-allowance' }),
    features: () => call(serverFeaturesSchema, { url: '/features' })
  }
}
