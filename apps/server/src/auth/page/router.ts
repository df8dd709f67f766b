import { ApiError } from '@cuepin/core'
import {
  Router,
  urlencoded,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response
} from 'express'
import { z } from 'zod'
import type { Database } from '../../database/database.ts'
import { clientOf, limitRate } from '../../http/rateLimit.ts'
import { refusalFor } from '../../http/refusals.ts'
import { BODY_BYTES } from '../../http/route.ts'
import type { Log } from '../../log.ts'
import type { ServerSettings } from '../../settings.ts'
import { expectMailedCode, findAttempt, tryMailedCode, type Attempt } from '../attempts.ts'
import { parseEmailAddress } from '../emailAddress.ts'
import { mailWithCode, newMailedCode, parseMailedCode } from '../mailedCode.ts'
import type { Mailer } from '../mailer.ts'
import { hashOf } from '../secrets.ts'
import { codeView, emailView, stoppedView, type View } from './views.ts'

interface PageParts {
  settings: ServerSettings
  db: Database
  log: Log
  mailer: Mailer
}

const field = z.string().catch('')
const formSchema = z.object({ email: field, code: field })

const formOf = (request: Request): z.infer<typeof formSchema> =>
  formSchema.parse(request.body ?? {})
const emailOf = (request: Request): string => parseEmailAddress(formOf(request).email)
const attemptOf = (response: Response): Attempt => response.locals.attempt as Attempt

/** The hosted page: plain forms that ask for an address, and then for the code mailed to it. */
export function createSignInPage({ settings, db, log, mailer }: PageParts): Router {
  const loadAttempt: RequestHandler = async (request, response, next) => {
    response.locals.attempt = await findAttempt(db, field.parse(request.query.attempt))
    next()
  }

  const show =
    (view: View): RequestHandler =>
    (request, response) => {
      response.send(view({ ...attemptOf(response), isResent: 'resent' in request.query }))
    }

  // It never asks whether the address has an account, so its answer cannot give that away.
  const mailCode: RequestHandler = async (request, response) => {
    const attempt = attemptOf(response)
    const email = emailOf(request)
    const code = newMailedCode()
    await mailer.send(mailWithCode(email, code)).catch((err: unknown) => {
      log.error({ err }, 'A sign-in code was not mailed')
      throw new ApiError(
        502,
        'not-mailed',
        'The email could not be sent. Check the address and try again.'
      )
    })
    await expectMailedCode(db, attempt.id, email, code)
    response.redirect(303, `code?attempt=${attempt.id}${email === attempt.email ? '&resent' : ''}`)
  }

  const returnToApp: RequestHandler = async (request, response) => {
    const code = parseMailedCode(formOf(request).code)
    response.redirect(303, await tryMailedCode(db, attemptOf(response).id, code))
  }

  const showProblemOn =
    (view: View): ErrorRequestHandler =>
    (error, request, response, _next) => {
      const { status, message: problem } = refusalFor(error, log)
      response
        .status(status)
        .send(view({ ...attemptOf(response), typed: formOf(request), problem }))
    }

  const { visits, mails } = createLimits(db, settings)
  return Router({ strict: true })
    .use(
      '/sign-in',
      visits,
      urlencoded({ limit: BODY_BYTES }),
      loadAttempt,
      showProblemOn(stoppedView)
    )
    .get('/sign-in/email', show(emailView))
    .post('/sign-in/email', ...mails, mailCode, showProblemOn(emailView))
    .get(['/sign-in/code', '/sign-in/resend'], show(codeView))
    .post('/sign-in/code', returnToApp, showProblemOn(codeView))
    .post('/sign-in/resend', ...mails, mailCode, showProblemOn(codeView))
}

function createLimits(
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
