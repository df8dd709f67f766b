import { noteFromText } from '@cuepin/core'
import { EXTENSION } from './support/desktop.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch, workshop } from './support/youtube.ts'

test('the card saves the range and the note that it shows', async ({ youtube, phone }) => {
  await youtube.pauseAt(130)
  await youtube.pressPin()
  await expect(youtube.start).toHaveText('2:07')
  await button(youtube.card, 'End 5 seconds later').click()
  await youtube.note.fill('The fridge example')
  await button(youtube.card, 'Save').click()

  await expect
    .poll(phone.clips)
    .toMatchObject([{ startMs: 127_000, endMs: 162_000, note: noteFromText('The fridge example') }])
})

test('the page says which range was saved', async ({ youtube }) => {
  await youtube.pauseAt(130)
  await youtube.pressPin()
  await button(youtube.card, 'End 5 seconds later').click()
  await button(youtube.card, 'Save').click()

  await expect(youtube.page.getByRole('alert')).toHaveText('Saved 2:07–2:42')
})

/** Holds back the card's script until the text has been typed on the page. */
async function typeBeforeTheCard(youtube, text) {
  const context = youtube.page.context()
  const typed = Promise.withResolvers()
  await context.route(`${EXTENSION}/chunks/card-*`, (route) =>
    typed.promise.then(() => route.continue())
  )
  await youtube.pressPin()
  await youtube.page.keyboard.type(text)
  await expect(youtube.note).toHaveCount(0)
  typed.resolve()
}

test('words typed before the card appears begin its note', async ({ youtube }) => {
  await typeBeforeTheCard(youtube, 'Half a')
  await expect(youtube.note).toHaveValue('Half a')
  await expect(youtube.note).toBeFocused()

  await youtube.page.keyboard.type(' thought')

  await expect(youtube.note).toHaveValue('Half a thought')
})

test('keys typed before the card appears do not drive the player', async ({ youtube }) => {
  await typeBeforeTheCard(youtube, 'k m')

  await expect(youtube.video).toHaveJSProperty('paused', false)
  await expect(youtube.video).toHaveJSProperty('muted', true)
})

test('Enter before the card appears saves the clip', async ({ youtube, panel }) => {
  await typeBeforeTheCard(youtube, 'Quick one\n')

  await expect(rowsOf(panel)).toContainText('Quick one')
})

test('Escape discards a moment with no note', async ({ youtube, panel }) => {
  await youtube.pressPin()
  await youtube.note.press('Escape')

  await expect(youtube.page.locator('iframe')).toHaveCount(0)
  await expect(panel.getByText('No clips yet')).toBeVisible()
})

test('Escape leaves a moment that has a note', async ({ youtube, panel }) => {
  await youtube.pressPin()
  await youtube.note.fill('Still wanted')
  await youtube.note.press('Escape')
  await youtube.note.press('Enter')

  await expect(rowsOf(panel)).toContainText('Still wanted')
})

test('Enter after a click on a stepper saves', async ({ youtube }) => {
  await youtube.pauseAt(130)
  await youtube.pressPin()
  await expect(youtube.note).toBeFocused()
  await button(youtube.card, 'Start 5 seconds earlier').click()

  await youtube.page.keyboard.press('Enter')

  await expect(youtube.page.getByRole('alert')).toHaveText('Saved 2:02–2:37')
})

test('"End here" ends the clip where the video has got to', async ({ youtube }) => {
  await youtube.pauseAt(130)
  await youtube.pressPin()
  await youtube.pauseAt(200)
  await button(youtube.card, 'End here').click()

  await expect(youtube.end).toHaveText('3:20')
})

test('a card that is open when full screen begins stays usable', async ({ youtube, panel }) => {
  await youtube.pressPin()
  await youtube.note.fill('Before')
  await youtube.video.click()
  await youtube.page.keyboard.press('f')
  await youtube.page.locator(':fullscreen').waitFor()

  await button(youtube.card, 'Save').click()

  await expect(rowsOf(panel)).toContainText('Before')
})

test('a moment whose tab was closed comes back on the next watch page', async ({
  context,
  youtube: first
}) => {
  await first.pressPin()
  await first.note.fill('Do not lose this')
  await first.page.close()

  const second = await watch(context, lecture)

  await expect(second.note).toHaveValue('Do not lose this')
})

test('a note typed in one window shows on the card in another', async ({
  context,
  youtube: first
}) => {
  await first.pressPin()
  await first.note.fill('Begun here')
  await first.video.click()

  const second = await watch(context, workshop)
  await second.note.fill('Begun here, ended there')

  await expect(first.note).toHaveValue('Begun here, ended there')
})
