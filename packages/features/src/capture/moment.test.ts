import { DEFAULT_SETTINGS, UNKNOWN_VIDEO } from '@cuepin/core'
import { expect, test } from 'vitest'
import { repeatsMoment } from './moment.ts'

const video = { ...UNKNOWN_VIDEO, title: 'Entropy', durationMs: 600_000 }
const settings = { ...DEFAULT_SETTINGS, preRollSec: 0, defaultLengthSec: 30 }
const open = { video, startMs: 60_000, endMs: 90_000, note: '' }
const justAfter = { video, positionMs: 60_150 }

test('a capture just after the open one repeats it', () => {
  expect(repeatsMoment(open, justAfter, settings)).toBe(true)
})

test.each([
  ['has a note', { note: 'The coin' }],
  ['was made longer', { endMs: 95_000 }],
  ['is a second earlier', { startMs: 59_000, endMs: 89_000 }],
  ['is of another video', { video: { ...video, title: 'Optics' } }]
])('a capture does not repeat a moment that %s', (_, fields) => {
  expect(repeatsMoment({ ...open, ...fields }, justAfter, settings)).toBe(false)
})
