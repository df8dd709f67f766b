import {
  NOTE_NODES,
  documentProblem,
  noteFromEditor,
  noteFromText,
  noteProblem,
  noteText
} from '@cuepin/core'
import { NOTE_FORMATS } from '@cuepin/features/editor'
import { expect, test } from '@playwright/test'
import { pasteHtml, TABLE } from '../support/paste.ts'
import { NOTE_WITH_EVERYTHING } from './noteWithEverything.ts'
import { openNoteEditor } from './tentapPage.ts'

for (const { name, label } of NOTE_FORMATS) {
  test(`the ${label} button lights up and writes what the note schema accepts`, async ({
    page
  }) => {
    const editor = await openNoteEditor(page)
    await editor.run(name)
    await editor.surface.pressSequentially('Entropy')
    await expect.poll(editor.formats).toEqual([name])

    const json = await editor.json()
    expect(documentProblem(json)).toBeNull()
    expect(noteFromEditor(json)).toContain(`"type":"${name}"`)
    expect(noteText(noteFromEditor(json))).toBe('Entropy')
  })
}

test('Undo takes typing back, and Redo returns it', async ({ page }) => {
  const editor = await openNoteEditor(page)
  await page.keyboard.insertText('Entropy')
  await editor.run('undo')
  await expect(editor.surface).toHaveText('')
  await editor.run('redo')
  await expect(editor.surface).toHaveText('Entropy')
})

test('a note with every node and mark comes back as it went in', async ({ page }) => {
  for (const node of NOTE_NODES) expect(NOTE_WITH_EVERYTHING).toContain(`"type":"${node}"`)
  const editor = await openNoteEditor(page, NOTE_WITH_EVERYTHING)
  expect(noteFromEditor(await editor.json())).toBe(NOTE_WITH_EVERYTHING)
})

test('a note that looks like markup stays text', async ({ page }) => {
  const note = noteFromText('</script><img src=x> `${1}` \\n مرحبا 量子 👩‍🔬')
  const editor = await openNoteEditor(page, note)
  expect(noteFromEditor(await editor.json())).toBe(note)
})

test('an editor that nobody typed in holds no note', async ({ page }) => {
  const editor = await openNoteEditor(page)
  expect(noteFromEditor(await editor.json())).toBe('')
})

test('a typed address becomes a link', async ({ page }) => {
  const editor = await openNoteEditor(page)
  await editor.surface.pressSequentially('See https://example.org/paper too')
  expect(noteFromEditor(await editor.json())).toContain('"href":"https://example.org/paper"')
})

test('a pasted web page keeps its words and loses what a note cannot hold', async ({ page }) => {
  const editor = await openNoteEditor(page)
  await pasteHtml(
    editor.surface,
    `<p><span style="color: red">Red</span> <a href="tel:123">call</a><img src="x.png"></p>
     <table><tr><td>Cell</td></tr></table>`
  )
  const note = noteFromEditor(await editor.json())
  expect(note).toBe(noteFromText('Red call\nCell'))
  expect(noteProblem(note)).toBeNull()
})

test('a pasted table keeps its cells apart', async ({ page }) => {
  const editor = await openNoteEditor(page)
  await editor.surface.pressSequentially('Results\n')
  await pasteHtml(editor.surface, TABLE)
  expect(noteText(noteFromEditor(await editor.json()))).toBe('Results\na1 | b1\n12 | 34')
})

test('a pasted table whose cells are paragraphs gives each cell a line', async ({ page }) => {
  const editor = await openNoteEditor(page)
  await pasteHtml(editor.surface, '<table><tr><td><p>a1</p></td><td><p>b1</p></td></tr></table>')
  expect(noteText(noteFromEditor(await editor.json()))).toBe('a1\nb1')
})

test('the text before the caret is known inside a list', async ({ page }) => {
  const editor = await openNoteEditor(page)
  await editor.run('bulletList')
  await editor.surface.pressSequentially('One\nFor #ex.')
  await page.keyboard.press('ArrowLeft')
  await expect.poll(editor.beforeCaret).toMatch(/\nFor #ex$/)
})

test('a suggested tag replaces what was typed of it', async ({ page }) => {
  const editor = await openNoteEditor(page)
  await editor.surface.pressSequentially('For #EX')
  await editor.takeSuggestion({ replacedLength: 3, text: '#exam ' })
  await page.keyboard.type('too')
  expect(noteText(noteFromEditor(await editor.json()))).toBe('For #exam too')
})
