import { expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, workshop } from './support/youtube.ts'

async function captureAndSave(youtube) {
  await youtube.pressShortcut()
  await youtube.note.press('Enter')
}

test('moments from before and after autoplay each keep their own video', async ({
  youtube,
  panel
}) => {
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

test("the last video's time is not kept under the next one's address", async ({ youtube }) => {
  await youtube.changeAddress(`/watch?v=${workshop.youtubeVideoId}`)
  await youtube.pressShortcut()

  await expect(youtube.page.getByRole('alert')).toHaveText('Play a video in YouTube first')
})

test('the miniplayer is captured, though the address names no video', async ({
  youtube,
  phone
}) => {
  await youtube.changeAddress('/feed/subscriptions')
  await captureAndSave(youtube)

  await expect.poll(phone.clips).toMatchObject([{ video: lecture }])
})

test('a Short gets its own title and channel', async ({ youtube, phone }) => {
  await youtube.openAsShort(workshop)
  await captureAndSave(youtube)

  await expect.poll(phone.clips).toMatchObject([{ video: { ...workshop, uploadedOn: null } }])
})

test('a live stream has no length', async ({ youtube, phone }) => {
  await youtube.describe({ duration: 'PT0S' })
  await captureAndSave(youtube)

  await expect.poll(phone.clips).toMatchObject([{ video: { durationMs: null } }])
})

test("the page's length for a video wins over an element that holds another", async ({
  youtube,
  phone
}) => {
  await youtube.describe({ duration: 'PT2710S' })
  await captureAndSave(youtube)

  await expect.poll(phone.clips).toMatchObject([{ video: { durationMs: 2_710_000 } }])
})

test('during an ad a capture is refused, with the reason', async ({ youtube }) => {
  const { page, pressPin } = youtube
  await page.locator('#movie_player').evaluate((player) => player.classList.add('ad-showing'))
  await pressPin()

  await expect(page.getByRole('alert')).toContainText('An ad is playing')
  await expect(page.locator('iframe')).toHaveCount(0)
})

test('if YouTube changes its page, the shortcut still captures', async ({ youtube, phone }) => {
  await youtube.video.evaluate((video) => document.body.replaceChildren(video))
  await youtube.pauseAt(130)
  await captureAndSave(youtube)

  const { youtubeVideoId, title } = lecture
  await expect
    .poll(phone.clips)
    .toMatchObject([{ startMs: 127_000, video: { youtubeVideoId, title } }])
})
