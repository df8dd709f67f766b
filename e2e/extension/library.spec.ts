import { range } from 'es-toolkit'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, workshop } from './support/youtube.ts'

const SKY = '#38bdf8'

test('a title or note that holds HTML shows as text', async ({ panel, phone }) => {
  const html = '<img src=x onerror="document.title=1"><b>bold</b>'
  await phone.clip({ text: html, video: { ...lecture, title: html } })

  await expect(rowsOf(panel).getByText(html)).toHaveCount(2)
  await rowsOf(panel).click()
  await expect(panel.getByRole('heading', { name: html })).toBeVisible()
  await expect(panel.getByRole('textbox', { name: 'Note' })).toHaveText(html)
  await expect(panel.locator('img[src], b')).toHaveCount(0)
})

test('the keyboard alone finds a clip, opens it and comes back to it', async ({ panel, phone }) => {
  await phone.clip({ text: 'The café example' })
  await phone.clip({ video: workshop })
  await expect(rowsOf(panel)).toHaveCount(2)

  await panel.keyboard.type('/cafe')
  await expect(rowsOf(panel)).toHaveText([/The café example/])
  await panel.keyboard.press('ArrowDown')
  await panel.keyboard.press('Enter')
  await expect(button(panel, 'Back')).toBeFocused()
  await panel.keyboard.press('Escape')

  await expect(rowsOf(panel).getByRole('link')).toBeFocused()
})

test('the list sorts by newest or by video title', async ({ panel, phone }) => {
  await phone.clip()
  await phone.clip({ video: workshop })
  await expect(rowsOf(panel)).toContainText([workshop.title, lecture.title])

  await button(panel, 'Newest').click()

  await expect(rowsOf(panel)).toContainText([lecture.title, workshop.title])
})

test('a long list scrolls to its end and back, and never holds all of its rows', async ({
  panel,
  phone
}) => {
  const video = { ...lecture, youtubeVideoId: null }
  await phone.clip({ video, text: 'The oldest' })
  const filler = { video, startMs: 0, endMs: 1000, note: '', boardId: null, source: 'bubble' }
  await Promise.all(range(400).map(() => phone.library.clips.add(filler)))
  await phone.clips()
  await phone.clip({ video, text: 'The newest' })
  const scrollUntil = (text, pixels) =>
    expect(async () => {
      await panel.mouse.wheel(0, pixels)
      await expect(panel.getByText(text)).toBeInViewport({ timeout: 100 })
    }).toPass({ intervals: [0] })
  await panel.getByText('The newest').hover()

  await scrollUntil('The oldest', 3000)
  expect(await rowsOf(panel).count()).toBeLessThan(400)
  await scrollUntil('The newest', -3000)
})

test('Undo brings a deleted clip back', async ({ panel, phone }) => {
  await phone.clip({ text: 'Second thoughts' })
  await rowsOf(panel).click()
  await button(panel, 'Delete clip').click()
  await expect(panel.getByText('No clips yet')).toBeVisible()

  await button(panel, 'Undo').click()

  await expect(rowsOf(panel)).toContainText('Second thoughts')
})

test('selected clips move to a board, which then filters the list', async ({ panel, phone }) => {
  await phone.library.boards.add({ name: 'Thesis', color: SKY })
  await phone.clip()
  await phone.clip({ video: workshop })
  await button(panel, 'Select clips').click()
  await panel.getByRole('checkbox', { name: workshop.title }).check()
  await button(panel, 'Move').click()
  await panel.getByRole('combobox', { name: 'Board' }).selectOption('Thesis')
  await button(panel.getByRole('dialog'), 'Move').click()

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
  await button(panel, 'Manage Thesis').click()
  await button(panel, 'Delete board').click()
  await button(panel, 'Move to No board').click()

  await expect(panel.getByText('Create a board to group clips.')).toBeVisible()
  await expect.poll(phone.clips).toMatchObject([{ boardId: null }])
})

test('a board moves down while its menu stays open', async ({ panel, phone }) => {
  await phone.library.boards.add({ name: 'Thesis', color: SKY })
  await phone.clip({ boardId: await phone.library.boards.add({ name: 'Exam', color: SKY }) })
  await panel.getByRole('link', { name: 'Boards' }).click()
  await button(panel, 'Manage Thesis').click()
  await button(panel, 'Move down').click()

  await expect(panel.getByRole('listitem')).toContainText(['Exam', 'Thesis'])
  await expect(panel.locator(':modal')).toBeVisible()
})
