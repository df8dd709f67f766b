import { noteFromText } from '@cuepin/core'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch, workshop } from './support/youtube.ts'

test('the pin in the player keeps the moment, with all that the page knows of the video', async ({
  context,
  panel,
  phone
}) => {
  const youtube = await watch(context, lecture)
  await youtube.pauseAt(130)
  await youtube.pressPin()
  await expect(youtube.start).toHaveText('2:07')
  await button(youtube.card, 'End 5 seconds later').click()
  await youtube.note.fill('The fridge example')
  await button(youtube.card, 'Save').click()

  await expect(youtube.page.getByRole('alert')).toHaveText('Saved 2:07–2:42')
  await expect(rowsOf(panel)).toContainText('The fridge example')
  await expect
    .poll(phone.clips)
    .toMatchObject([
      { startMs: 127_000, endMs: 162_000, note: noteFromText('The fridge example'), video: lecture }
    ])
})

test('a capture uses the pre-roll and length that the phone set', async ({
  context,
  panel,
  phone
}) => {
  await phone.library.settings.edit({ preRollSec: 10, defaultLengthSec: 60 })
  await phone.clip()
  await expect(rowsOf(panel)).toHaveCount(1)

  const youtube = await watch(context, lecture)
  await youtube.pauseAt(130)
  await youtube.pressShortcut()

  await expect(youtube.start).toHaveText('2:00')
  await expect(youtube.end).toHaveText('3:00')
})

test('the shortcut captures in full screen, and the note does not drive the player', async ({
  context,
  panel
}) => {
  const youtube = await watch(context, lecture)
  await youtube.page.keyboard.press('f')
  await youtube.page.locator(':fullscreen').waitFor()

  await youtube.pressShortcut()
  await expect(youtube.note).toBeFocused()
  await youtube.page.keyboard.type('k f m')
  await button(youtube.card, 'Save').click()

  await expect(rowsOf(panel)).toContainText('k f m')
  await expect(youtube.page.locator(':fullscreen')).toBeVisible()
  await expect(youtube.video).toHaveJSProperty('paused', false)
  await expect(youtube.video).toHaveJSProperty('muted', true)
})

test('a card that is open when full screen begins stays usable', async ({ context, panel }) => {
  const youtube = await watch(context, lecture)
  await youtube.pressPin()
  await youtube.note.fill('Before')
  await youtube.video.click()
  await youtube.page.keyboard.press('f')
  await youtube.page.locator(':fullscreen').waitFor()

  await button(youtube.card, 'Save').click()

  await expect(rowsOf(panel)).toContainText('Before')
})

test('five captures in a row lose none of the five', async ({ context, panel }) => {
  const youtube = await watch(context, lecture)
  for (const seconds of [10, 20, 30, 40, 50]) {
    await youtube.pauseAt(seconds)
    await youtube.pressPin()
  }
  await expect(youtube.start).toHaveText('0:47')
  await youtube.note.press('Enter')

  await expect(rowsOf(panel)).toHaveCount(5)
})

test('after autoplay a draft stays with its video, and the next capture gets the new one', async ({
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

test('"End here" ends the clip where the video has got to', async ({ context, panel: _ }) => {
  const youtube = await watch(context, lecture)
  await youtube.pauseAt(130)
  await youtube.pressPin()
  await youtube.pauseAt(200)
  await button(youtube.card, 'End here').click()

  await expect(youtube.end).toHaveText('3:20')
})

test('during an ad a capture is refused, with the reason', async ({ context, panel: _ }) => {
  const { page, pressPin } = await watch(context, lecture)
  await page.locator('#movie_player').evaluate((player) => player.classList.add('ad-showing'))
  await pressPin()

  await expect(page.getByRole('alert')).toContainText('An ad is playing')
  await expect(page.locator('iframe')).toHaveCount(0)
})

test('a capture before signing in says to sign in', async ({ context }) => {
  const { page, pressPin } = await watch(context, lecture)
  await pressPin()

  await expect(page.getByRole('alert')).toContainText('Sign in first')
})

test('if YouTube changes its page, the shortcut still captures', async ({
  context,
  panel: _,
  phone
}) => {
  const youtube = await watch(context, lecture)
  await youtube.video.evaluate((video) => document.body.replaceChildren(video))
  await youtube.pauseAt(130)
  await youtube.pressShortcut()
  await youtube.note.press('Enter')

  const { youtubeVideoId, title } = lecture
  await expect
    .poll(phone.clips)
    .toMatchObject([{ startMs: 127_000, video: { youtubeVideoId, title } }])
})
