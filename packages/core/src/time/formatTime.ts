import { format } from 'date-fns/format'

function pad(value: number, digits = 2): string {
  return String(value).padStart(digits, '0')
}

/** "00:12:04". Every format here rounds down, as YouTube's own clock does. */
export function formatPaddedTime(ms: number): string {
  const seconds = Math.floor(ms / 1000)
  const minutes = Math.floor(seconds / 60)
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}:${pad(seconds % 60)}`
}

/** "0:07", "12:04" or "1:02:03". */
export function formatTime(ms: number): string {
  // Hours of zero go, and so does the leading zero of what is then first.
  return formatPaddedTime(ms).replace(/^(00:)?0?/, '')
}

/** "12:04.5": the time with its fraction, if it has one. `parseTime` reads it back exactly. */
export function formatExactTime(ms: number): string {
  const fraction = pad(ms % 1000, 3).replace(/0+$/, '')
  return fraction ? `${formatTime(ms)}.${fraction}` : formatTime(ms)
}

/** An instant on this device's clock, such as "16:05". */
export function formatTimeOfDay(instant: number): string {
  return format(instant, 'HH:mm')
}
