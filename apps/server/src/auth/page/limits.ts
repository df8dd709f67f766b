import type { Request, RequestHandler, Response } from 'express'
import type { Database } from '../../database/database.ts'
import { removeHit } from '../../database/rateLimits.ts'
import { clientOf, limitRate, type RateRule } from '../../http/rateLimit.ts'
import type { ServerSettings } from '../../settings.ts'
import { hashOf } from '../../secrets.ts'
import { emailOf } from './form.ts'

interface SignInLimits {
  visits: RequestHandler
  mails: RequestHandler[]
  /** A mail that could not be sent counts against its client, but not against its address. */
  uncountMail: (request: Request, response: Response) => Promise<void>
}

export function createSignInLimits(db: Database, settings: ServerSettings): SignInLimits {
  const visits: RateRule = {
    name: 'sign-in page',
    limit: settings.SIGN_IN_REQUESTS_PER_MINUTE,
    per: 'minute',
    subjectOf: clientOf
  }
  const byClient: RateRule = {
    name: 'mails by client',
    limit: settings.MAILS_PER_CLIENT_PER_HOUR,
    per: 'hour',
    subjectOf: clientOf,
    message: 'Too many codes were asked for from your network. Try again in an hour.'
  }
  const byAddress: RateRule = {
    name: 'mails by address',
    limit: settings.MAILS_PER_ADDRESS_PER_HOUR,
    per: 'hour',
    subjectOf: (request) => hashOf(emailOf(request)),
    message: 'Too many codes were sent to this address. Try again in an hour.'
  }
  // No one client may use up an address's codes, or anybody could keep its owner out.
  const byAddressAndClient: RateRule = {
    ...byAddress,
    name: 'mails by address and client',
    limit: Math.ceil(byAddress.limit / 4),
    subjectOf: (request) => `${hashOf(emailOf(request))} ${clientOf(request)}`
  }

  return {
    visits: limitRate(db, visits),
    mails: [byClient, byAddressAndClient, byAddress].map((rule) => limitRate(db, rule)),
    uncountMail: async (request, response) => {
      for (const rule of [byAddressAndClient, byAddress]) {
        await removeHit(db, { rule: rule.name, subject: rule.subjectOf(request, response) })
      }
    }
  }
}
