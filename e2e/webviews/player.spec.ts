import { commandScript, playerEventSchema } from '@cuepin/mobile/lib/playerProtocol'
import { buildPlayerPage } from '@cuepin/mobile/playerPage'
import { expect, test } from '@playwright/test'
import { postedMessages, showInWebView } from './webView.ts'
import { youtubeStandIn } from './youtubeStandIn.ts'

const PLAYER_PAGE = buildPlayerPage()
const CLIP = { type: 'playClip', videoId: 'Lecture0001', startMs: 60_000, endMs: 63_000 }

/** The page's clock stands still, and moves only when a test lets time pass. */
async function openPlayer(page, { script = `(${youtubeStandIn})()`, status = 200 } = {}) {
  await page.clock.install({ time: 0 })
  await page.clock.pauseAt(3_600_000)
  await page.route('https://www.youtube.com/iframe_api', (route) =>
    route.fulfill({ status, contentType: 'text/javascript', body: script })
  )
  await showInWebView(page, PLAYER_PAGE)
  await page.clock.runFor(500)

  return {
    send: async (command, thenPassMs = 500) => {
      await page.evaluate(commandScript(command))
      await page.clock.runFor(thenPassMs)
    },
    video: () => page.evaluate(() => window.video),
    events: async (type) =>
      (await postedMessages(page))
        .map((message) => playerEventSchema.parse(message))
        .filter((event) => event.type === type)
  }
}

test("gets ready, having given YouTube the app's address as its origin", async ({ page }) => {
  const player = await openPlayer(page)
  expect(await player.events('ready')).toHaveLength(1)
  expect((await player.video()).playerVars.origin).toBe('https://org.example.app')
})

test('cues a video at a moment without playing it', async ({ page }) => {
  const player = await openPlayer(page)
  await player.send({ type: 'cue', videoId: CLIP.videoId, atMs: 60_000 })
  await player.send({ type: 'cue', videoId: CLIP.videoId, atMs: 60_100 })
  expect(await player.video()).toMatchObject({ id: CLIP.videoId, seconds: 60.1, state: 'CUED' })
})

test('plays a clip from its start and reports where it is', async ({ page }) => {
  const player = await openPlayer(page)
  await player.send(CLIP, 1200)
  const { positionMs, isPlaying } = (await player.events('progress')).at(-1)
  expect(positionMs / 1000).toBeCloseTo(61, 0)
  expect(isPlaying).toBe(true)
})

test("stops within a twentieth of a second of the clip's end", async ({ page }) => {
  const player = await openPlayer(page)
  await player.send(CLIP, 5000)
  expect(await player.video()).toMatchObject({ state: 'PAUSED', seconds: expect.closeTo(63, 1) })
  expect(await player.events('clipEnded')).toHaveLength(1)
})

test('plays a clip again although YouTube still reports its end at first', async ({ page }) => {
  const player = await openPlayer(page)
  await player.send(CLIP, 4000)
  await player.send(CLIP, 1000)
  expect(await player.video()).toMatchObject({ state: 'PLAYING', loads: 1 })
})

test('still stops at the end after a pause', async ({ page }) => {
  const player = await openPlayer(page)
  await player.send(CLIP, 1000)
  await player.send({ type: 'pause' })
  await player.send({ type: 'resume' }, 4000)
  expect(await player.video()).toMatchObject({ state: 'PAUSED', seconds: expect.closeTo(63, 1) })
})

test('shows the frame of a moment once the video has played', async ({ page }) => {
  const player = await openPlayer(page)
  await player.send(CLIP)
  await player.send({ type: 'cue', videoId: CLIP.videoId, atMs: 90_500 })
  expect(await player.video()).toMatchObject({ state: 'PAUSED', seconds: 90.5, loads: 1 })
})

test('goes from a late clip of one video to an early clip of another', async ({ page }) => {
  const player = await openPlayer(page)
  await player.send(CLIP)
  await player.send({ ...CLIP, videoId: 'Lecture0002', startMs: 0, endMs: 5000 })
  expect(await player.video()).toMatchObject({ id: 'Lecture0002', state: 'PLAYING' })
  expect(await player.events('clipEnded')).toEqual([])
})

test('ends a clip that runs past its video', async ({ page }) => {
  const player = await openPlayer(page)
  await player.send({ ...CLIP, startMs: 599_000, endMs: 630_000 }, 2000)
  expect(await player.events('clipEnded')).toHaveLength(1)
})

test("reports a video's duration with its id", async ({ page }) => {
  const player = await openPlayer(page)
  await player.send(CLIP)
  expect(await player.events('duration')).toEqual([
    { type: 'duration', videoId: CLIP.videoId, durationMs: 600_250 }
  ])
})

test("does not pass a suggested video's duration off as the clip's", async ({ page }) => {
  const player = await openPlayer(page)
  await player.send({ type: 'cue', videoId: CLIP.videoId, atMs: 0 })
  await page.evaluate(() => window.playSuggestion('Suggestion1'))
  await page.clock.runFor(500)
  expect(await player.events('duration')).toMatchObject([{ videoId: 'Suggestion1' }])
})

test("passes on YouTube's error code", async ({ page }) => {
  const player = await openPlayer(page)
  await player.send({ ...CLIP, videoId: 'NoEmbedding' })
  expect(await player.events('refused')).toEqual([{ type: 'refused', code: 150 }])
})

test("says that it is unavailable when YouTube's script does not load", async ({ page }) => {
  const player = await openPlayer(page, { status: 503 })
  expect(await player.events('unavailable')).toHaveLength(1)
})

test('says that it is unavailable when the player never gets ready', async ({ page }) => {
  const player = await openPlayer(page, { script: '' })
  await page.clock.runFor(20_000)
  expect(await player.events('unavailable')).toHaveLength(1)
})
