import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatExactTime, formatTime } from './formatTime.ts'
import { parseTime } from './parseTime.ts'

test.each([
  [0, '0:00'],
  [7_999, '0:07'],
  [65_000, '1:05'],
  [724_000, '12:04'],
  [3_723_000, '1:02:03'],
  [36_000_000, '10:00:00'],
  [360_000_000, '100:00:00']
])('%i ms is shown as %s', (ms, shown) => {
  expect(formatTime(ms)).toBe(shown)
})

test('an exact time shows no trailing zeros', () => {
  expect([65_000, 65_500, 1_005].map(formatExactTime)).toEqual(['1:05', '1:05.5', '0:01.005'])
})

test('any exact time is read back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(100 * 3_600_000), (ms) => {
      expect(parseTime(formatExactTime(ms))).toBe(ms)
    })
  )
})
