import { sql } from 'kysely'
import { z } from 'zod'
import type { Database } from '../database/database.ts'
import { publicRoute, type Route } from './route.ts'

export function healthRoute(db: Database): Route {
  return publicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server runs and reaches its database',
    reply: z.object({ status: z.literal('ok') }),
    refusals: { 500: 'The database does not answer' },
    handle: async () => {
      await sql`select 1`.execute(db)
      return { status: 'ok' as const }
    }
  })
}
