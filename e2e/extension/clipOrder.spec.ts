import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture } from './support/youtube.ts'

test.beforeEach(async ({ panel, phone }) => {
  const boardId = await phone.library.boards.add({ name: 'Thesis', color: '#38bdf8' })
  for (const title of ['Tides', 'Entropy', 'Optics']) {
    await phone.clip({ video: { ...lecture, youtubeVideoId: null, title }, boardId })
  }
  await expect(rowsOf(panel)).toHaveCount(3)
  await panel.getByRole('link', { name: 'Boards' }).click()
  await panel.getByRole('link', { name: 'Thesis 3 clips · 1:30 to play' }).click()
  await button(panel, 'Reorder').click()
})

test('a dragged clip keeps its new place on the board', async ({ panel }) => {
  await panel.getByText('Optics').dragTo(panel.getByText('Tides'))
  await button(panel, 'Back').click()

  await expect(rowsOf(panel)).toContainText(['Optics', 'Tides', 'Entropy'])
})

test('Enter on Move down moves the same clip again', async ({ panel }) => {
  await button(panel, 'Move clip 1 down').press('Enter')
  await panel.keyboard.press('Enter')

  await expect(rowsOf(panel)).toContainText(['Entropy', 'Optics', 'Tides'])
})

test('one click sorts the board by title', async ({ panel }) => {
  await button(panel, 'Title').click()

  await expect(rowsOf(panel)).toContainText(['Entropy', 'Optics', 'Tides'])
})

test('the screen names its board', async ({ panel }) => {
  await expect(panel.getByRole('region', { name: 'Reorder clips' })).toContainText('Thesis')
})
