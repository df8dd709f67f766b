import { expect, test } from 'vitest'
import { parseTime } from './parseTime.ts'

test.each([
  ['0:00', 0],
  ['2:07', 127_000],
  ['02:07', 127_000],
  ['2:03:04', 7_384_000],
  ['125', 125_000],
  ['90:00', 5_400_000],
  ['45.5', 45_500],
  ['1.75', 1_750],
  ['2:07.25', 127_250],
  ['2:07,5', 127_500],
  ['00:02:07,040', 127_040],
  ['0:01.005', 1_005],
  ['2m7s', 127_000],
  ['2m07', 127_000],
  [':07', 7_000],
  ['[2:07]', 127_000],
  ['(2:07)', 127_000],
  ['2:07.', 127_000],
  ['2 minutes, 7 seconds', 127_000],
  ['2 min. and 7 sec.', 127_000],
  ['2分7秒', 127_000],
  ['1H 2M', 3_720_000],
  ['1.5 min', 90_000],
  ['2 minutes 7 seconds', 127_000],
  ['\u00a02 : 07\n', 127_000],
  ['\u202a2:07\u202c', 127_000],
  ['２：０７', 127_000],
  ['٢:٠٧', 127_000],
  ['۲:۰۷', 127_000],
  ['२:०७', 127_000]
])('%j is %i ms', (typed, ms) => {
  expect(parseTime(typed)).toBe(ms)
})

test.each([
  ['  ', 'Enter a time'],
  ['-0:05', 'cannot be negative'],
  ['2:60', 'Seconds go up to 59'],
  ['1:60:00', 'Minutes go up to 59'],
  ['2.07', 'Did you mean 2:07?'],
  ['2,07', 'Did you mean 2:07?'],
  ['1.02.03', 'Did you mean 1:02:03?'],
  ['1,200', 'without the comma'],
  ['99999999999', 'No video is that long'],
  ['soon', 'not a time'],
  ['2e2', 'not a time'],
  ['0x10', 'not a time'],
  ['2:07 am', 'not a time'],
  ['2:', 'not a time'],
  ['1 30', 'not a time'],
  ['1h30', 'not a time'],
  ['1:02:03:04', 'not a time'],
  ['1:00-1:30', 'not a time']
])('%j is refused with "%s"', (typed, reason) => {
  expect(() => parseTime(typed)).toThrow(reason)
})

test('40,000 digits are refused for their length', () => {
  expect(() => parseTime(`${'1'.repeat(40_000)}x`)).toThrow('too long to be a time')
})
