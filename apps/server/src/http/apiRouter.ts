import { json, Router, type RequestHandler, type Response } from 'express'
import { authenticate, type Session } from '../auth/sessions.ts'
import type { Database } from '../database/database.ts'
import type { ServerSettings } from '../settings.ts'
import { clientOf, limitRate } from './rateLimit.ts'
import { BODY_BYTES, type Route } from './route.ts'
import { createTurns } from './turns.ts'

const sessionOf = (response: Response): Session => response.locals.session as Session
const deviceOf = (_request: unknown, response: Response): string => sessionOf(response).tokenHash

export function createApiRouter(db: Database, settings: ServerSettings, routes: Route[]): Router {
  const requireSession: RequestHandler = async (request, response, next) => {
    response.locals.session = await authenticate(db, request.get('Authorization'))
    next()
  }

  // Counted by device, because a whole campus can share one network address. The status is 503,
  // because sync retries that and gives a row up at a 429.
  const throttle = limitRate(db, {
    name: 'requests',
    limit: settings.REQUESTS_PER_MINUTE,
    per: 'minute',
    subjectOf: deviceOf,
    status: 503
  })

  function guardsOf({ access, path, perMinute }: Route): RequestHandler[] {
    const guards = access === 'signedIn' ? [requireSession, throttle] : []
    if (!perMinute) return guards
    const subjectOf = access === 'signedIn' ? deviceOf : clientOf
    return [...guards, limitRate(db, { name: path, limit: perMinute, per: 'minute', subjectOf })]
  }

  const inTurn = createTurns()

  function answerWith(route: Route): RequestHandler {
    const { status = 200 } = route
    return async (request, response) => {
      const session = sessionOf(response)
      const reply = await (route.access === 'public'
        ? route.answer(request)
        : inTurn(session.userId, () => route.answer(request, session)))
      if (route.reply) response.status(status).type('json').send(reply)
      else response.status(204).end()
    }
  }

  const router = Router()
  for (const route of routes) {
    // The guards come first, so that only a signed-in device can make the server read a large body.
    const readBody = json({ limit: route.bodyBytes ?? BODY_BYTES })
    router[route.method](route.path, ...guardsOf(route), readBody, answerWith(route))
  }
  return router
}
