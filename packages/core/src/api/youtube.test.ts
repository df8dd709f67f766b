import { expect, test } from 'vitest'
import { certainMatch } from './youtube.ts'

const seen = { title: 'Tides', channel: 'Ocean Lectures', durationMs: 600_400 }
const same = { ...seen, youtubeVideoId: 'Tides000001', durationMs: 601_000, otherChannelNames: [] }

test('the one result with the same title, channel and length is certain', () => {
  expect(certainMatch(seen, [{ ...same, title: 'Waves' }, same])).toBe(same)
})

test('a collaboration is certain under any of its channels', () => {
  const collaboration = { ...same, channel: 'Moon Club', otherChannelNames: ['Ocean Lectures'] }
  expect(certainMatch(seen, [collaboration])).toBe(collaboration)
})

test.each([
  ['a second upload of it', [same, { ...same, youtubeVideoId: 'Tides000002' }]],
  ['a look-alike channel', [{ ...same, channel: 'ocean lectures' }]],
  ['another length', [{ ...same, durationMs: 604_000 }]],
  ['no length', [{ ...same, durationMs: null }]]
])('nothing is certain with %s', (_results, matches) => {
  expect(certainMatch(seen, matches)).toBeNull()
})

test('a live stream is never certain', () => {
  const live = { durationMs: null }
  expect(certainMatch({ ...seen, ...live }, [{ ...same, ...live }])).toBeNull()
})
