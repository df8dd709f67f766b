import { readFileSync } from 'node:fs'
import { downloadWith } from './support/files.ts'
import { button, expect, rowsOf, test } from './support/fixtures.ts'
import { lecture, workshop } from './support/youtube.ts'

async function selectEverything(panel) {
  await button(panel, 'Select clips').click()
  await button(panel, 'Select all').click()
}

test('a selection downloads as a CSV file with its note kept as text', async ({ panel, phone }) => {
  const text = '=1, "two"\nالمد 🌊'
  await phone.clip({ text, startMs: 125_880 })
  await phone.clip({ video: workshop })
  await button(panel, 'Select clips').click()
  await panel.getByRole('checkbox', { name: lecture.title }).check()
  await button(panel, 'Export').click()

  const { name, path } = await downloadWith(panel.getByRole('button', { name: /^CSV/ }))

  expect(name).toBe('Cuepin Selected clips.csv')
  expect(readFileSync(path, 'utf8').split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffTitle,/),
    expect.stringContaining(`,125880,155880,30000,,"'=1, ""two""\nالمد 🌊",`)
  ])
})

test("a board's references download as BibTeX, with each video once", async ({ panel, phone }) => {
  const boardId = await phone.library.boards.add({ name: 'Thesis', color: '#38bdf8' })
  for (const video of [lecture, workshop, lecture]) await phone.clip({ video, boardId })
  await expect(rowsOf(panel)).toHaveCount(3)
  await panel.getByRole('link', { name: 'Boards' }).click()
  await button(panel, 'Options for Thesis').click()
  await button(panel, 'Reference list').click()
  await panel.getByText('BibTeX').click()

  const { name, path } = await downloadWith(button(panel, 'Download'))

  expect(name).toBe('Cuepin Thesis.bib')
  expect(readFileSync(path, 'utf8').match(/^@misc/gm)).toHaveLength(2)
})

test('a download just after choosing a style is in that style', async ({ panel, phone }) => {
  await phone.clip()
  await selectEverything(panel)
  await button(panel, 'Reference list').click()

  // Both clicks are made inside the page, since Playwright's own would be too far apart.
  const downloading = panel.waitForEvent('download')
  await button(panel, 'Download').evaluate(async (download) => {
    const dialog = download.closest('dialog')
    dialog.querySelector('label:last-child input').click()
    await Promise.resolve()
    Array.from(dialog.querySelectorAll('button'))
      .find((each) => each.innerText === 'Download')
      .click()
  })

  expect((await downloading).suggestedFilename()).toMatch(/\.bib$/)
})

test('a shared web page shows a note as text once notes are included', async ({
  context,
  panel,
  phone
}) => {
  const text = '<img src=x onerror="document.title=1"> المد'
  await phone.clip({ text })
  await selectEverything(panel)
  await button(panel, 'Share').click()
  await panel.getByLabel('Include my note').check()
  const { path } = await downloadWith(panel.getByRole('button', { name: 'Web page' }))

  const page = await context.newPage()
  await page.setContent(readFileSync(path, 'utf8'))

  await expect(page.getByRole('listitem')).toContainText(text)
})

test('the arrow keys choose a citation style', async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
  await button(panel, 'Clip options').click()
  await button(panel, 'Cite in a style').press('Enter')

  await panel.keyboard.press('ArrowRight')

  await expect(panel.getByRole('dialog')).toContainText('00:01:00-00:01:30')
})

test('a copied reference keeps its italics when it is pasted', async ({ panel, phone }) => {
  await phone.clip()
  await rowsOf(panel).click()
  await button(panel, 'Clip options').click()
  await button(panel, 'Cite in a style').click()
  await button(panel, 'Copy Reference').click()
  await button(panel, 'Copied Reference').press('Escape')

  const note = panel.getByRole('textbox', { name: 'Note' })
  await note.press('ControlOrMeta+V')

  await expect(note.getByRole('emphasis')).toHaveText(lecture.title)
})
