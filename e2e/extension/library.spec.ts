import { range } from 'es-toolkit'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, workshop } from './support/youtube.ts'

test('a title or note that holds HTML shows as text', async ({ panel, phone }) => {
  const html = '<img src=x onerror="document.title=1"><b>bold</b>'
  await phone.clip({ text: html, video: { ...lecture, title: html } })

  await expect(rowsOf(panel).getByText(html)).toHaveCount(2)
  await rowsOf(panel).click()
  await expect(panel.getByRole('heading', { name: html })).toBeVisible()
  await expect(panel.getByRole('textbox', { name: 'Note' })).toHaveText(html)
  await expect(panel.locator('img[src], b')).toHaveCount(0)
})

test('an Arabic title that is cut short leaves room for its ellipsis', async ({ panel, phone }) => {
  const title = 'مقدمة في الجبر الخطي '.repeat(5).trim()
  await phone.clip({ video: { ...lecture, title } })

  await expect(rowsOf(panel).getByText(title)).toHaveCSS('text-align', 'start')
})

test('a match in an Arabic note keeps its own direction after the label', async ({
  panel,
  phone
}) => {
  await phone.clip({ text: 'الانتروبيا Boltzmann' })
  await panel.getByRole('searchbox').fill('الانتروبيا Boltzmann')

  const arabicWord = await panel.getByRole('mark').first().boundingBox()
  const latinWord = await panel.getByRole('mark').last().boundingBox()
  expect(arabicWord.x).toBeGreaterThan(latinWord.x)
})

test('an Arabic note that is cut short starts at the right, away from its ellipsis', async ({
  panel,
  phone
}) => {
  await phone.clip({ text: 'الانتروبيا تزداد دائما في النظام المعزول '.repeat(3) })

  const gapAtTheRight = await rowsOf(panel)
    .getByText('الانتروبيا')
    .evaluate((element) => {
      const words = document.createRange()
      words.selectNodeContents(element)
      const line = element.closest('.users-text')
      return line.getBoundingClientRect().right - words.getBoundingClientRect().right
    })
  expect(gapAtTheRight).toBeCloseTo(0)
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

test('a search that finds nothing on a board can be widened to all clips', async ({
  panel,
  phone
}) => {
  const boardId = await phone.library.boards.add({ name: 'Exam', color: '#38bdf8' })
  await phone.clip({ boardId })
  await phone.clip({ text: 'Boltzmann' })
  await button(panel, 'Exam').click()
  await panel.getByRole('searchbox').fill('Boltzmann')
  await expect(panel.getByText('Only the clips on “Exam” were searched.')).toBeVisible()

  await button(panel, 'Search all clips').click()

  await expect(rowsOf(panel)).toHaveText([/Boltzmann/])
})

test('the list sorts by newest or by video title', async ({ panel, phone }) => {
  await phone.clip()
  await phone.clip({ video: workshop })
  await expect(rowsOf(panel)).toContainText([workshop.title, lecture.title])

  await button(panel, 'Newest').click()

  await expect(rowsOf(panel)).toContainText([lecture.title, workshop.title])
})

test('Undo brings a deleted clip back', async ({ panel, phone }) => {
  await phone.clip({ text: 'Second thoughts' })
  await rowsOf(panel).click()
  await button(panel, 'Delete clip').click()
  await expect(panel.getByText('No clips yet')).toBeVisible()

  await button(panel, 'Undo').click()

  await expect(rowsOf(panel)).toContainText('Second thoughts')
})

async function fillLongList(panel, phone) {
  const video = { ...lecture, youtubeVideoId: null }
  await phone.clip({ video, text: 'The oldest' })
  const filler = { video, startMs: 0, endMs: 1000, note: '', boardId: null, source: 'bubble' }
  await Promise.all(range(400).map(() => phone.library.clips.add(filler)))
  await phone.clips()
  await phone.clip({ video, text: 'The newest' })
  await panel.getByText('The newest').hover()
}

function scrollUntil(panel, text, pixels) {
  return expect(async () => {
    await panel.mouse.wheel(0, pixels)
    await expect(panel.getByText(text)).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [0] })
}

test('a long list scrolls to its end without holding all of its rows', async ({ panel, phone }) => {
  await fillLongList(panel, phone)

  await scrollUntil(panel, 'The oldest', 3000)

  expect(await rowsOf(panel).count()).toBeLessThan(400)
})

test('after a scroll to the end and back, a new clip appears at the top', async ({
  panel,
  phone
}) => {
  await fillLongList(panel, phone)
  await scrollUntil(panel, 'The oldest', 3000)
  await scrollUntil(panel, 'The newest', -3000)

  await phone.clip({ text: 'Newer still' })

  await expect(rowsOf(panel).first()).toContainText('Newer still')
  await expect(panel.getByText('Newer still')).toBeInViewport()
})
