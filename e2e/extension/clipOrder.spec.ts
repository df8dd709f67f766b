import { button, expect, rowsOf, test } from './support/fixtures.ts'

test.beforeEach(async ({ panel, phone }) => {
  const boardId = await phone.library.boards.add({ name: 'Thesis', color: '#38bdf8' })
  for (const text of ['First', 'Second', 'Third']) await phone.clip({ text, boardId })
  await expect(rowsOf(panel)).toHaveCount(3)
  await panel.getByRole('link', { name: 'Boards' }).click()
  await panel.getByRole('link', { name: 'Thesis 3 clips · 1:30 to play' }).click()
  await button(panel, 'Reorder').click()
})

test('a dragged clip keeps its new place on the board', async ({ panel }) => {
  await panel.getByText('Third').dragTo(panel.getByText('First'))
  await button(panel, 'Back').click()

  await expect(rowsOf(panel)).toContainText(['Third', 'First', 'Second'])
})

test('Enter on Move down moves the same clip again', async ({ panel }) => {
  await button(panel, 'Move clip 1 down').press('Enter')
  await panel.keyboard.press('Enter')

  await expect(rowsOf(panel)).toContainText(['Second', 'Third', 'First'])
})

test('one click sorts the board by date', async ({ panel }) => {
  await button(panel, 'Newest').click()

  await expect(rowsOf(panel)).toContainText(['Third', 'Second', 'First'])
})
