import { expect, test } from 'vitest'
import { endsPastVideo, seemsAnotherVideo } from './compareVideos.ts'

const tides = { title: 'Tides', channel: 'Ocean Lectures' }

test.each([
  ['another title and channel', { title: 'Lava', channel: 'Geology' }, true],
  ['another title and no channel', { title: 'Lava', channel: '' }, true],
  ['a translated title', { title: 'Marées', channel: 'Ocean Lectures' }, false],
  ['the title in capitals', { title: 'TIDES', channel: 'Ocean and 3 more' }, false],
  ['no title', { title: '', channel: '' }, false]
])('a link with %s seems to be another video: %j, %s', (_case, linked, expected) => {
  expect(seemsAnotherVideo(tides, linked)).toBe(expected)
})

test.each([
  [1_800_000, 968_000, true],
  [968_900, 968_000, false],
  [30_000, 968_000, false],
  [1_800_000, null, false]
])('a clip that ends at %i ms lies past a video of %s ms: %s', (endMs, durationMs, expected) => {
  expect(endsPastVideo({ endMs, video: { durationMs } })).toBe(expected)
})
