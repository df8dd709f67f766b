import { noteText } from '@cuepin/core'
import { openLibraryTab } from './support/desktop.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch, workshop } from './support/youtube.ts'

/** Presses Play all while the lecture is being watched. The Library lists the newest clip first. */
async function playAll({ context, panel, phone }, clips) {
  for (const clip of clips.toReversed()) await phone.clip(clip)
  await expect(rowsOf(panel)).toHaveCount(clips.length)
  const youtube = await watch(context, lecture)
  await button(panel, 'Play all').click()
  return youtube
}

/** Gives a list that gets the video's time, in whole seconds, at each pause. */
async function recordPauses(context) {
  const pauses = []
  await context.exposeFunction('recordPause', (seconds) => pauses.push(Math.floor(seconds)))
  await context.addInitScript(() => {
    const record = ({ target }) => window.recordPause(target.currentTime)
    addEventListener('pause', record, { capture: true })
  })
  return pauses
}

const oneSecondAt = (seconds) => ({ startMs: seconds * 1000, endMs: (seconds + 1) * 1000 })
const firstPoint = { text: 'First point', startMs: 100_000, endMs: 200_000 }
const secondPoint = { text: 'Second point', startMs: 300_000, endMs: 500_000 }

test('clips play in the order shown', async ({ context, panel, phone }) => {
  const pauses = await recordPauses(context)

  await playAll({ context, panel, phone }, [200, 100, 300].map(oneSecondAt))

  const roundedPauses = () => pauses.map((seconds) => seconds - (seconds % 100))
  await expect.poll(roundedPauses).toEqual([200, 100, 300])
})

test("another video's clip plays in the same tab", async ({ context, panel, phone }) => {
  const youtube = await playAll({ context, panel, phone }, [oneSecondAt(100), { video: workshop }])

  await expect(youtube.page).toHaveURL(/v=Sample00002/)
})

test('the reel says so after its last clip', async ({ context, panel, phone }) => {
  const lastClip = { ...oneSecondAt(300), video: workshop }

  await playAll({ context, panel, phone }, [oneSecondAt(100), lastClip])

  await expect(panel.getByText('That was the last clip')).toBeVisible()
})

test('the next video waits for a note that is being typed', async ({ context, panel, phone }) => {
  const youtube = await playAll({ context, panel, phone }, [firstPoint, { video: workshop }])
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

test('Next plays the next clip', async ({ context, panel, phone }) => {
  const youtube = await playAll({ context, panel, phone }, [firstPoint, secondPoint])

  await button(panel, 'Next').click()

  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(300)
})

test('Previous plays the clip before', async ({ context, panel, phone }) => {
  const youtube = await playAll({ context, panel, phone }, [firstPoint, secondPoint])
  await button(panel, 'Next').click()
  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(300)

  await button(panel, 'Previous').click()

  await expect.poll(youtube.seconds).toBeLessThan(300)
})

test('Up next tells clips apart by their notes', async ({ context, panel, phone }) => {
  await playAll({ context, panel, phone }, [firstPoint, secondPoint])

  await expect(panel.getByRole('region', { name: 'Up next' })).toContainText('Second point')
})

test('the note shown is that of the clip that is playing', async ({ context, panel, phone }) => {
  await playAll({ context, panel, phone }, [firstPoint, secondPoint])

  await button(panel, 'Next').click()

  await expect(panel.getByRole('note')).toHaveText('Second point')
})

for (const [youtubeVideoId, reason] of [
  ['Removed0001', 'Video unavailable'],
  [null, 'Its link is missing']
]) {
  test(`a clip is skipped with the reason "${reason}"`, async ({ panel, phone }) => {
    await phone.clip({ video: { ...lecture, youtubeVideoId } })
    await expect(rowsOf(panel)).toHaveCount(1)

    await button(panel, 'Play all').click()

    await expect(panel.getByRole('region', { name: 'Skipped' })).toContainText(reason)
  })
}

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

test('the reel says so when its tab is closed', async ({ context, panel, phone }) => {
  const youtube = await playAll({ context, panel, phone }, [firstPoint])
  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(100)

  await youtube.page.close()

  await expect(panel.getByRole('alert')).toContainText('its YouTube tab was closed')
})

test("the reel says so when the video is sought past the clip's end", async ({
  context,
  panel,
  phone
}) => {
  const youtube = await playAll({ context, panel, phone }, [firstPoint])
  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(100)

  await youtube.video.evaluate((video) => (video.currentTime = 400))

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
