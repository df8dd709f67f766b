import { noteText } from '@cuepin/core'
import { openLibraryTab } from './support/desktop.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch, workshop } from './support/youtube.ts'

test('clips of two videos play in one tab, in the order shown', async ({
  context,
  panel,
  phone
}) => {
  await phone.clip({ startMs: 300_000, endMs: 301_000, video: workshop })
  await phone.clip({ startMs: 100_000, endMs: 101_000 })
  await phone.clip({ startMs: 200_000, endMs: 201_000 })
  await expect(rowsOf(panel)).toHaveCount(3)
  const stops = []
  await context.exposeFunction('notePause', (stop) => stops.push(stop))
  await context.addInitScript(() => {
    const note = ({ target }) => window.notePause(Math.floor(target.currentTime / 100) * 100)
    addEventListener('pause', note, { capture: true })
  })
  const youtube = await watch(context, lecture)

  await button(panel, 'Play all').click()

  await expect(panel.getByText('That was the last clip')).toBeVisible()
  await expect.poll(() => stops).toEqual([200, 100, 300])
  await expect(youtube.page).toHaveURL(/v=Sample00002/)
})

test('the next video waits for a note that is being typed', async ({ context, panel, phone }) => {
  await phone.clip({ video: workshop })
  await phone.clip({ startMs: 100_000, endMs: 200_000 })
  await expect(rowsOf(panel)).toHaveCount(2)
  const youtube = await watch(context, lecture)
  await button(panel, 'Play all').click()
  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(100)
  await youtube.pressShortcut()
  await youtube.page.keyboard.type('Begun in one video')

  await youtube.pauseAt(200)
  await expect(youtube.page.getByRole('alert')).toContainText('The next video starts when')
  await youtube.page.keyboard.type(', and finished\n')

  await expect(youtube.page).toHaveURL(/v=Sample00002/)
  await expect
    .poll(async () => noteText((await phone.clips())[0].note))
    .toBe('Begun in one video, and finished')
})

test('Next and Previous move through the reel, each clip with its note', async ({
  context,
  panel,
  phone
}) => {
  await phone.clip({ text: 'Second point', startMs: 300_000, endMs: 500_000 })
  await phone.clip({ text: 'First point', startMs: 0, endMs: 200_000 })
  await expect(rowsOf(panel)).toHaveCount(2)
  const youtube = await watch(context, lecture)
  await button(panel, 'Play all').click()

  await button(panel, 'Next').click()
  await expect(panel.getByRole('note')).toHaveText('Second point')
  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(300)

  await button(panel, 'Previous').click()
  await expect(panel.getByRole('note')).toHaveText('First point')
  await expect.poll(youtube.seconds).toBeLessThan(300)
})

test('a clip that cannot play is skipped, with the reason', async ({ panel, phone }) => {
  await phone.clip({ video: { ...lecture, youtubeVideoId: 'Removed0001' } })
  await phone.clip({ video: { ...workshop, youtubeVideoId: null } })
  await expect(rowsOf(panel)).toHaveCount(2)

  await button(panel, 'Play all').click()

  const skipped = panel.getByRole('region', { name: 'Skipped' })
  await expect(skipped).toContainText('Video unavailable')
  await expect(skipped).toContainText('Its link is missing')
})

test("Play all in the library's tab runs the reel in the browser's side panel", async ({
  context,
  panel,
  phone
}) => {
  await phone.clip({ startMs: 300_000 })
  const youtube = await watch(context, lecture)
  await panel.close()
  const library = await openLibraryTab(context)

  await button(library, 'Play all').click()

  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(300)
  await expect(rowsOf(library)).toHaveCount(1)
})

async function startReel({ context, panel, phone }) {
  await phone.clip({ startMs: 100_000, endMs: 300_000 })
  const youtube = await watch(context, lecture)
  await button(panel, 'Play all').click()
  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(100)
  return youtube.page
}

test('the reel says so when its tab is closed', async ({ context, panel, phone }) => {
  const page = await startReel({ context, panel, phone })
  await page.close()
  await expect(panel.getByRole('alert')).toContainText('its YouTube tab was closed')
})

test("the reel says so when the video is sought past the clip's end", async ({
  context,
  panel,
  phone
}) => {
  const page = await startReel({ context, panel, phone })
  await page.locator('#movie_player video').evaluate((video) => (video.currentTime = 400))
  await expect(panel.getByRole('alert')).toContainText('you skipped past the end')
})

test('Play clip asks before it replaces the video that is being watched', async ({
  context,
  panel,
  phone
}) => {
  await phone.clip({ video: workshop })
  const youtube = await watch(context, lecture)
  await rowsOf(panel).getByRole('link').click()
  await button(panel, 'Play clip').click()

  const opening = context.waitForEvent('page')
  await button(panel, 'Play in a new tab').click()
  await opening

  await expect(youtube.page).toHaveURL(/v=Sample00001/)
})
