import { noteFromText } from '@cuepin/core'
import { openLibraryTab, openPanel, stopServiceWorker } from './support/desktop.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture } from './support/youtube.ts'

const note = (page) => page.getByRole('textbox', { name: 'Note' })
const draftRow = (page, name) =>
  page.getByRole('region', { name: 'Continue editing' }).getByRole('button', { name })

for (const { form, field } of [
  { form: 'Paste words', field: 'Spoken words' },
  { form: null, field: 'Link missing' }
]) {
  test(`what was typed under ${field} is back after a restart`, async ({ panel, phone }) => {
    await phone.clip({ video: { ...lecture, youtubeVideoId: null, uploadedOn: null } })
    await rowsOf(panel).click()
    if (form) await button(panel, form).first().click()
    await panel.getByRole('textbox', { name: field }).fill('Half of it')

    await expect(draftRow(await openLibraryTab(panel.context()), lecture.title)).toBeVisible()
    await stopServiceWorker(panel)
    await panel.reload()

    await expect(panel.getByRole('textbox', { name: field })).toHaveValue('Half of it')
  })
}

test('video details typed in a panel that was closed can be finished in a tab', async ({
  context,
  panel,
  phone
}) => {
  await phone.clip()
  await rowsOf(panel).click()
  await button(panel, 'Edit video details').click()
  await panel.getByLabel('Channel').fill('Night School')
  const tab = await openLibraryTab(context)
  await panel.close()

  await draftRow(tab, 'Video details').click()

  await expect(tab.getByLabel('Channel')).toHaveValue('Night School')
})

test.describe('with half a note in the panel', () => {
  test.beforeEach(async ({ panel, phone }) => {
    await phone.clip()
    await rowsOf(panel).click()
    await note(panel).fill('Half a thought')
  })

  test('a note begun in the panel and finished in a tab is whole in both', async ({
    context,
    panel,
    phone
  }) => {
    const tab = await openLibraryTab(context)
    await draftRow(tab, 'Half a thought').click()
    await note(tab).press('End')
    await tab.keyboard.type(', made whole')
    await button(tab, 'Save').click()

    await expect(note(panel)).toHaveText('Half a thought, made whole')
    await expect(button(panel, 'Save')).toBeDisabled()
    await expect
      .poll(phone.clips)
      .toMatchObject([{ note: noteFromText('Half a thought, made whole') }])
  })

  test('a note whose clip the phone deleted is offered back after a restart', async ({
    context,
    panel,
    phone
  }) => {
    await phone.library.clips.remove(await phone.library.clips.ids({}))
    await phone.library.sync.flush()
    await expect(panel.getByRole('alert')).toContainText('This clip has been deleted')
    await stopServiceWorker(panel)
    await panel.close()

    const reopened = await openPanel(context)
    await draftRow(reopened, 'A deleted clip').click()

    await expect(reopened.getByRole('region', { name: 'Deleted clip' })).toContainText(
      'Half a thought'
    )
  })

  test('undoing its clip’s deletion brings the note back too', async ({ panel }) => {
    await button(panel, 'Delete clip').click()
    await button(panel, 'Undo').click()
    await rowsOf(panel).click()

    await expect(note(panel)).toHaveText('Half a thought')
  })

  test('signing out asks first about an unsaved note', async ({ context }) => {
    const tab = await openLibraryTab(context)
    await tab.getByRole('link', { name: 'Settings' }).click()
    await button(tab, 'Sign out').click()

    await expect(tab.getByRole('dialog')).toContainText('1 draft that you have not saved')
  })
})
