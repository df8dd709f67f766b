import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { timelineMarks } from './timeline.ts'

const HOUR_MS = 3_600_000
const seconds = (start, end) => ({ startMs: start * 1000, endMs: end * 1000 })

test('clips that lie apart have a mark each', () => {
  const clips = [seconds(0, 30), seconds(60, 90)]
  expect(timelineMarks(clips, HOUR_MS)).toEqual(clips)
})

test('a clip inside another does not shorten its mark', () => {
  expect(timelineMarks([seconds(0, 90), seconds(30, 60)], HOUR_MS)).toEqual([seconds(0, 90)])
})

test('a thousand clips a second apart are one mark', () => {
  const clips = range(0, 2000, 2).map((start) => seconds(start, start + 1))
  expect(timelineMarks(clips, HOUR_MS)).toEqual([seconds(0, 1999)])
})
