import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { localYouTube, searchAnswer, videoResult } from '../../test/youtubeAnswers.ts'
import { findMatches } from './findMatches.ts'

const wanted = { title: 'Entropy', channel: 'Example Lectures', durationMs: 2_710_400 }

async function matchesAmong(...results) {
  const { youtube } = await localYouTube({ search: searchAnswer(...results) })
  return findMatches(youtube, wanted)
}

test('a match has its id, title, channel and length', async () => {
  expect(await matchesAmong(videoResult('Lecture0001', 'エントロピー', 'قناة', '1:02:03'))).toEqual(
    [
      {
        youtubeVideoId: 'Lecture0001',
        title: 'エントロピー',
        channel: 'قناة',
        durationMs: 3_723_000
      }
    ]
  )
})

test('a live stream has no length', async () => {
  const [match] = await matchesAmong(videoResult('LiveNow0001', 'Entropy', 'Example Lectures'))
  expect(match.durationMs).toBeNull()
})

test('the result with the same title, channel and length comes first', async () => {
  const matches = await matchesAmong(
    videoResult('Unrelated01', 'Enthalpy', 'Other', '3:00'),
    videoResult('LastYear001', 'Entropy', 'Example Lectures', '51:00'),
    videoResult('Lecture0001', 'ENTROPY', 'Example Lectures', '45:11')
  )
  expect(matches.map((match) => match.youtubeVideoId)).toEqual([
    'Lecture0001',
    'LastYear001',
    'Unrelated01'
  ])
})

test('only the best five are offered', async () => {
  const results = range(9).map((index) =>
    videoResult(`Lecture000${index}`, 'Entropy', 'Other', '1:00')
  )
  expect(await matchesAmong(...results)).toHaveLength(5)
})

test('a search that finds nothing gives no matches', async () => {
  const nothing = { backgroundPromoRenderer: { title: { runs: [{ text: 'No results found' }] } } }
  expect(await matchesAmong(nothing)).toEqual([])
})

test('a title is searched for as words, never as operators', async () => {
  const { youtube, requests } = await localYouTube({ search: searchAnswer() })
  await findMatches(youtube, { ...wanted, title: 'J-cuts | the "-1/12" sum -explained' })
  expect(JSON.parse(requests[0].body).query).toBe('J-cuts the 1/12 sum explained Example Lectures')
})

test('a video with no title or channel is refused with the reason', async () => {
  const { youtube } = await localYouTube({})
  await expect(findMatches(youtube, { ...wanted, title: '', channel: '' })).rejects.toThrow(
    'no title or channel'
  )
})

test.each([
  ['a 429', 'youtube-blocked', { status: 429 }],
  ['an empty answer', 'youtube-blocked', { body: '' }],
  ['a malformed answer', 'youtube-failed', { body: { contents: 7 } }]
])('%s is reported as %s', async (_answer, code, search) => {
  const { youtube } = await localYouTube({ search })
  await expect(findMatches(youtube, wanted)).rejects.toMatchObject({ code })
})

test('a slow search is given up on', async () => {
  const { youtube } = await localYouTube({ search: 'silence' }, 50)
  await expect(findMatches(youtube, wanted)).rejects.toMatchObject({ code: 'youtube-failed' })
})
