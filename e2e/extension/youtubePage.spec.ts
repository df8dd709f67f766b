import { expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch, workshop } from './support/youtube.ts'

async function captureAndSave(youtube) {
  await youtube.pressShortcut()
  await youtube.note.press('Enter')
}

test('after autoplay a moment stays with its video, and the next capture gets the new one', async ({
  context,
  panel
}) => {
  const youtube = await watch(context, lecture)
  await youtube.pressPin()
  await youtube.note.fill('On the lecture')

  await youtube.autoplayNext(workshop)
  await youtube.pressPin()
  await expect(youtube.card.getByRole('heading')).toHaveText(workshop.title)
  await youtube.note.fill('On the workshop')
  await youtube.note.press('Enter')

  await expect(rowsOf(panel).filter({ hasText: 'On the lecture' })).toContainText(lecture.title)
  await expect(rowsOf(panel).filter({ hasText: 'On the workshop' })).toContainText(workshop.title)
})

test("the last video's time is not kept under the next one's address", async ({
  context,
  panel: _
}) => {
  const youtube = await watch(context, lecture)
  await youtube.changeAddress(`/watch?v=${workshop.youtubeVideoId}`)
  await youtube.pressShortcut()

  await expect(youtube.page.getByRole('alert')).toHaveText('Play a video in YouTube first')
})

test('the miniplayer is captured, though the address names no video', async ({
  context,
  panel: _,
  phone
}) => {
  const youtube = await watch(context, lecture)
  await youtube.changeAddress('/feed/subscriptions')
  await captureAndSave(youtube)

  await expect.poll(phone.clips).toMatchObject([{ video: lecture }])
})

test('a Short gets its own title and channel', async ({ context, panel: _, phone }) => {
  const youtube = await watch(context, lecture)
  await youtube.openAsShort(workshop)
  await captureAndSave(youtube)

  await expect.poll(phone.clips).toMatchObject([{ video: { ...workshop, uploadedOn: null } }])
})

test('a live stream has no length', async ({ context, panel: _, phone }) => {
  const youtube = await watch(context, lecture)
  await youtube.describe({ duration: 'PT0S' })
  await captureAndSave(youtube)

  await expect.poll(phone.clips).toMatchObject([{ video: { durationMs: null } }])
})

test("the page's length for a video wins over an element that holds another", async ({
  context,
  panel: _,
  phone
}) => {
  const youtube = await watch(context, lecture)
  await youtube.describe({ duration: 'PT2710S' })
  await captureAndSave(youtube)

  await expect.poll(phone.clips).toMatchObject([{ video: { durationMs: 2_710_000 } }])
})

test('during an ad a capture is refused, with the reason', async ({ context, panel: _ }) => {
  const { page, pressPin } = await watch(context, lecture)
  await page.locator('#movie_player').evaluate((player) => player.classList.add('ad-showing'))
  await pressPin()

  await expect(page.getByRole('alert')).toContainText('An ad is playing')
  await expect(page.locator('iframe')).toHaveCount(0)
})

test('if YouTube changes its page, the shortcut still captures', async ({
  context,
  panel: _,
  phone
}) => {
  const youtube = await watch(context, lecture)
  await youtube.video.evaluate((video) => document.body.replaceChildren(video))
  await youtube.pauseAt(130)
  await captureAndSave(youtube)

  const { youtubeVideoId, title } = lecture
  await expect
    .poll(phone.clips)
    .toMatchObject([{ startMs: 127_000, video: { youtubeVideoId, title } }])
})
