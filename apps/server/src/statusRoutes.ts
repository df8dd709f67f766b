import { ApiError, serverFeaturesSchema } from '@cuepin/core'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Database } from './database/database.ts'
import { publicRoute, route, type Route } from './http/route.ts'
import type { Log } from './log.ts'

/** Shorter than the five seconds after which most load balancers give up. */
const ANSWER_WITHIN_MS = 4000

type Features = z.infer<typeof serverFeaturesSchema>

/** What the server says about itself, to load balancers and to the apps. */
export function statusRoutes(db: Database, log: Log, features: Features): Route[] {
  return [
    publicRoute({
      method: 'get',
      path: '/health',
      summary: 'Check that the server runs and reaches its database',
      reply: z.object({ status: z.literal('ok') }),
      refusals: { 503: 'The database does not answer' },
      handle: async () => {
        try {
          await sql`select 1`.execute(db, { signal: AbortSignal.timeout(ANSWER_WITHIN_MS) })
        } catch (err) {
          log.error({ err }, 'The database does not answer')
          throw new ApiError(503, 'no-database', 'The database does not answer.')
        }
        return { status: 'ok' as const }
      }
    }),
    route({
      method: 'get',
      path: '/features',
      summary: 'Say whether summaries and YouTube access are switched on',
      reply: serverFeaturesSchema,
      handle: () => Promise.resolve(features)
    })
  ]
}
