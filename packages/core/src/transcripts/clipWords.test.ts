import { expect, test } from 'vitest'
import { hashOfWords, isSummaryOutOfDate, wordsOfClip } from './clipWords.ts'

const passage = { youtubeVideoId: 'Tides000001', startMs: 495_000, endMs: 542_000 }
const spokenWords = { ...passage, text: 'The tide turns.', source: 'pasted', updatedAt: 10 }
const clip = { ...passage, video: passage, spokenWords }
const summary = { ...passage, wordsHash: hashOfWords('The tide turns.'), updatedAt: 20 }
const relinked = { ...clip, video: { youtubeVideoId: 'Lava0000001' } }
const reworded = { ...clip, spokenWords: { ...spokenWords, text: 'It ebbs.', updatedAt: 30 } }

test('a summary of the clip’s video, range and words is up to date', () => {
  expect(isSummaryOutOfDate(summary, clip)).toBe(false)
})

test.each([
  ['video', relinked],
  ['range', { ...clip, endMs: 543_000 }],
  ['words', reworded]
])('a summary is out of date once the clip has changed its %s', (_what, changed) => {
  expect(isSummaryOutOfDate(summary, changed)).toBe(true)
})

test('a summary that recorded no words is out of date only after a later paste', () => {
  const unhashed = { ...summary, wordsHash: null }
  expect([clip, reworded].map((each) => isSummaryOutOfDate(unhashed, each))).toEqual([false, true])
})

test('the captions of an earlier link are not the clip’s words', () => {
  const captions = { ...spokenWords, source: 'captions' }
  expect(wordsOfClip({ ...relinked, spokenWords: captions })).toBeNull()
})

test('words that were pasted before the link are of the linked video', () => {
  const unlinked = { ...spokenWords, youtubeVideoId: null }
  expect(wordsOfClip({ ...clip, spokenWords: unlinked })).toMatchObject(passage)
})
