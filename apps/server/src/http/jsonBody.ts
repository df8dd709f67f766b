import type { IncomingMessage, ServerResponse } from 'node:http'
import { promisify } from 'node:util'
import { ApiError } from '@cuepin/core'
import { json } from 'express'

/** Parsing takes time and memory for each value, and 4 MiB of brackets are two million values. */
const MAX_VALUES = 250_000

const [BRACKET, BRACE, COMMA] = Buffer.from('[{,')

type BodyReader = (request: IncomingMessage, response: ServerResponse) => Promise<void>

/** Gives a function that reads a request's JSON into its `body`. */
export function createBodyReader(maxBytes: number): BodyReader {
  const middleware = json({
    limit: maxBytes,
    verify: (_request, _response, body, charset) => checkBeforeParsing(body, charset)
  })
  return promisify(middleware)
}

/** How large a body may turn out. A chunked or compressed one gives no size, so it gets the limit. */
export function expectedBodyBytes({ headers }: IncomingMessage, maxBytes: number): number {
  if (headers['transfer-encoding'] || headers['content-encoding']) return maxBytes
  return Math.min(Number(headers['content-length'] ?? 0), maxBytes)
}

function checkBeforeParsing(body: Buffer, charset: string): void {
  if (charset !== 'utf-8') throw new ApiError(415, 'unreadable', 'Send JSON in UTF-8.')

  // Punctuation inside strings counts too, because a note is JSON in a string and is parsed later.
  let values = 0
  for (let index = 0; index < body.length; index++) {
    const byte = body[index]
    if (byte === BRACKET || byte === BRACE || byte === COMMA) values++
    if (values > MAX_VALUES) {
      throw new ApiError(413, 'too-large', 'That request holds too many values. Send fewer.')
    }
  }
}
