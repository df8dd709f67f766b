import type { RequestHandler } from 'express'
import type { Database } from '../../database/database.ts'
import { clientOf, limitRate } from '../../http/rateLimit.ts'
import type { ServerSettings } from '../../settings.ts'
import { hashOf } from '../secrets.ts'
import { emailOf } from './form.ts'

export const NOT_MAILED_STATUS = 502

const BY_ADDRESS = {
  per: 'hour',
  message: 'Too many codes were sent to this address. Try again in an hour.',
  uncountedStatus: NOT_MAILED_STATUS
} as const

export function createLimits(
  db: Database,
  settings: ServerSettings
): { visits: RequestHandler; mails: RequestHandler[] } {
  return {
    visits: limitRate(db, {
      name: 'sign-in page',
      limit: settings.SIGN_IN_REQUESTS_PER_MINUTE,
      per: 'minute',
      subjectOf: clientOf
    }),
    mails: [
      limitRate(db, {
        name: 'mails by client',
        limit: settings.MAILS_PER_CLIENT_PER_HOUR,
        per: 'hour',
        subjectOf: clientOf,
        message: 'Too many codes were asked for from your network. Try again in an hour.'
      }),
      // No one client may use up an address's codes, or anybody could keep its owner out.
      limitRate(db, {
        ...BY_ADDRESS,
        name: 'mails by address and client',
        limit: Math.ceil(settings.MAILS_PER_ADDRESS_PER_HOUR / 4),
        subjectOf: (request) => `${hashOf(emailOf(request))} ${clientOf(request)}`
      }),
      limitRate(db, {
        ...BY_ADDRESS,
        name: 'mails by address',
        limit: settings.MAILS_PER_ADDRESS_PER_HOUR,
        subjectOf: (request) => hashOf(emailOf(request))
      })
    ]
  }
}
