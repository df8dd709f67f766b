import { InputError } from '../errors.ts'
import { onOneLine } from '../text/characters.ts'
import { withoutInvisibles, withWesternDigits } from '../text/fold.ts'

const MAX_HOURS = 1000
const MAX_TEXT_LENGTH = 200

const SECONDS = /^\d*\.?\d+$/
/** "2:07" or "1:02:03.5". Its groups are the hours, minutes and seconds. */
const CLOCK = /^(?:(\d+):)?(\d+):(\d{1,2}(?:\.\d+)?)$/
/** "2.07" or "1.02.03". */
const DOTS_FOR_COLONS = /^\d+(?:\.[0-5]\d){1,2}$/
/** "1,200". */
const THOUSANDS_OR_FRACTION = /^[1-9]\d{0,2},\d{3}$/
const AMOUNT = String.raw`(\d+(?:\.\d+)?)`
const AFTER_UNIT = String.raw`\.? ?(?:and )?`
/** "1h 2m" or "2 min. and 7 sec", with the same groups as `CLOCK`. */
const UNITS = new RegExp(
  `^(?:${AMOUNT} ?(?:h|hrs?|hours?|時間|小时)${AFTER_UNIT})?` +
    `(?:${AMOUNT} ?(?:m|mins?|minutes?|分)${AFTER_UNIT})?` +
    `(?:${AMOUNT} ?(?:s|secs?|seconds?|秒))?$`
)
/** The end of "2m07". */
const SECONDS_WITHOUT_UNIT = /(?:m[a-z]*|分) ?\d\d?$/
const AROUND_A_TIME = /^[([]|[)\].,]$/g
/** Some keyboards and sites write the ratio sign for a colon. */
const ANY_COLON = / ?[:\u2236] ?/g

/** Reads a time as people type it ("1:05", "1:02:03.5", "90", "1m30s") and gives milliseconds. */
export function parseTime(text: string): number {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    throw new InputError('not-a-time', 'That is too long to be a time. Use mm:ss or h:mm:ss')
  }
  const seconds = readSeconds(tidy(text))
  if (seconds > MAX_HOURS * 3600) throw new InputError('too-long', 'No video is that long')
  return Math.round(seconds * 1000)
}

/** The time in a link, or null. YouTube opens a link with an unreadable one at the start. */
export function parseLinkTime(time: string | undefined): number | null {
  if (!time) return null
  // A number gets its unit, since "1.30" is ambiguous only when a person types it.
  const isNumber = /^[\d.]+$/.test(time)
  try {
    return parseTime(isNumber ? `${time}s` : time)
  } catch {
    return null
  }
}

function tidy(text: string): string {
  return onOneLine(withWesternDigits(withoutInvisibles(text.normalize('NFKC'))))
    .toLowerCase()
    .replace(AROUND_A_TIME, '')
    .replace(ANY_COLON, ':')
    .replace(/^:/, '0:')
    .replace(SECONDS_WITHOUT_UNIT, '$&s')
}

function readSeconds(typed: string): number {
  if (THOUSANDS_OR_FRACTION.test(typed)) {
    throw new InputError('ambiguous', 'Type whole seconds without the comma, or use mm:ss')
  }
  // A comma is the decimal sign in many languages, and Arabic has one of its own.
  const time = typed.replace(/[,\u066b]/g, '.')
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
  if (clock && hours && Number(minutes) >= 60) {
    throw new InputError('over-59', 'Minutes go up to 59')
  }
  return Number(hours ?? 0) * 3600 + Number(minutes) * 60 + Number(seconds)
}
