import { expect, test } from 'vitest'
import { edgeLines } from './edgeLines.ts'

/** Lines A to F, of ten seconds each. */
const LINES = [...'ABCDEF'].map((text, index) => ({
  text,
  startMs: index * 10_000,
  endMs: (index + 1) * 10_000
}))

const seconds = (start, end) => ({ startMs: start * 1000, endMs: end * 1000 })

function shownAt(range, durationMs = null) {
  const { atStart, atEnd } = edgeLines(LINES, range, durationMs)
  return [...atStart, ...atEnd]
}

const tap = (text, range, durationMs) =>
  shownAt(range, durationMs).find((line) => line.text === text).toggled

test('the lines on both sides of each edge are shown', () => {
  expect(shownAt(seconds(14, 40)).map(({ text, state }) => `${text} ${state}`)).toEqual([
    'A outside',
    'B cut',
    'D inside',
    'E outside'
  ])
})

test('two taps trim a clip to whole lines', () => {
  expect(tap('D', tap('B', seconds(14, 37)))).toEqual(seconds(10, 40))
})

test.each([
  ['takes in the line before', 'A', seconds(0, 40)],
  ['takes in the line after', 'E', seconds(10, 50)],
  ['leaves out the first line', 'B', seconds(20, 40)],
  ['leaves out the last line', 'D', seconds(10, 30)]
])('one tap %s', (_what, line, range) => {
  expect(tap(line, seconds(10, 40))).toEqual(range)
})

test('a clip within one line takes it in at both ends', () => {
  expect(tap('B', seconds(12, 15))).toEqual(seconds(10, 20))
})

test("a clip's only line cannot be left out", () => {
  expect(tap('B', seconds(10, 20))).toBeNull()
})

test('a last line that outlasts the video is taken in up to its end', () => {
  expect(tap('F', seconds(40, 50), 57_000)).toEqual(seconds(40, 57))
})
