import { format } from 'date-fns/format'
import { isValid } from 'date-fns/isValid'
import { parse } from 'date-fns/parse'
import { parseISO } from 'date-fns/parseISO'
import { InputError } from '../errors.ts'
import { onOneLine } from '../text/characters.ts'
import { withoutInvisibles } from '../text/fold.ts'

const FIRST_UPLOAD = '2005-04-23'
/** The orders that a date may be in, as date-fns patterns. Its separators have become spaces. */
const SPELLINGS = ['y M d', 'd M y', 'M d y', 'MMMM d y', 'd MMMM y', 'y MMMM d']

/** Reads a date as people type or copy it, and gives YYYY-MM-DD, or null for blank text. */
export function parseUploadDate(text: string, today = new Date()): string | null {
  const typed = onOneLine(
    withoutInvisibles(text.normalize('NFKC'))
      .replace(/^\s*(premiered|streamed live|published|uploaded)( on)?/i, '')
      .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
      .replace(/\bsept\b/i, 'Sep')
      .replace(/[-–/.,年月日]/g, ' ')
  )
  if (typed === '') return null

  const readings = SPELLINGS.map((spelling) => parse(typed, spelling, today))
    .filter((date) => isValid(date) && date.getFullYear() >= 1000)
    .map(asDay)
  const [day, otherDay] = new Set(readings)
  if (!day) throw new InputError('not-a-date', 'Enter the whole date, such as 5 March 2024')
  if (otherDay) {
    const either = `${formatUploadDate(day)} or ${formatUploadDate(otherDay)}`
    throw new InputError('ambiguous', `That could be ${either}. Type the month's name`)
  }
  if (parseISO(day) > today) throw new InputError('future', 'That date is in the future')
  if (day < FIRST_UPLOAD) throw new InputError('too-early', 'That is before YouTube began')
  return day
}

/** "5 March 2024", which `parseUploadDate` reads back. */
export function formatUploadDate(day: string, pattern = 'd MMMM y'): string {
  return format(parseISO(day), pattern)
}

function asDay(date: Date): string {
  return format(date, 'yyyy-MM-dd')
}
