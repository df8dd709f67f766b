import type { IRoute, RequestHandler } from 'express'
import type { Log } from '../log.ts'

/** Logs the pattern of each request's route, and never its address, headers or body. */
export function logRequests(log: Log): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now()
    response.on('close', () => {
      const facts = {
        method: request.method,
        route: (request.route as IRoute | undefined)?.path,
        ms: Math.round(performance.now() - startedAt)
      }
      if (response.writableEnded) log.info({ ...facts, status: response.statusCode }, 'Answered')
      else log.info(facts, 'The caller hung up')
    })
    next()
  }
}
