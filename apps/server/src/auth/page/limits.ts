import type { RequestHandler } from 'express'
import type { Database } from '../../database/database.ts'
import { clientOf, limitRate } from '../../http/rateLimit.ts'
import type { ServerSettings } from '../../settings.ts'
import { hashOf } from '../secrets.ts'
import { emailOf } from './form.ts'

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
      limitRate(db, {
        name: 'mails by address',
        limit: settings.MAILS_PER_ADDRESS_PER_HOUR,
        per: 'hour',
        subjectOf: (request) => hashOf(emailOf(request)),
        message: 'Too many codes were sent to this address. Try again in an hour.'
      })
    ]
  }
}
