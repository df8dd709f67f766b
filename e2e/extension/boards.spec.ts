import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { workshop } from './support/youtube.ts'

const SKY = '#38bdf8'

test("a board made in the editor becomes the clip's", async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
  await button(panel, 'New board').click()
  await panel.keyboard.type('Thesis\n')
  await button(panel, 'Save').click()

  await expect.poll(phone.clips).toMatchObject([{ board: { name: 'Thesis' } }])
})

test('only the selected clips move to a board', async ({ panel, phone }) => {
  await phone.library.boards.add({ name: 'Thesis', color: SKY })
  await phone.clip()
  await phone.clip({ video: workshop })
  await button(panel, 'Select clips').click()
  await panel.getByRole('checkbox', { name: workshop.title }).check()
  await button(panel, 'Move').click()
  await panel.getByRole('combobox', { name: 'Board' }).selectOption('Thesis')
  await button(panel.getByRole('dialog'), 'Move').click()

  await expect(rowsOf(panel).filter({ hasText: 'Thesis' })).toHaveText([/bigger sample/])
})

test("a board's chip filters the list", async ({ panel, phone }) => {
  const boardId = await phone.library.boards.add({ name: 'Thesis', color: SKY })
  await phone.clip()
  await phone.clip({ video: workshop, boardId })
  await expect(rowsOf(panel)).toHaveCount(2)

  await button(panel, 'Thesis').click()

  await expect(rowsOf(panel)).toHaveText([/bigger sample/])
})

test('a board whose name is taken is refused, with the reason', async ({ panel }) => {
  await panel.getByRole('link', { name: 'Boards' }).click()
  for (const name of ['Thesis', ' thesis']) {
    await button(panel, 'New board').click()
    await panel.getByLabel('Name').fill(name)
    await panel.keyboard.press('Enter')
  }

  await expect(panel.getByRole('alert')).toContainText('You already have a board named')
})

test('deleting a board can keep its clips', async ({ panel, phone }) => {
  await phone.clip({ boardId: await phone.library.boards.add({ name: 'Thesis', color: SKY }) })
  await panel.getByRole('link', { name: 'Boards' }).click()
  await button(panel, 'Options for Thesis').click()
  await button(panel, 'Delete board').click()
  await button(panel, 'Move to No board').click()

  await expect(panel.getByText('Create a board to group clips.')).toBeVisible()
  await expect.poll(phone.clips).toMatchObject([{ board: null }])
})

test('deleting a board with its clips says how many went', async ({ panel, phone }) => {
  await phone.clip({ boardId: await phone.library.boards.add({ name: 'Thesis', color: SKY }) })
  await panel.getByRole('link', { name: 'Boards' }).click()
  await button(panel, 'Options for Thesis').click()
  await button(panel, 'Delete board').click()
  await button(panel, 'Delete 1 clip too').click()

  await expect(panel.getByText('Board and 1 clip deleted')).toBeVisible()
})

test('a board moves down while its menu stays open', async ({ panel, phone }) => {
  await phone.library.boards.add({ name: 'Thesis', color: SKY })
  await phone.clip({ boardId: await phone.library.boards.add({ name: 'Exam', color: SKY }) })
  await panel.getByRole('link', { name: 'Boards' }).click()
  await button(panel, 'Options for Thesis').click()
  await button(panel, 'Move down').click()

  await expect(panel.getByRole('listitem')).toContainText(['Exam', 'Thesis'])
  await expect(panel.locator(':modal')).toBeVisible()
})
