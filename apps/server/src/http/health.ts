import { ApiError } from '@cuepin/core'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Database } from '../database/database.ts'
import type { Log } from '../log.ts'
import { publicRoute, type Route } from './route.ts'

/** Shorter than the five seconds after which most load balancers give up. */
const ANSWER_WITHIN_MS = 4000

export function healthRoute(db: Database, log: Log): Route {
  return publicRoute({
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
  })
}
