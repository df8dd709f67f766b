import {
  captionTrack,
  playerAnswer,
  refusedPlayerAnswer,
  timedTextAnswer,
  VISITOR_ANSWER
} from '@cuepin/dev/youtube/answers'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { answeringWith, lecture } from '../test/answeringWith.ts'
import { ANSWER_TIMEOUT_MS } from './send.ts'

const VIDEO_ID = lecture.youtubeVideoId
const LINES = [
  { startMs: 0, text: 'Heat flows' },
  { startMs: 5000, text: 'from hot to cold.' }
]
const track = (language, kind) => captionTrack(VIDEO_ID, language, kind)
const player = playerAnswer(lecture, { captionTracks: [track('en')] })
const timedtext = timedTextAnswer(LINES)
const botCheck = refusedPlayerAnswer('LOGIN_REQUIRED', 'Sign in to confirm you’re not a bot')

const captionsGiven = (answers) => answeringWith(answers).youtube.captions(VIDEO_ID)

describe('a track', () => {
  test('comes as timed lines', async () => {
    expect(await captionsGiven({ player, timedtext })).toEqual(LINES)
  })

  test('that is automatic has its words joined into lines', async () => {
    const events = [
      { tStartMs: 0, dDurationMs: 900_000, id: 1 },
      { tStartMs: 80, segs: [{ utf8: '>> heat' }, { utf8: ' flows', tOffsetMs: 1000 }] },
      { tStartMs: 1990, aAppend: 1, segs: [{ utf8: '\n' }] },
      { tStartMs: 2000, segs: [{ utf8: '[Music]' }] }
    ]
    expect(await captionsGiven({ player, timedtext: { events } })).toEqual([
      { startMs: 80, text: 'heat flows' }
    ])
  })

  test('that is styled gives each line once', async () => {
    const padded = LINES.map((line) => ({ ...line, text: `\u200b \u200b${line.text}\u200b` }))
    const doubled = timedTextAnswer(padded.flatMap((line) => [line, line]))
    expect(await captionsGiven({ player, timedtext: doubled })).toEqual(LINES)
  })

  test('at an address outside YouTube is not fetched', async () => {
    const outside = { ...track('en'), baseUrl: 'https://captions.invalid/api/timedtext' }
    const answer = playerAnswer(lecture, { captionTracks: [outside] })
    const { youtube, requestsTo } = answeringWith({ player: answer, timedtext })

    await expect(youtube.captions(VIDEO_ID)).rejects.toMatchObject({ code: 'youtube-failed' })
    expect(requestsTo('timedtext')).toEqual([])
  })
})

describe('the chosen track', () => {
  async function chosenAmong(captionTracks, sounds = {}) {
    const answer = playerAnswer(lecture, { captionTracks, ...sounds })
    const { youtube, requestsTo } = answeringWith({ player: answer, timedtext })
    await youtube.captions(VIDEO_ID)
    const [{ query }] = requestsTo('timedtext')
    return `${query.get('lang')} ${query.get('kind') ?? 'written'}`
  }

  test('is a written one in the spoken language, before the automatic one', async () => {
    expect(await chosenAmong([track('en'), track('pt', 'asr'), track('pt-BR')])).toBe(
      'pt-BR written'
    )
  })

  test('is the automatic one, before a translation', async () => {
    expect(await chosenAmong([track('en'), track('ja', 'asr')])).toBe('ja asr')
  })

  test('is that of the original sound, when the default sound is a dub', async () => {
    const audioTracks = [{ audioTrackId: 'en-US.10' }, { audioTrackId: 'es.4' }]
    const sounds = { audioTracks, defaultAudioTrackIndex: 0 }
    expect(await chosenAmong([track('en', 'asr'), track('es', 'asr')], sounds)).toBe('es asr')
  })

  test('is the uploader’s choice, with no sign of the spoken language', async () => {
    const audioTracks = [{ defaultCaptionTrackIndex: 1 }]
    expect(await chosenAmong([track('ar'), track('fr')], { audioTracks })).toBe('fr written')
  })
})

describe('the player', () => {
  const clientsOf = (requests) => requests.map(({ sent }) => sent.context.client)

  test('is asked as VISIONOS, by a visitor whom YouTube named', async () => {
    const { youtube, requestsTo } = answeringWith({ player, timedtext })
    await youtube.captions(VIDEO_ID)
    expect(clientsOf(requestsTo('player'))).toMatchObject([
      { clientName: 'VISIONOS', ...VISITOR_ANSWER.responseContext }
    ])
  })

  test('is asked by the same visitor for the next video', async () => {
    const { youtube, requestsTo } = answeringWith({ player, timedtext })
    await youtube.captions(VIDEO_ID)
    await youtube.captions(VIDEO_ID)
    expect(requestsTo('visitor_id')).toHaveLength(1)
  })

  test.each([
    ['a refusal', { player: [botCheck, player], timedtext }],
    ['an empty track', { player, timedtext: ['', timedtext] }]
  ])('is asked as a second app after %s', async (_answer, answers) => {
    const { youtube, requestsTo } = answeringWith(answers)
    expect(await youtube.captions(VIDEO_ID)).toEqual(LINES)
    expect(clientsOf(requestsTo('player'))[1].clientName).toBe('iOS')
  })

  test('is not asked again after a 429', async () => {
    const { youtube, requestsTo } = answeringWith({ player: 429 })
    await youtube.captions(VIDEO_ID).catch(() => {})
    expect(requestsTo('player')).toHaveLength(1)
  })
})

describe('a failure', () => {
  const captcha = { playerCaptchaViewModel: { nextUri: '/' } }
  const later = { runs: [{ text: 'This content isn’t available, try again later.' }] }
  const subreason = { playerErrorMessageRenderer: { subreason: later } }
  const otherVideo = { ...player, videoDetails: { videoId: 'Different01' } }

  test.each([
    ['a demand for proof', botCheck],
    ['a captcha', refusedPlayerAnswer('ERROR', 'Video unavailable', captcha)],
    ['a demand to reload', refusedPlayerAnswer('UNPLAYABLE', 'The page needs to be reloaded.')],
    ['"try again later"', refusedPlayerAnswer('UNPLAYABLE', 'Video unavailable', subreason)],
    ['an answer about another video', otherVideo],
    ['a 429', 429],
    ['a redirect', 302]
  ])('such as %s is a block', async (_answer, answer) => {
    await expect(captionsGiven({ player: answer, timedtext })).rejects.toMatchObject({
      code: 'youtube-blocked'
    })
  })

  test.each([
    ['no tracks', 'no-captions', { player: playerAnswer(lecture) }],
    ['a track with no words', 'no-captions', { player, timedtext: timedTextAnswer([]) }],
    ['an unknown video', 'video-unavailable', { player: refusedPlayerAnswer('ERROR', 'Gone') }],
    [
      'a private video',
      'video-unavailable',
      { player: refusedPlayerAnswer('LOGIN_REQUIRED', 'Please sign in') }
    ],
    ['an empty track', 'youtube-blocked', { player, timedtext: '' }],
    ['a 429 for the track', 'youtube-blocked', { player, timedtext: 429 }],
    ['a 500', 'youtube-failed', { player: 500 }],
    ['a web page', 'youtube-failed', { player: '<html></html>' }],
    ['JSON of another shape', 'youtube-failed', { player: {} }],
    ['a malformed track', 'youtube-failed', { player, timedtext: { events: 'none' } }]
  ])('such as %s is reported as %s', async (_answer, code, answers) => {
    await expect(captionsGiven(answers)).rejects.toMatchObject({ code })
  })

  test('to answer in time is reported as youtube-failed', async () => {
    vi.useFakeTimers()
    onTestFinished(() => vi.useRealTimers())
    const failure = captionsGiven({ visitor_id: new Promise(() => {}) }).catch((error) => error)

    await vi.advanceTimersByTimeAsync(ANSWER_TIMEOUT_MS)
    expect(await failure).toMatchObject({ code: 'youtube-failed' })
  })
})
