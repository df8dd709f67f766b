import {
  signedInSchema,
  signInPageSchema,
  type CodeExchange,
  type SignedIn,
  type SignInStart
} from '@cuepin/core'
import { NO_CONTENT, type Call } from './http.ts'

export interface AuthCalls {
  /** Gives the address of the hosted sign-in page. */
  start: (request: SignInStart) => Promise<{ url: string }>
  exchange: (request: CodeExchange) => Promise<SignedIn>
  signOut: () => Promise<void>
}

export function authCalls(call: Call): AuthCalls {
  return {
    start: (data) => call(signInPageSchema, { method: 'POST', url: '/auth/start', data }),
    exchange: (data) => call(signedInSchema, { method: 'POST', url: '/auth/exchange', data }),
    signOut: () => call(NO_CONTENT, { method: 'POST', url: '/auth/signout' })
  }
}
