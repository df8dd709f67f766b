import { createCaptureStandIn } from '@cuepin/dev/phone/captureDevice'
import { LECTURE } from '@test/bubble'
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
