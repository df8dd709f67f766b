import { expect, test } from 'vitest'
import { normalizeTime, rangeTexts, readRange } from './typedRange.ts'

test('reads back the texts of a range to the millisecond', () => {
  const range = { startMs: 724_120, endMs: 3_723_005 }
  expect(readRange(rangeTexts(range), null).range).toEqual(range)
})

test('blames the field whose text is no time', () => {
  expect(readRange({ startMs: '1.30', endMs: '2:00' }, null)).toEqual({
    times: null,
    range: null,
    problems: { startMs: 'Did you mean 1:30? Type it with a colon', endMs: null }
  })
})

test("refuses an end past the video's, and does not shorten it", () => {
  expect(readRange({ startMs: '1:00', endMs: '2:30' }, 120_000)).toEqual({
    times: { startMs: 60_000, endMs: 150_000 },
    range: null,
    problems: { startMs: null, endMs: 'The video ends at 2:00' }
  })
})

test('accepts the saved range even if the video has turned out to be shorter', () => {
  const saved = { startMs: 60_000, endMs: 150_000 }
  expect(readRange(rangeTexts(saved), 120_000, saved).range).toEqual(saved)
})

test.each([
  ['2130', '35:30'],
  ['21:5', '21:05'],
  ['soon', 'soon']
])('shows the typed time "%s" as "%s"', (typed, shown) => {
  expect(normalizeTime(typed)).toBe(shown)
})
