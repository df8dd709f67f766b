import { expect, test } from 'vitest'
import { nameClips } from './linkWording.ts'

test.each([
  [[1], '1 clip, at 1:00'],
  [[1, 2], '2 clips, at 1:00 and 2:00'],
  [[1, 2, 3, 4, 5, 6], '6 clips, at 1:00, 2:00, 3:00, 4:00 and 2 more']
])('clips at the minutes %j are named as "%s"', (minutes, expected) => {
  expect(nameClips(minutes.map((minute) => ({ startMs: minute * 60_000 })))).toBe(expected)
})
