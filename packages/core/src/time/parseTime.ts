import { InputError } from '../errors.ts'
import { withoutInvisibles } from '../text/fold.ts'

const MAX_HOURS = 1000

const SECONDS = /^\d*\.?\d+$/
const CLOCK = /^(?:(\d+):)?(\d+):(\d{1,2}(?:\.\d+)?)$/
const DOTS_FOR_COLONS = /^\d+(?:\.[0-5]\d){1,2}$/
const AMOUNT = String.raw`(\d+(?:\.\d+)?)`
const UNITS = new RegExp(
  `^(?:${AMOUNT} ?(?:h|hrs?|hours?) ?)?` +
    `(?:${AMOUNT} ?(?:m|mins?|minutes?) ?)?` +
    `(?:${AMOUNT} ?(?:s|secs?|seconds?))?$`
)

// Arabic-Indic, Persian, Devanagari, Bengali and Thai, whose digits NFKC leaves alone.
const ZEROS_OF_OTHER_SCRIPTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50]

/** Reads a time as people type it ("1:05", "1:02:03.5", "90", "1m30s") and gives milliseconds. */
export function parseTime(text: string): number {
  const seconds = readSeconds(tidy(text))
  if (seconds > MAX_HOURS * 3600) throw new InputError('too-long', 'No video is that long')
  return Math.round(seconds * 1000)
}

function tidy(text: string): string {
  return withoutInvisibles(text.normalize('NFKC'))
    .replace(/\D/g, asWesternDigit)
    .replace(/[,\u066b]/g, '.')
    .replace(/\s+/g, ' ')
    .replace(/ ?[:\u2236] ?/g, ':')
    .trim()
    .toLowerCase()
}

function asWesternDigit(character: string): string {
  const code = character.charCodeAt(0)
  const zero = ZEROS_OF_OTHER_SCRIPTS.find((first) => code >= first && code <= first + 9)
  return zero === undefined ? character : String(code - zero)
}

function readSeconds(time: string): number {
  if (time === '') throw new InputError('empty', 'Enter a time, such as 1:05')
  if (/^[-−–]/.test(time)) throw new InputError('negative', 'A time cannot be negative')
  if (DOTS_FOR_COLONS.test(time)) {
    const withColons = time.replaceAll('.', ':')
    throw new InputError('ambiguous', `Did you mean ${withColons}? Type it with a colon`)
  }
  if (SECONDS.test(time)) return Number(time)

  const clock = CLOCK.exec(time)
  const fields = clock ?? UNITS.exec(time)
  if (!fields) throw new InputError('not-a-time', 'That is not a time. Use mm:ss or h:mm:ss')

  const [, hours, minutes = 0, seconds = 0] = fields
  if (clock && Number(seconds) >= 60) throw new InputError('over-59', 'Seconds go up to 59')
  if (clock && hours && Number(minutes) >= 60)
    throw new InputError('over-59', 'Minutes go up to 59')
  return Number(hours ?? 0) * 3600 + Number(minutes) * 60 + Number(seconds)
}
