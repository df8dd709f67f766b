import { finished } from 'node:stream'
import { Router, type RequestHandler, type Response } from 'express'
import { authenticate, type Session } from './auth/sessions.ts'
import type { Database } from './database/database.ts'
import type { ServerSettings } from './settings.ts'
import { createBodyReader, expectedBodyBytes } from './http/jsonBody.ts'
import { clientOf, limitRate } from './http/rateLimit.ts'
import { createRequestQueues } from './http/requestQueues.ts'
import { BODY_BYTES, type Route } from './http/route.ts'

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

  const queues = createRequestQueues()

  function answerWith(route: Route): RequestHandler {
    const { status = 200, bodyBytes = BODY_BYTES } = route
    const readBody = createBodyReader(bodyBytes)

    return async (request, response) => {
      const session = sessionOf(response)
      const signal = hangUpSignal(response)
      // The body is not read before this runs, so requests that wait in a queue take no memory.
      const answer = async (): Promise<unknown> => {
        await readBody(request, response)
        if (route.access === 'public') return route.answer(request)
        return route.answer(request, { ...session, signal })
      }

      try {
        const isQueued = route.access === 'signedIn' && !route.skipsQueue
        const bytes = expectedBodyBytes(request, bodyBytes)
        const reply = await (isQueued ? queues.run(session.userId, bytes, answer) : answer())
        if (route.reply) response.status(status).type('json').send(reply)
        else response.status(204).end()
      } catch (error) {
        const isHangUp = signal.aborted && error instanceof Error && error.name === 'AbortError'
        if (!isHangUp) throw error
      }
    }
  }

  const router = Router()
  for (const route of routes) {
    router[route.method](route.path, ...guardsOf(route), answerWith(route))
  }
  return router
}

function hangUpSignal(response: Response): AbortSignal {
  const controller = new AbortController()
  finished(response, () => {
    if (!response.writableEnded) controller.abort()
  })
  return controller.signal
}
