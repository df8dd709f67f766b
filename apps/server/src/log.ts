import { ServiceError } from '@cuepin/core'
import { pino, type DestinationStream, type Logger } from 'pino'

export type Log = Logger

/** Nodemailer's codes for a connection that failed. Their messages quote no address and no mail. */
const CONNECTION_FAILURES: unknown[] = ['EDNS', 'ESOCKET', 'ETIMEDOUT', 'ETLS']

/** Writes JSON lines. Pass an error as `err`, with a message of your own. */
export function createLog(destination?: DestinationStream): Log {
  return pino({ serializers: { err: withoutUserContent } }, destination)
}

/**
 * Keeps what kind of error it was and where it arose. The message stays out, because PostgreSQL
 * quotes rows in it, a mail server addresses, and a JSON parser the text that it was given.
 */
function withoutUserContent(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const code = 'code' in error ? error.code : undefined
  return {
    type: error.constructor.name,
    code,
    message: CONNECTION_FAILURES.includes(code) ? error.message : undefined,
    detail: error instanceof ServiceError ? error.detail : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause ? withoutUserContent(error.cause) : undefined
  }
}
