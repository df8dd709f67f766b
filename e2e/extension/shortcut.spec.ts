import { noteText } from '@cuepin/core'
import { stopServiceWorker } from './support/desktop.ts'
import { expect, rowsOf, test } from './support/fixtures.ts'

const notesOn = (phone) => async () => (await phone.clips()).map(({ note }) => noteText(note))

test('words typed at once after Alt+C on an open card go to the new note', async ({
  youtube,
  phone
}) => {
  await youtube.pressShortcut()
  await expect(youtube.note).toBeFocused()
  await youtube.page.keyboard.type('first')

  await youtube.pressShortcut()
  await youtube.page.keyboard.type('second\n')

  await expect.poll(notesOn(phone)).toEqual(['second', 'first'])
})

test('every key after Alt+C reaches the note while the background sleeps', async ({
  youtube,
  panel
}) => {
  await panel.close()
  await stopServiceWorker(youtube.page)

  await youtube.pressShortcut()
  await youtube.page.keyboard.type('k means')

  await expect(youtube.note).toHaveValue('k means')
  await expect(youtube.video).toHaveJSProperty('paused', false)
})

test('holding Alt+C makes one clip', async ({ youtube, panel }) => {
  const { page, note } = youtube
  await page.keyboard.down('Alt')
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('c')
  await expect(note).toBeFocused()
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('c')
  await page.keyboard.up('c')
  await page.keyboard.up('Alt')

  await page.keyboard.type('Only one\n')

  await expect(rowsOf(panel)).toHaveText([/Only one/])
})

test('pressing Alt+C twice by a slip makes one clip', async ({ youtube, panel }) => {
  await youtube.pauseAt(130)
  await youtube.pressShortcut()
  await youtube.pressShortcut()

  await youtube.page.keyboard.type('Only one\n')

  await expect(rowsOf(panel)).toHaveText([/Only one/])
})

test('Alt+C in the side panel clips the video beside it', async ({ youtube, panel }) => {
  await panel.keyboard.press('Alt+c')

  await expect(youtube.note).toBeVisible()
})
