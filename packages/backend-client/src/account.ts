import { NO_CONTENT, type Call } from './http.ts'

export interface AccountCalls {
  /** Erases the account and all of its rows. */
  remove: () => Promise<void>
}

export function accountCalls(call: Call): AccountCalls {
  return { remove: () => call(NO_CONTENT, { method: 'DELETE', url: '/account' }) }
}
