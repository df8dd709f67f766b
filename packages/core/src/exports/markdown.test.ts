import MarkdownIt from 'markdown-it'
import { expect, test } from 'vitest'
import { exportedText, noteOf, paragraph, tickedTask, words } from '../../test/exported.ts'
import { anotherVideo, awkwardLines, fullClip, lecture } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'

const reader = new MarkdownIt({ html: true })
const { escapeHtml } = reader.utils
const render = async (...clips) =>
  reader.render(await exportedText('markdown', clips)).replaceAll('>\n', '>')
const renderNote = (...content) => render(fullClip({ note: noteOf(...content) }))

test('clips keep their order, each under a heading for its video', async () => {
  const html = await render(
    fullClip({ startMs: 60_000 }),
    fullClip({ video: anotherVideo({ title: 'Waves' }) }),
    fullClip({ startMs: 5_000 })
  )
  const headings = [...html.matchAll(/<h\d>(?:<a .*?>)?([^<]+)/g)].map(([, heading]) => heading)
  expect(headings).toEqual([
    'Thesis',
    'Tides, part 2',
    '1:00–13:30',
    'Waves',
    '12:04–13:30',
    'Tides, part 2',
    '0:05–13:30'
  ])
})

test("a clip's heading links to its moment", async () => {
  expect(await render(fullClip())).toContain(
    '<a href="https://youtu.be/Qw8_zX-41aB?t=724">12:04–13:30</a>'
  )
})

test('spoken words and the summary follow the clip', async () => {
  const html = await render(
    fullClip({ spokenWords: { text: 'It rises.' }, summary: { text: 'About tides.' } })
  )
  expect(html).toContain(
    '<blockquote><p><strong>Spoken:</strong> It rises.</p></blockquote><p><strong>Summary:</strong> About tides.</p>'
  )
})

test.each([...awkwardLines, '=1+1'])('the title %j stays text', async (title) => {
  expect(await render(fullClip({ video: anotherVideo({ title }) }))).toContain(
    `<h2>${escapeHtml(title)}</h2>`
  )
})

test('each awkward line of a note stays a paragraph of text', async () => {
  const lines = [...awkwardLines, '===', '1. first', '    indented']
  const html = await render(fullClip({ note: noteFromText(lines.join('\n')) }))
  expect(html).toContain(lines.map((line) => `<p>${escapeHtml(line)}</p>`).join(''))
})

test("Obsidian's own marks are escaped", async () => {
  const markdown = await exportedText('markdown', [
    fullClip({ note: noteFromText('a %%b%% ==c== $d$ #e') })
  ])
  expect(markdown).toContain('a \\%%b\\%% \\==c\\== \\$d\\$ \\#e')
})

test.each([
  ['bold', 'strong'],
  ['italic', 'em'],
  ['strike', 's'],
  ['underline', 'u'],
  ['code', 'code']
])('%s text keeps its format', async (mark, tag) => {
  expect(await renderNote(paragraph(words('a '), words('b', mark)))).toContain(
    `<p>a <${tag}>b</${tag}></p>`
  )
})

test('a format that runs over another stays whole', async () => {
  const html = await renderNote(
    paragraph(words('a ', 'bold'), words('b', 'bold', 'italic'), words(' c', 'bold'))
  )
  expect(html).toContain('<strong>a <em>b</em> c</strong>')
})

test("a note's heading ranks below its clip's", async () => {
  expect(
    await renderNote({ type: 'heading', attrs: { level: 1 }, content: [words('Plan')] })
  ).toContain('<h4>Plan</h4>')
})

test('lists keep their nesting and their first number', async () => {
  const item = (...content) => ({ type: 'listItem', content })
  const inner = { type: 'bulletList', content: [item(paragraph(words('b')))] }
  const html = await renderNote({
    type: 'orderedList',
    attrs: { start: 3 },
    content: [item(paragraph(words('a')), inner)]
  })
  expect(html).toContain('<ol start="3"><li>a\n<ul><li>b</li></ul></li></ol>')
})

test('a task keeps its tick', async () => {
  expect(await renderNote(tickedTask('cite'))).toContain('<li>[x] cite</li>')
})

test("one video's export has its title once", async () => {
  const markdown = await exportedText('markdown', [fullClip()], { title: lecture.title })
  expect(markdown.match(/Tides/g)).toHaveLength(1)
})

test('a space at the end of bold text moves out of it', async () => {
  const note = noteOf(paragraph(words('bold ', 'bold'), words('text')))
  expect(await exportedText('markdown', [fullClip({ note })])).toContain('\n**bold** text\n')
})

test('a format that starts with a quotation mark inside a word is kept', async () => {
  const html = await renderNote(paragraph(words('a'), words('“b”', 'bold'), words('c')))
  expect(html).toContain('<p>a<strong>“b”</strong>c</p>')
})
