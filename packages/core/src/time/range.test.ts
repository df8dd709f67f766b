import { describe, expect, test } from 'vitest'
import { captureRange, formatRange, moveEdge, rangeProblem } from './range.ts'

describe('a capture', () => {
  const capture = (positionMs, durationMs, preRollSec = 3) =>
    formatRange(captureRange({ positionMs, durationMs }, { preRollSec, defaultLengthSec: 30 }))

  test('starts the pre-roll before the tap and lasts the default length', () => {
    expect(capture(730_000, 2_710_000)).toBe('12:07–12:37')
  })

  test('never starts before the video', () => {
    expect(capture(1_000, 600_000)).toBe('0:00–0:30')
  })

  test('never ends after the video', () => {
    expect(capture(590_000, 600_000)).toBe('9:47–10:00')
  })

  test("lasts a second even in the video's last second", () => {
    expect(capture(599_800, 600_000, 0)).toBe('9:59–10:00')
  })

  test.each([0, -1, Infinity, null])('takes a duration of %s as a live stream', (durationMs) => {
    expect(capture(730_000, durationMs)).toBe('12:07–12:37')
  })
})

describe('moving an edge', () => {
  const range = { startMs: 60_000, endMs: 90_000 }

  test('says nothing while it has room', () => {
    expect(moveEdge(range, 'startMs', 55_000, 120_000)).toEqual({
      range: { startMs: 55_000, endMs: 90_000 },
      notice: null
    })
  })

  test.each([
    ['startMs', -5_000, 0, 'That is the start of the video'],
    ['startMs', 95_000, 89_000, 'The start stays 1 s before the end'],
    ['endMs', 50_000, 61_000, 'The end stays 1 s after the start'],
    ['endMs', 125_000, 120_000, 'That is the end of the video']
  ])('stops %s on its way to %i at %i and says why', (edge, toMs, stoppedAt, notice) => {
    expect(moveEdge(range, edge, toMs, 120_000)).toEqual({
      range: { ...range, [edge]: stoppedAt },
      notice
    })
  })

  test('keeps the end after the start when the video turned out shorter than both', () => {
    expect(moveEdge(range, 'endMs', 91_000, 30_000).range.endMs).toBe(61_000)
  })
})

test.each([
  [50_000, 'The end must be after the start'],
  [60_500, 'A clip lasts at least 1 second'],
  [121_000, 'The video ends at 2:00'],
  [120_000, null]
])('a typed range from 1:00 to %i ms has the problem %j', (endMs, problem) => {
  expect(rangeProblem({ startMs: 60_000, endMs }, 120_000)).toBe(problem)
})
