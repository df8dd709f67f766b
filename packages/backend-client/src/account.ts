import { ACCOUNT_DELETED } from '@cuepin/core'
import { z } from 'zod'
import { NO_CONTENT, type Call } from './http.ts'

const alreadyDeletedSchema = z.object({ error: z.object({ code: z.literal(ACCOUNT_DELETED) }) })

export interface AccountCalls {
  /** Erases the account and all of its rows. It succeeds only once the server has confirmed that. */
  remove: () => Promise<void>
}

export function accountCalls(call: Call): AccountCalls {
  return {
    remove: async () => {
      const request = { method: 'DELETE', url: '/account' }
      await call(NO_CONTENT, request)
      // Any proxy can give an empty answer, and the device is erased next. So this asks again, and
      // expects the 401 with which only a Cuepin server says that the account is deleted.
      await call(alreadyDeletedSchema, { ...request, validateStatus: (status) => status === 401 })
    }
  }
}
