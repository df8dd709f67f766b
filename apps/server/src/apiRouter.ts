import { finished } from 'node:stream'
import { Router, type Request, type RequestHandler, type Response } from 'express'
import { authenticate, type StoredSession } from './auth/sessions.ts'
import type { Database } from './database/database.ts'
import type { ServerSettings } from './settings.ts'
import { createBodyReader, expectedBodyBytes } from './http/jsonBody.ts'
import { clientOf, limitRate } from './http/rateLimit.ts'
import { createRequestQueues } from './http/requestQueues.ts'
import { BODY_BYTES, type Route } from './http/route.ts'

const sessionOf = (response: Response): StoredSession => response.locals.session as StoredSession
const deviceOf = (_request: unknown, response: Response): string => sessionOf(response).tokenHash

/** Serves the routes. A request passes its token check and rate limits, then its user's queue. */
export function createApiRouter(db: Database, settings: ServerSettings, routes: Route[]): Router {
  const requireSession: RequestHandler = async (request, response, next) => {
    response.locals.session = await authenticate(db, request.get('Authorization'))
    next()
  }

  // Counted by device, because a whole campus can share one network address. The status is 503
  // and not 429, because a device marks its rows as refused after a 4xx, and retries after a 5xx.
  const throttle = limitRate(db, {
    name: 'requests',
    limit: settings.REQUESTS_PER_MINUTE,
    per: 'minute',
    subjectOf: deviceOf,
    status: 503
  })

  function guardsOf({ access, path, perMinute }: Route): RequestHandler[] {
    const guards: RequestHandler[] = []
    if (access === 'signedIn') guards.push(requireSession, throttle)
    if (perMinute) {
      const subjectOf = access === 'signedIn' ? deviceOf : clientOf
      guards.push(limitRate(db, { name: path, limit: perMinute, per: 'minute', subjectOf }))
    }
    return guards
  }

  const queues = createRequestQueues()

  function handlerOf(route: Route): RequestHandler {
    const { status = 200, bodyBytes = BODY_BYTES } = route
    const readBody = createBodyReader(bodyBytes)

    async function replyTo(
      request: Request,
      response: Response,
      signal: AbortSignal
    ): Promise<unknown> {
      if (route.access === 'public') {
        await readBody(request, response)
        return route.answer(request)
      }

      const caller = { ...sessionOf(response), signal }
      // The body is read only when its turn comes, so a request takes no memory while it waits.
      const readAndAnswer = async (): Promise<unknown> => {
        await readBody(request, response)
        return route.answer(request, caller)
      }
      if (route.skipsQueue) return readAndAnswer()
      return queues.run(caller.userId, expectedBodyBytes(request, bodyBytes), readAndAnswer)
    }

    return async (request, response) => {
      const signal = hangUpSignal(response)
      try {
        const reply = await replyTo(request, response, signal)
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
    router[route.method](route.path, ...guardsOf(route), handlerOf(route))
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
