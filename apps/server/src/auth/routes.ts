import {
  ApiError,
  codeExchangeSchema,
  signedInSchema,
  signInPageSchema,
  signInStartSchema
} from '@cuepin/core'
import { trimEnd } from 'es-toolkit'
import type { Database } from '../database/database.ts'
import { publicRoute, route, type Route } from '../http/route.ts'
import type { ServerSettings } from '../settings.ts'
import { exchangeReturnCode, returnAddresses, startAttempt } from './attempts.ts'
import { closeSession } from './sessions.ts'

export function authRoutes(db: Database, settings: ServerSettings): Route[] {
  return [
    publicRoute({
      method: 'post',
      path: '/auth/start',
      summary: 'Begin a sign-in, and get the address of its page',
      body: signInStartSchema,
      reply: signInPageSchema,
      refusals: { 400: 'The return address is not an allowed one' },
      perMinute: settings.SIGN_IN_REQUESTS_PER_MINUTE,
      handle: async ({ body }, request) => {
        if (!returnAddresses(settings).includes(body.redirectUri)) {
          throw new ApiError(
            400,
            'foreign-return-address',
            `This server does not allow a sign-in to return to ${body.redirectUri}`
          )
        }
        const serverUrl = settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`
        const id = await startAttempt(db, body)
        return { url: `${trimEnd(serverUrl, '/')}/sign-in/email?attempt=${id}` }
      }
    }),

    publicRoute({
      method: 'post',
      path: '/auth/exchange',
      summary: 'Trade the code that the page returned for a token',
      body: codeExchangeSchema,
      reply: signedInSchema,
      refusals: { 400: 'The code is wrong, expired or used, or the verifier does not match' },
      perMinute: settings.SIGN_IN_REQUESTS_PER_MINUTE,
      handle: ({ body }) => exchangeReturnCode(db, body, settings.ALLOWED_SIGN_UPS)
    }),

    route({
      method: 'post',
      path: '/auth/signout',
      summary: 'End this device’s session',
      handle: (caller) => closeSession(db, caller)
    })
  ]
}
