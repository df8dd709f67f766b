import { ApiError, idSchema, summaryAllowanceSchema, summaryReplySchema } from '@cuepin/core'
import { z } from 'zod'
import { route, type Route } from '../http/route.ts'
import { readRows } from '../sync/libraryRows.ts'
import { remainingToday } from './limits.ts'
import type { SummaryContext } from './context.ts'
import { openRequest } from './requests.ts'

const idParams = z.object({ id: idSchema })

export function summaryRoutes(context: SummaryContext): Route[] {
  const { db } = context
  return [
    route({
      method: 'post',
      path: '/clips/:id/summary',
      summary: 'Request a summary of the words spoken in a clip',
      params: idParams,
      reply: summaryReplySchema,
      status: 202,
      refusals: {
        404: 'The user has no such clip',
        409: 'The clip has no link, or no spoken words',
        429: "The day's summaries are used up",
        503: "The server has no model, or has used up the day's calls to it"
      },
      // A request that fails is given back, so the daily count alone would not slow a retry loop.
      perMinute: 60,
      handle: async ({ userId, params }) => ({
        summary: await openRequest(context, userId, params.id),
        remainingToday: await remainingToday(db, userId)
      })
    }),
    route({
      method: 'get',
      path: '/summaries/:id',
      summary: "Get a summary, which has its clip's id",
      params: idParams,
      reply: summaryReplySchema,
      refusals: { 404: 'The user has no such summary' },
      handle: async ({ userId, params }) => {
        const [summary] = await readRows(db, userId, 'summaries', [params.id])
        if (!summary) throw new ApiError(404, 'no-such-summary', 'The server has no such summary.')
        return { summary, remainingToday: await remainingToday(db, userId) }
      }
    }),
    route({
      method: 'get',
      path: '/summary-allowance',
      summary: 'Count the summaries that are left until midnight UTC',
      reply: summaryAllowanceSchema,
      handle: async ({ userId }) => ({ remainingToday: await remainingToday(db, userId) })
    })
  ]
}
