import type { AuthTables } from '../auth/tables.ts'
import type { RateLimitTables } from '../http/rateLimitStore.ts'

export type Tables = AuthTables & RateLimitTables
