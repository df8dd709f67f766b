// One `JSON.parse` of a large backup would hold the phone's thread for seconds, and a streaming
// parser would have to build every value in interpreted JavaScript. So this only finds where each
// row is, and `JSON.parse` then reads the rows one at a time.
import { InputError } from '../errors.ts'

const codeOf = (character: string): number => character.charCodeAt(0)
const QUOTE = codeOf('"')
const BACKSLASH = codeOf('\\')
const OPEN_OBJECT = codeOf('{')
const OPEN_LIST = codeOf('[')
const CLOSE_OBJECT = codeOf('}')
const CLOSE_LIST = codeOf(']')

/** A row is an object in a list in the file's one object. */
const ROW_DEPTH = 3
/** More than fit in the largest backup. */
const MAX_ROWS = 1_000_000
const BYTES_BETWEEN_PAUSES = 5000

/**
 * Gives the file's JSON with each row replaced by `[start, end]`, the range of its bytes. Whether
 * that is valid JSON is left to `JSON.parse`.
 */
export async function outlineOf(
  bytes: Uint8Array,
  pause: (done: number) => Promise<void>
): Promise<string> {
  let outline = ''
  let depth = 0
  let rowCount = 0
  let rowStart = 0
  let rowEnd = 0
  let nextPause = 0

  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]
    if (byte === QUOTE) {
      at = closingQuote(bytes, at)
    } else if (byte === OPEN_OBJECT || byte === OPEN_LIST) {
      depth++
      if (depth === ROW_DEPTH) rowStart = at
    } else if (byte === CLOSE_OBJECT || byte === CLOSE_LIST) {
      if (depth === ROW_DEPTH) {
        outline += `${decodeUtf8(bytes, rowEnd, rowStart)}[${rowStart},${at + 1}]`
        rowEnd = at + 1
        rowCount++
      }
      depth--
    }

    if (at >= nextPause) {
      if (rowCount > MAX_ROWS) {
        throw new InputError('too-large', 'That file has more rows than any backup can hold')
      }
      await pause(at / bytes.length)
      nextPause = at + BYTES_BETWEEN_PAUSES
    }
  }
  return outline + decodeUtf8(bytes, rowEnd, bytes.length)
}

/** Where the string that opens here ends, or the file's end if it never does. */
function closingQuote(bytes: Uint8Array, opening: number): number {
  let quote = bytes.indexOf(QUOTE, opening + 1)
  while (quote !== -1 && isEscaped(bytes, quote)) quote = bytes.indexOf(QUOTE, quote + 1)
  return quote === -1 ? bytes.length : quote
}

function isEscaped(bytes: Uint8Array, at: number): boolean {
  let backslashes = 0
  while (bytes[at - 1 - backslashes] === BACKSLASH) backslashes++
  return backslashes % 2 === 1
}

const decoder = new TextDecoder('utf-8', { fatal: true })

export function decodeUtf8(bytes: Uint8Array, start: number, end: number): string {
  try {
    return decoder.decode(bytes.subarray(start, end))
  } catch {
    throw new InputError(
      'not-utf-8',
      'That file is not UTF-8 text. If it is a backup, save it as UTF-8'
    )
  }
}
