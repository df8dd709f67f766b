import { ApiError } from '@cuepin/core'
import { Router, type ErrorRequestHandler, type RequestHandler, type Response } from 'express'
import type { Database } from '../../database/database.ts'
import { refusalFor } from '../../http/refusals.ts'
import type { Log } from '../../log.ts'
import type { ServerSettings } from '../../settings.ts'
import { findAttempt, storeMailedCode, tryMailedCode, type Attempt } from '../attempts.ts'
import { mailWithCode, newMailedCode, parseMailedCode } from '../mailedCode.ts'
import type { Mailer } from '../mailer.ts'
import { maySignIn } from '../signUps.ts'
import { attemptIdOf, emailOf, formOf, readForm } from './form.ts'
import { createSignInLimits } from './limits.ts'
import { codeView, emailView, noAccountView, stoppedView, type View } from './views.ts'

interface PageServices {
  settings: ServerSettings
  db: Database
  log: Log
  mailer: Mailer
}

const attemptOf = (response: Response): Attempt => response.locals.attempt as Attempt

/** The hosted page: plain forms that ask for an address, and then for the code mailed to it. */
export function createSignInPage({ settings, db, log, mailer }: PageServices): Router {
  const limits = createSignInLimits(db, settings)

  const loadAttempt: RequestHandler = async (request, response, next) => {
    response.locals.attempt = await findAttempt(db, attemptIdOf(request))
    next()
  }

  function show(view: View): RequestHandler {
    return (request, response) => {
      response.send(view({ ...attemptOf(response), isResent: 'resent' in request.query }))
    }
  }

  // This step never looks up whether the address has an account, so its answer cannot give that away.
  const mailCode: RequestHandler = async (request, response) => {
    const attempt = attemptOf(response)
    const email = emailOf(request)
    const code = newMailedCode()
    try {
      await mailer.send(mailWithCode(email, code))
    } catch (err) {
      log.error({ err }, 'A sign-in code was not mailed')
      await limits.uncountMail(request, response)
      throw new ApiError(
        502,
        'not-mailed',
        'The email could not be sent. Check the address and try again.'
      )
    }
    await storeMailedCode(db, attempt.id, email, code)

    const codePage = `code?attempt=${attempt.id}`
    const isResent = email === attempt.email
    response.redirect(303, isResent ? `${codePage}&resent` : codePage)
  }

  const returnToApp: RequestHandler = async (request, response) => {
    const code = parseMailedCode(formOf(request).code)
    const { id } = attemptOf(response)
    const { email, returnLink } = await tryMailedCode(db, id, code)
    if (await maySignIn(db, settings.ALLOWED_SIGN_UPS, email)) response.redirect(303, returnLink)
    else response.status(403).send(noAccountView({ id, email }))
  }

  function showProblemOn(view: View): ErrorRequestHandler {
    return (error, request, response, _next) => {
      const { status, message: problem } = refusalFor(error, log)
      const page = view({ ...attemptOf(response), typed: formOf(request), problem })
      // The browser may keep this page. With `no-store`, Back would ask to send the form again.
      response.set('Cache-Control', 'private, max-age=0')
      response.status(status).send(page)
    }
  }

  return Router({ strict: true })
    .use('/sign-in', limits.visits, readForm, loadAttempt, showProblemOn(stoppedView))
    .get('/sign-in/email', show(emailView))
    .post('/sign-in/email', ...limits.mails, mailCode, showProblemOn(emailView))
    .get(['/sign-in/code', '/sign-in/resend'], show(codeView))
    .post('/sign-in/code', returnToApp, showProblemOn(codeView))
    .post('/sign-in/resend', ...limits.mails, mailCode, showProblemOn(codeView))
}
