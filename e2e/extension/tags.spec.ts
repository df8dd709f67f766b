import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, watch } from './support/youtube.ts'

test("a tag on a clip's row filters the list", async ({ panel, phone }) => {
  await phone.clip({ text: 'For the #exam' })
  await phone.clip({ text: 'Not for the exam' })
  await expect(rowsOf(panel)).toHaveCount(2)

  await rowsOf(panel).getByText('#exam', { exact: true }).click()

  await expect(rowsOf(panel)).toHaveText([/For the #exam/])
})

test('the editor offers a known tag', async ({ panel, phone }) => {
  await phone.clip({ text: '#exam' })
  await rowsOf(panel).getByText(lecture.title).click()
  const note = panel.getByRole('textbox', { name: 'Note' })
  await note.fill('Again #e')

  await button(panel.getByRole('group', { name: 'Known tags' }), '#exam').click()
  await panel.keyboard.type('too')

  await expect(note).toHaveText('Again #exam too')
})

test('on the card, Tab and Enter take a known tag', async ({ context, panel, phone }) => {
  await phone.clip({ text: '#exam' })
  await expect(rowsOf(panel)).toHaveCount(1)
  const youtube = await watch(context, lecture)
  await youtube.pressPin()
  await youtube.note.pressSequentially('For #e')
  await button(youtube.card, '#exam').waitFor()

  await youtube.page.keyboard.press('Tab')
  await youtube.page.keyboard.press('Enter')

  await expect(youtube.note).toHaveValue('For #exam ')
})
