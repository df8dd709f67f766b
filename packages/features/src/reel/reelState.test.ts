import { expect, test } from 'vitest'
import { advanceReel, REEL_START } from './reelState.ts'

const IDS = ['a', 'b', 'c']
const [next, previous, restart, repeat] = ['next', 'previous', 'restart', 'toggleRepeat'].map(
  (type) => ({ type })
)
const skip = (id) => ({ type: 'skip', clip: { id, reason: 'Its link is missing' } })
const after = (...actions) =>
  actions.reduce((state, action) => advanceReel(IDS, state, action), REEL_START)

test('is over after the last clip', () => {
  expect(after(next, next, next).index).toBeNull()
})

test('starts again after the last clip when repeating', () => {
  expect(after(repeat, next, next, next).index).toBe(0)
})

test('goes back from the first clip to the last when repeating', () => {
  expect(after(repeat, previous).index).toBe(2)
})

test('plays the first clip again when there is none before it', () => {
  expect(after(previous)).toMatchObject({ index: 0, playCount: 1 })
})

test('steps over a skipped clip on the way back', () => {
  expect(after(next, skip('b'), previous).index).toBe(0)
})

test('carries on backwards when the clip before cannot play', () => {
  expect(after({ type: 'jump', id: 'c' }, previous, skip('b')).index).toBe(0)
})

test('ends when nothing can play, even when repeating', () => {
  expect(after(repeat, skip('a'), skip('b'), skip('c')).index).toBeNull()
})

test('takes a failure that is reported twice as one', () => {
  expect(after(skip('a'), skip('a'))).toEqual(after(skip('a')))
})

test('tries skipped clips again after a restart', () => {
  expect(after(skip('a'), restart)).toMatchObject({ index: 0, skipped: [] })
})
