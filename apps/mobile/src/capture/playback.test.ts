import { createCaptureStandIn } from '@cuepin/dev/phone/captureDevice'
import { LECTURE, longPressBubble, pressOnPanel, tapBubble, watchLecture } from '@test/bubble'
import { advanceTime } from '@test/controls'
import { screen } from '@testing-library/react-native'
import { readPlayback } from './playback'

const NEWPIPE = 'org.schabi.newpipe'
const LIBRETUBE = 'com.github.libretube'
const RENAMED = 'app.revanced.android.youtube'

/** The video that a tap would capture while `app` plays "Elsewhere". */
function videoFrom(app, session = {}, { youtube = null, otherPlayers = true } = {}) {
  const device = createCaptureStandIn(() => {})
  device.setPermissions({ notificationAccess: true })
  device.store.setState({
    playback: youtube && { ...LECTURE, ...youtube },
    otherPlayback: { [app]: { ...LECTURE, title: 'Elsewhere', ...session } }
  })
  return readPlayback(device.android, { otherPlayers })?.video
}

test.each([NEWPIPE, LIBRETUBE, RENAMED])('%s is not read while the switch is off', (app) => {
  expect(videoFrom(app, {}, { otherPlayers: false })).toBeUndefined()
})

test.each([
  [NEWPIPE, 'https://i.ytimg.com/vi/Sample00001/hqdefault.jpg?sqp=-oaymwE'],
  [NEWPIPE, 'https://i.ytimg.com/vi_webp/Sample00001/maxresdefault.webp'],
  [LIBRETUBE, 'https://proxy.example.org/vi/Sample00001/hq720.jpg?host=i.ytimg.com']
])('a video in %s is linked by its thumbnail, %s', (app, artworkUri) => {
  expect(videoFrom(app, { artworkUri }).youtubeVideoId).toBe('Sample00001')
})

test.each([
  ['a renamed build', RENAMED, ''],
  ['NewPipe with images off', NEWPIPE, ''],
  ["LibreTube's downloads", LIBRETUBE, 'file:///thumbnail/Elsewhere']
])('a video in %s is captured with no link', (_, app, artworkUri) => {
  expect(videoFrom(app, { artworkUri })).toMatchObject({ title: 'Elsewhere', youtubeVideoId: null })
})

test('another site in NewPipe is not captured', () => {
  expect(videoFrom(NEWPIPE, { artworkUri: 'https://music.example.org/cover.jpg' })).toBeUndefined()
})

test.each(['com.google.android.apps.youtube.music', 'org.example.music'])(
  '%s is never read',
  (app) => expect(videoFrom(app)).toBeUndefined()
)

test.each(['playing', 'paused'])("YouTube's own app comes first when both are %s", (state) => {
  expect(videoFrom(NEWPIPE, { state }, { youtube: { state } }).title).toBe(LECTURE.title)
})

test('a video that plays comes before one that was left paused in YouTube', () => {
  expect(videoFrom(NEWPIPE, {}, { youtube: { state: 'paused' } }).title).toBe('Elsewhere')
})

const AD = { positionMs: 8000, durationMs: 15_000 }
const LIVE = { positionMs: 0, durationMs: 0 }
const AD_WARNING = 'This may be an ad, not the video'
const LIVE_WARNING = 'This may be live, and has no time'

/** The library knows the lecture's length from an earlier clip. */
async function watchKnownLecture() {
  const app = await watchLecture()
  await tapBubble()
  await pressOnPanel('Save')
  await screen.findByText('Saved 12:07–12:37')
  return app
}

describe.each([
  ['an ad', AD, AD_WARNING],
  ['a live stream at position 0', LIVE, LIVE_WARNING]
])('during %s', (_, playback, warning) => {
  test('the card has a warning', async () => {
    const { play } = await watchKnownLecture()
    play(playback)
    await tapBubble()
    expect(await screen.findByText(warning)).toBeVisible()
  })

  test.each([
    ['Save on tap', tapBubble],
    ['a long press', longPressBubble]
  ])('%s opens the card, and saves nothing', async (_, capture) => {
    const { flags, play, savedClips } = await watchKnownLecture()
    flags.setState({ saveOnTap: true })
    play(playback)
    await capture()
    await screen.findByText(warning)
    expect(await savedClips()).toHaveLength(1)
  })
})

test.each([
  ['a short video with another title', { ...AD, title: 'Entropy in 15 seconds' }],
  ['a somewhat shorter video with the same title', { durationMs: LECTURE.durationMs - 600_000 }],
  ['a live stream that gives its position', { durationMs: 0 }],
  ['the first second of a video', { positionMs: 0 }]
])('%s gets no warning', async (_, playback) => {
  const { play } = await watchKnownLecture()
  play(playback)
  await tapBubble()
  await advanceTime(1000)
  expect(screen.queryByText(/^This may be/)).toBeNull()
})

test('a short video with the same title gets no warning in a player that names it', async () => {
  const { device, flags } = await watchKnownLecture()
  const artworkUri = 'https://i.ytimg.com/vi/Sample00001/hqdefault.jpg'
  const otherPlayback = { 'org.schabi.newpipe': { ...LECTURE, ...AD, artworkUri } }
  flags.setState({ otherPlayers: true, saveOnTap: true })
  device.store.setState({ playback: null, otherPlayback })
  await tapBubble()
  expect(await screen.findByText('Saved 0:05–0:15')).toBeVisible()
})
