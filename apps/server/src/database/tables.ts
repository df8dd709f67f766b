import type { AuthTables } from '../auth/tables.ts'
import type { RateLimitTables } from '../http/rateLimitStore.ts'
import type { SummaryTables } from '../summaries/tables.ts'
import type { SyncTables } from '../sync/tables.ts'

export type Tables = AuthTables & RateLimitTables & SyncTables & SummaryTables
