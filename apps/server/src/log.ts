import { ServiceError } from '@cuepin/core'
import type { IRoute, Request, RequestHandler, Response } from 'express'
import { pino, type DestinationStream, type Logger } from 'pino'
import { pinoHttp } from 'pino-http'

export type Log = Logger

/** Nodemailer's codes for a connection that failed. Their messages quote no address and no mail. */
const CONNECTION_FAILURES: unknown[] = ['EDNS', 'ESOCKET', 'ETIMEDOUT', 'ETLS']

/** Writes JSON lines. Pass an error as `err`, with a message of your own. */
export function createLog(destination?: DestinationStream): Log {
  return pino({ serializers: { err: withoutUserContent } }, destination)
}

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
      // pino-http makes up an error for each 5xx. The real one is logged where it is caught.
      err: () => undefined
    }
  })
}

/**
 * Keeps what kind of error it was and where it arose. The message stays out, because PostgreSQL,
 * mail servers and JSON parsers quote people's data in it.
 */
function withoutUserContent(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const code = 'code' in error ? error.code : undefined
  return {
    type: error.constructor.name,
    code,
    message: CONNECTION_FAILURES.includes(code) ? error.message : undefined,
    detail: error instanceof ServiceError ? error.detail : undefined,
    stack: stackFramesOf(error),
    cause: error.cause ? withoutUserContent(error.cause) : undefined
  }
}

function stackFramesOf(error: Error): string[] | null {
  // The message is cut out first, because a line of it could look like a frame.
  const frames = error.stack?.replace(error.message, '') ?? ''
  return frames.match(/(?<=^ {4}at ).+/gm)
}
