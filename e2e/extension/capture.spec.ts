import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch } from './support/youtube.ts'

test('the pin in the player keeps the seconds around the moment', async ({ youtube, phone }) => {
  await youtube.pauseAt(130)
  await youtube.pressPin()
  await youtube.note.press('Enter')

  await expect.poll(phone.clips).toMatchObject([{ startMs: 127_000, endMs: 157_000 }])
})

test('a capture keeps all that the page knows of the video', async ({ youtube, phone }) => {
  await youtube.pauseAt(130)
  await youtube.pressPin()
  await youtube.note.press('Enter')

  await expect.poll(phone.clips).toMatchObject([{ video: lecture }])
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

test('a moment is captured and saved without leaving full screen', async ({ youtube, panel }) => {
  await youtube.page.keyboard.press('f')
  await youtube.page.locator(':fullscreen').waitFor()

  await youtube.pressShortcut()
  await expect(youtube.note).toBeFocused()
  await youtube.page.keyboard.type('proof')
  await button(youtube.card, 'Save').click()

  await expect(rowsOf(panel)).toContainText('proof')
  await expect(youtube.page.locator(':fullscreen')).toBeVisible()
})

test('typing the player’s shortcuts in the note does not drive the player', async ({ youtube }) => {
  await youtube.pressShortcut()
  await expect(youtube.note).toBeFocused()
  await youtube.page.keyboard.type('k f m')

  await expect(youtube.note).toHaveValue('k f m')
  await expect(youtube.video).toHaveJSProperty('paused', false)
  await expect(youtube.page.locator(':fullscreen')).toHaveCount(0)
  await expect(youtube.video).toHaveJSProperty('muted', true)
})

test('five captures in a row lose none of the five', async ({ youtube, panel }) => {
  for (const seconds of [10, 20, 30, 40, 50]) {
    await youtube.pauseAt(seconds)
    await youtube.pressPin()
  }
  await expect(youtube.start).toHaveText('0:47')
  await youtube.note.press('Enter')

  await expect(rowsOf(panel)).toHaveCount(5)
})

test('a capture before signing in says to sign in', async ({ context }) => {
  const { page, pressPin } = await watch(context, lecture)
  await pressPin()

  await expect(page.getByRole('alert')).toContainText('Sign in first')
})
