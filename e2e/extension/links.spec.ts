import { openPanel, signIn } from './support/desktop.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch, workshop } from './support/youtube.ts'

const captured = { ...lecture, youtubeVideoId: null, uploadedOn: null }
const linksOf = (phone) => async () =>
  (await phone.clips()).map(({ video }) => video.youtubeVideoId)

async function attach(within, label, { youtubeVideoId }) {
  await within.getByRole('textbox', { name: label }).fill(`youtu.be/${youtubeVideoId}`)
  await button(within, 'Use this link').click()
}

test.describe('with the video already open,', () => {
  test("signing in links the phone's clips", async ({ context, server, phone }) => {
    await phone.clip({ video: captured })
    await watch(context, lecture)

    await signIn(await openPanel(context), server, phone.user.email)

    await expect.poll(phone.clips).toMatchObject([{ video: lecture }])
  })

  test("a sync that recovers from a 503 links the phone's clips", async ({
    context,
    panel,
    phone
  }) => {
    await context.route('**/sync/**', (route) => route.fulfill({ status: 503 }))
    await phone.clip({ video: captured })
    const refused = context.waitForEvent('response', (response) => response.status() === 503)
    await watch(context, lecture)
    await refused

    await context.unroute('**/sync/**')
    await panel.reload()

    await expect.poll(phone.clips).toMatchObject([{ video: lecture }])
  })
})

test('"Not this video" removes a link that Cuepin found', async ({ context, panel, phone }) => {
  await phone.clip({ video: captured })
  await rowsOf(panel).click()
  await watch(context, lecture)

  await button(panel, 'Not this video').click()

  await expect(panel.getByRole('textbox', { name: 'Link missing' })).toBeVisible()
})

test('a link to another title and channel is shown beside the clip', async ({ panel, phone }) => {
  await phone.clip({ video: captured })
  await rowsOf(panel).click()

  await attach(panel, 'Link missing', workshop)

  await expect(panel.getByRole('region', { name: 'You clipped' })).toContainText(lecture.title)
  await expect(panel.getByRole('region', { name: 'The link leads to' })).toContainText(
    workshop.title
  )
})

test.describe('a wrong link on two captures', () => {
  test.beforeEach(async ({ panel, phone }) => {
    await phone.clip({ video: captured })
    await phone.clip({ video: captured, startMs: 120_000 })
    await phone.library.clips.setLink((await phone.clips())[0].id, workshop)
    await phone.library.sync.run()
    await rowsOf(panel).first().click()
    await button(panel, 'Clip options').click()
    await button(panel, 'Change link').click()
    await attach(panel, 'New link', lecture)
    await expect(panel.getByText('Link changed for 2 clips, at 1:00 and 2:00')).toBeVisible()
  })

  test('is corrected for both', async ({ phone }) => {
    await expect.poll(linksOf(phone)).toEqual([lecture.youtubeVideoId, lecture.youtubeVideoId])
  })

  test('comes back with Undo', async ({ panel }) => {
    await button(panel, 'Undo').click()

    await expect(panel.getByRole('heading', { name: workshop.title })).toBeVisible()
  })
})

test('the title of a clip that has only a link is looked up', async ({ panel, phone }) => {
  const video = { ...lecture, title: '', channel: '' }

  await phone.clip({ video, source: 'share' })

  await expect(rowsOf(panel)).toContainText(lecture.title)
})
