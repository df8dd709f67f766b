/** The pattern of "1:04", "1:02:03" and "00:00:01,500". */
export const CLOCK = String.raw`\d{1,3}(?::[0-5]\d){1,2}(?:[.,]\d{1,3})?`

/** Takes text that fits `CLOCK`. */
export function clockMs(clock: string): number {
  const [whole = '', fraction = ''] = clock.split(/[.,]/)
  let seconds = 0
  for (const part of whole.split(':')) seconds = seconds * 60 + Number(part)
  return seconds * 1000 + Number(fraction.padEnd(3, '0'))
}
