import { expect, test } from 'vitest'
import {
  captionTrack,
  localYouTube,
  playerAnswer,
  refusedPlayerAnswer,
  timedTextAnswer,
  VIDEO_ID
} from '../../test/youtubeAnswers.ts'

const player = playerAnswer([captionTrack('en')])
const timedtext = timedTextAnswer('Heat flows', 'from hot to cold.')

async function chosenTrack(tracks, tracklist = {}) {
  const { youtube, requests } = await localYouTube({
    player: playerAnswer(tracks, tracklist),
    timedtext
  })
  await youtube.captions(VIDEO_ID)
  const { lang, kind = 'written' } = Object.fromEntries(requests[1].url.searchParams)
  return `${lang} ${kind}`
}

test('captions come as timed cues', async () => {
  const { youtube } = await localYouTube({ player, timedtext })

  expect(await youtube.captions(VIDEO_ID)).toEqual([
    { startMs: 0, endMs: 5000, text: 'Heat flows' },
    { startMs: 5000, endMs: 10_000, text: 'from hot to cold.' }
  ])
})

test('a written track in the spoken language is preferred to the automatic one', async () => {
  const tracks = [captionTrack('en'), captionTrack('pt', 'asr'), captionTrack('pt-BR')]
  expect(await chosenTrack(tracks)).toBe('pt-BR written')
})

test('the automatic track is preferred to a translation', async () => {
  expect(await chosenTrack([captionTrack('en'), captionTrack('ja', 'asr')])).toBe('ja asr')
})

test('a dubbed video gets the track of its default sound', async () => {
  const tracks = [captionTrack('de', 'asr'), captionTrack('es', 'asr')]
  const audioTracks = [{ audioTrackId: 'de-DE.10' }, { audioTrackId: 'es.4' }]
  expect(await chosenTrack(tracks, { audioTracks, defaultAudioTrackIndex: 1 })).toBe('es asr')
})

test('with no sign of the spoken language, the default track is taken', async () => {
  const audioTracks = [{ captionTrackIndices: [0, 1], defaultCaptionTrackIndex: 1 }]
  expect(await chosenTrack([captionTrack('ar'), captionTrack('fr')], { audioTracks })).toBe(
    'fr written'
  )
})

test.each([
  ['a video with no tracks', 'no-captions', { player: playerAnswer() }],
  [
    'an unknown video',
    'video-unavailable',
    { player: refusedPlayerAnswer('ERROR', 'This video is unavailable') }
  ],
  [
    'a private video',
    'video-unavailable',
    { player: refusedPlayerAnswer('LOGIN_REQUIRED', 'This video is private') }
  ],
  [
    'a demand for proof',
    'youtube-blocked',
    { player: refusedPlayerAnswer('LOGIN_REQUIRED', 'Sign in to confirm you’re not a bot') }
  ],
  ['an empty track', 'youtube-blocked', { player, timedtext: { body: '' } }],
  ['a 429 for the video', 'youtube-blocked', { player: { status: 429 } }],
  ['a 429 for the track', 'youtube-blocked', { player, timedtext: { status: 429 } }],
  ['a redirect', 'youtube-blocked', { player: { status: 302, headers: { Location: '/sorry' } } }],
  ['a 500', 'youtube-failed', { player: { status: 500 } }],
  ['a web page', 'youtube-failed', { player: { body: '<html></html>' } }],
  ['JSON of another shape', 'youtube-failed', { player: { body: {} } }],
  ['a malformed track', 'youtube-failed', { player, timedtext: { body: { events: 'none' } } }]
])('%s is reported as %s', async (_answer, code, answers) => {
  const { youtube } = await localYouTube(answers)
  await expect(youtube.captions(VIDEO_ID)).rejects.toMatchObject({ code })
})

test('a slow answer is given up on', async () => {
  const { youtube } = await localYouTube({ player: 'silence' }, 50)
  await expect(youtube.captions(VIDEO_ID)).rejects.toMatchObject({
    code: 'youtube-failed',
    cause: { name: 'TimeoutError' }
  })
})

test('a track at an address outside YouTube is not fetched', async () => {
  const track = { ...captionTrack('en'), baseUrl: 'https://captions.invalid/api/timedtext' }
  const { youtube, requests } = await localYouTube({ player: playerAnswer([track]), timedtext })

  await expect(youtube.captions(VIDEO_ID)).rejects.toMatchObject({ code: 'youtube-failed' })
  expect(requests).toHaveLength(1)
})
