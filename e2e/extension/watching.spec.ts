import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch, workshop } from './support/youtube.ts'

test('clips at 1:00 and 5:00 of ten minutes are marked at 10% and 50%', async ({
  context,
  panel,
  phone
}) => {
  await phone.clip({ startMs: 300_000 })
  await phone.clip({ startMs: 60_000 })
  await expect(rowsOf(panel)).toHaveCount(2)
  const { page } = await watch(context, lecture)

  const marks = page.locator('.ytp-progress-bar .cuepin-mark')
  await expect(marks).toHaveCount(2)
  const percents = await marks.evaluateAll((all) =>
    all.map((mark) => Math.round((100 * mark.offsetLeft) / mark.offsetParent.offsetWidth))
  )
  expect(percents.sort()).toEqual([10, 50])
})

test('the marks follow the page to the next video', async ({ youtube, phone }) => {
  await phone.clip()
  await phone.clip({ video: workshop })
  await phone.clip({ startMs: 200_000, video: workshop })
  const marks = youtube.page.locator('.cuepin-mark')
  await expect(marks).toHaveCount(1)

  await youtube.autoplayNext(workshop)

  await expect(marks).toHaveCount(2)
})

test('the panel follows the page to the next video', async ({ youtube, panel, phone }) => {
  await phone.clip({ text: 'From the lecture' })
  await phone.clip({ text: 'From the workshop', video: workshop })
  await phone.clip({ startMs: 200_000, video: workshop })
  await panel.getByRole('link', { name: 'In this video' }).click()
  const listed = panel.getByRole('list', { name: 'In this video' }).getByRole('listitem')
  await expect(listed).toHaveText([/From the lecture/])

  await youtube.autoplayNext(workshop)

  await expect(listed).toHaveText([/From the workshop/, /3:20–3:50/])
})

test("opening a video gives its link and upload date to the phone's clips of it", async ({
  context,
  panel,
  phone
}) => {
  await phone.clip({ video: { ...lecture, youtubeVideoId: null, uploadedOn: null } })
  await expect(rowsOf(panel)).toContainText('Link missing')

  await watch(context, lecture)

  await expect.poll(phone.clips).toMatchObject([{ video: lecture }])
})

test('Play clip opens the video at the start and pauses at the end', async ({
  context,
  panel,
  phone
}) => {
  await phone.clip({ startMs: 300_000, endMs: 302_000 })
  const youtube = await watch(context, workshop)
  await rowsOf(panel).click()
  await button(panel, 'Play clip').click()
  await button(panel, 'Play in this tab').click()

  await expect(youtube.page).toHaveURL(/v=Sample00001&t=300/)
  await expect.poll(youtube.seconds).toBeGreaterThanOrEqual(302)
  await expect(youtube.video).toHaveJSProperty('paused', true)
})

test('"Set start here" takes the time from the video beside the panel', async ({
  context,
  panel,
  phone
}) => {
  await phone.clip()
  const youtube = await watch(context, lecture)
  await youtube.pauseAt(72.5)
  await rowsOf(panel).click()
  await button(panel, 'Set start here').click()

  await expect(panel.getByRole('textbox', { name: 'Start' })).toHaveValue('1:12.5')
})

test('"Set start here" can begin a passage after the old end', async ({
  context,
  panel,
  phone
}) => {
  await phone.clip({ startMs: 60_000, endMs: 90_000 })
  const youtube = await watch(context, lecture)
  await youtube.pauseAt(200)
  await rowsOf(panel).click()
  await button(panel, 'Set start here').click()

  await expect(panel.getByRole('textbox', { name: 'Start' })).toHaveValue('3:20')
})
