import type { IRoute, Request, RequestHandler, Response } from 'express'
import { pinoHttp } from 'pino-http'
import type { Log } from '../log.ts'

/** Logs the pattern of each request's route, and never its address, headers or body. */
export function logRequests(log: Log): RequestHandler {
  return pinoHttp({
    logger: log,
    wrapSerializers: false,
    serializers: {
      req: ({ method }: Request) => ({ method }),
      res: ({ req, statusCode }: Response) => ({
        route: (req.route as IRoute | undefined)?.path,
        statusCode
      }),
      // pino-http makes one up for each 5xx. The real one is logged where it is caught.
      err: () => undefined
    }
  })
}
