import type { SyncApi, YouTube } from '@cuepin/core'
import { accountCalls, type AccountCalls } from './account.ts'
import { authCalls, type AuthCalls } from './auth.ts'
import { createCall, type Connection } from './http.ts'
import { summaryCalls, type SummaryCalls } from './summaries.ts'
import { syncCalls } from './sync.ts'
import { youtubeCalls } from './youtube.ts'

export interface Backend {
  auth: AuthCalls
  account: AccountCalls
  sync: SyncApi
  summaries: SummaryCalls
  youtube: YouTube
}

export function connectBackend(connection: Connection): Backend {
  const call = createCall(connection)
  return {
    auth: authCalls(call),
    account: accountCalls(call),
    sync: syncCalls(call),
    summaries: summaryCalls(call),
    youtube: youtubeCalls(call)
  }
}
