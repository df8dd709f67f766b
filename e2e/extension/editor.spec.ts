import { noteFromText } from '@cuepin/core'
import { pasteHtml, TABLE } from '../support/paste.ts'
import { NOTE_WITH_EVERYTHING } from '../webviews/noteWithEverything.ts'
import { button, clickTwiceAtOnce, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture } from './support/youtube.ts'

const field = (page, name) => page.getByRole('textbox', { name })
const unlinked = { ...lecture, youtubeVideoId: null, uploadedOn: null }

test("editing a phone's note keeps every kind of formatting in it", async ({ panel, phone }) => {
  await phone.clip({ note: NOTE_WITH_EVERYTHING })
  await rowsOf(panel).click()
  await field(panel, 'Note').press('ControlOrMeta+Home')
  await panel.keyboard.type('§')
  await panel.keyboard.press('ControlOrMeta+s')

  const edited = NOTE_WITH_EVERYTHING.replace('"text":"', '"text":"§')
  await expect.poll(phone.clips).toMatchObject([{ note: edited }])
})

test('an earlier version of a note can be restored', async ({ panel, phone }) => {
  await phone.clip({ text: 'First wording' })
  await rowsOf(panel).click()
  await field(panel, 'Note').fill('Second wording')
  await button(panel, 'Save').click()

  await button(panel, 'Earlier versions').click()
  await button(panel, 'Restore').click()

  await expect(field(panel, 'Note')).toHaveText('First wording')
})

test('restoring a version over an unsaved note asks first', async ({ panel, phone }) => {
  await phone.clip({ text: 'First wording' })
  await rowsOf(panel).click()
  await field(panel, 'Note').fill('Second wording')
  await button(panel, 'Save').click()
  await field(panel, 'Note').fill('Not saved yet')

  await button(panel, 'Earlier versions').click()
  await button(panel, 'Restore').click()

  await expect(panel.getByRole('dialog', { name: 'Replace your unsaved note?' })).toBeVisible()
})

test('leaving with unsaved words asks first', async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
  await field(panel, 'Note').fill('Nearly lost')
  await button(panel, 'Back').click()

  await button(panel.getByRole('dialog', { name: 'Save your changes?' }), 'Save').click()

  await expect(rowsOf(panel)).toContainText('Nearly lost')
  await expect.poll(phone.clips).toMatchObject([{ note: noteFromText('Nearly lost') }])
})

test('leaving with times that make no clip says why they cannot be saved', async ({
  panel,
  phone
}) => {
  await phone.clip()
  await rowsOf(panel).click()
  await field(panel, 'Start').fill('soon')
  await button(panel, 'Back').click()

  await expect(panel.getByRole('dialog')).toContainText('cannot be saved until the error is fixed')
})

test('leaving with a link that is typed and not attached asks first', async ({ panel, phone }) => {
  await phone.clip({ video: unlinked })
  await rowsOf(panel).click()
  await field(panel, 'Link missing').fill('youtu.be/Sample00001')
  await button(panel, 'Back').click()

  await expect(panel.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible()
})

for (const name of ['Note', 'Start']) {
  test(`Escape closes the clip from inside its ${name} field`, async ({ panel, phone }) => {
    await phone.clip()
    await rowsOf(panel).click()
    await field(panel, name).press('Escape')

    await expect(rowsOf(panel).getByRole('link')).toBeFocused()
  })
}

test('a pasted table keeps its cells apart', async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
  await pasteHtml(field(panel, 'Note'), TABLE)

  await expect(field(panel, 'Note').getByRole('paragraph')).toHaveText(['a1 | b1', '12 | 34'])
})

test('a link in a note opens in a new tab', async ({ context, panel, phone }) => {
  const address = 'https://www.youtube.com/watch?v=Sample00002'
  await phone.clip()
  await rowsOf(panel).click()
  await pasteHtml(field(panel, 'Note'), `<a href="${address}">The sequel</a>`)

  await field(panel, 'Note').getByText('The sequel').click()

  await expect.poll(() => context.pages().map((page) => page.url())).toContain(address)
})

test('an end before the start blocks Save, with the reason', async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
  await field(panel, 'End').fill('0:50')

  await expect(field(panel, 'End')).toHaveAccessibleDescription('The end must be after the start')
  await expect(button(panel, 'Save')).toBeDisabled()
})

test('a time field that is left shows how it was read', async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
  await field(panel, 'End').fill('130')

  await panel.keyboard.press('Tab')

  await expect(field(panel, 'End')).toHaveValue('2:10')
})

test('Copy citation puts the title, channel, range and timed link on the clipboard', async ({
  panel,
  phone
}) => {
  await phone.clip()
  await rowsOf(panel).click()
  await button(panel, 'Copy citation').click()
  await expect(panel.getByText('Citation copied')).toBeVisible()

  await field(panel, 'Note').press('ControlOrMeta+v')

  await expect(field(panel, 'Note')).toHaveText(
    `${lecture.title} – ${lecture.channel} – 1:00–1:30 – https://youtu.be/Sample00001?t=60`
  )
})

test('a pasted link brings the spoken words', async ({ panel, phone }) => {
  await phone.library.transcripts.paste(lecture.youtubeVideoId, '1:00 Heat flows.')
  await phone.clip({ video: unlinked })
  await rowsOf(panel).click()
  await field(panel, 'Link missing').fill('youtu.be/Sample00001?si=abc')
  await button(panel, 'Use this link').click()

  await expect(panel.getByText('From your transcript of 1:00–1:30')).toBeVisible()
})

test('a summary asked for here reaches the phone too', async ({ panel, phone }) => {
  await phone.library.transcripts.paste(lecture.youtubeVideoId, '1:00 Heat flows.')
  await phone.clip()
  await rowsOf(panel).click()
  await button(panel, 'Summarize').click()

  await expect(button(panel, 'Regenerate')).toBeVisible()
  const [{ summary }] = await phone.clips()
  await expect(panel.getByRole('region', { name: 'Summary' })).toContainText(summary.text)
})

test('two clicks on Summarize send one request', async ({ context, panel, phone }) => {
  await phone.library.transcripts.paste(lecture.youtubeVideoId, '1:00 Heat flows.')
  await phone.clip()
  await rowsOf(panel).click()
  await expect(button(panel, 'Summarize')).toBeEnabled()
  const requests = []
  context.on('request', (request) => {
    if (request.method() === 'POST' && request.url().includes('summar')) requests.push(request)
  })

  await clickTwiceAtOnce(button(panel, 'Summarize'))

  await button(panel, 'Regenerate').waitFor()
  expect(requests).toHaveLength(1)
})

test('an upload date is read as it is typed', async ({ panel, phone }) => {
  await phone.clip({ video: unlinked })
  await rowsOf(panel).click()
  await button(panel, 'Edit video details').click()
  await field(panel, 'Upload date').fill('Mar 5, 2024')
  await panel.keyboard.press('Enter')

  await expect.poll(phone.clips).toMatchObject([{ video: { uploadedOn: '2024-03-05' } }])
})
