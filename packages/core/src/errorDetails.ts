/**
 * A message can quote a note, a title or a search, as SQLite's and JSON's do. So only these phrases
 * are taken from it, which JavaScript, SQLite, Expo and Android write themselves.
 */
const SAFE_PHRASES = [
  /is not a function|is not defined|doesn't exist|cannot read propert(?:y|ies)/gi,
  /no such (?:table|column|module|function)|\b(?:unique|not null|check) constraint failed/gi,
  /syntax error|disk is full|disk I\/O error|database is locked|readonly database|out of memory/gi,
  /Call to function '\w+\.\w+'/g,
  /\b(?:android|java|kotlin)\.[\w.$]+(?:Exception|Error)\b/g
]

/** A line of a stack, as Hermes and Chromium ("at save (file:1:2)") or Firefox writes it. */
const STACK_FRAME = /^(?: +at .+|\S*@\S+):\d+:\d+\)?$/

/** Causes can form a circle. */
const MAX_ERRORS = 4

/** What went wrong and where, for a log or a bug report. It holds none of the person's words. */
export function errorDetails(thrown: unknown): string {
  if (!isError(thrown)) return `A value of type ${typeof thrown} was thrown`

  const details: string[] = []
  let error: unknown = thrown
  while (isError(error) && details.length < MAX_ERRORS) {
    details.push([headline(error), ...stackFrames(error)].join('\n'))
    error = error.cause
  }
  return details.join('\nCaused by ')
}

/** Not `instanceof`, which fails for an error from another realm, such as a page's in Firefox. */
function isError(value: unknown): value is Error {
  return (
    typeof value === 'object' &&
    value !== null &&
    'name' in value &&
    'message' in value &&
    typeof value.message === 'string'
  )
}

function headline(error: Error): string {
  const code = 'code' in error && typeof error.code === 'string' ? [error.code] : []
  const phrases = SAFE_PHRASES.flatMap((phrase) => error.message.match(phrase) ?? [])
  return [error.name, ...code, ...phrases].join(': ')
}

function stackFrames({ stack = '', message }: Error): string[] {
  // Most engines start a stack with the message, a line of which may look like a frame.
  const lines = stack.replace(message, '').split('\n')
  return lines.filter((line) => STACK_FRAME.test(line))
}
