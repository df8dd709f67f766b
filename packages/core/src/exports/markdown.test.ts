import MarkdownIt from 'markdown-it'
import { expect, test } from 'vitest'
import { anotherVideo, awkwardLines, fullClip } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'
import { asMarkdown } from './markdown.ts'

const reader = new MarkdownIt({ html: true })
const { escapeHtml } = reader.utils
const render = (...clips) => reader.render(asMarkdown(clips, 'Thesis')).replaceAll('>\n', '>')
const renderNote = (...content) =>
  render(fullClip({ note: JSON.stringify({ type: 'doc', content }) }))
const words = (text, ...marks) => ({ type: 'text', text, marks: marks.map((type) => ({ type })) })
const paragraph = (...content) => ({ type: 'paragraph', content })

test('clips are grouped under their video, by start', () => {
  const html = render(
    fullClip({ startMs: 60_000 }),
    fullClip({ video: anotherVideo({ title: 'Waves' }) }),
    fullClip({ startMs: 5_000 })
  )
  const headings = [...html.matchAll(/<h\d>(?:<a .*?>)?([^<]+)/g)].map(([, heading]) => heading)
  expect(headings).toEqual([
    'Thesis',
    'Tides, part 2',
    '0:05–13:30',
    '1:00–13:30',
    'Waves',
    '12:04–13:30'
  ])
})

test("a clip's heading links to its moment", () => {
  expect(render(fullClip())).toContain(
    '<a href="https://youtu.be/Qw8_zX-41aB?t=724">12:04–13:30</a>'
  )
})

test('spoken words and the summary follow the clip', () => {
  const html = render(
    fullClip({ spokenWords: { text: 'It rises.' }, summary: { text: 'About tides.' } })
  )
  expect(html).toContain(
    '<blockquote><p><strong>Spoken:</strong> It rises.</p></blockquote><p><strong>Summary:</strong> About tides.</p>'
  )
})

test.each([...awkwardLines, '=1+1'])('the title %j stays text', (title) => {
  expect(render(fullClip({ video: anotherVideo({ title }) }))).toContain(
    `<h2>${escapeHtml(title)}</h2>`
  )
})

test('each awkward line of a note stays a paragraph of text', () => {
  const lines = [...awkwardLines, '===', '1. first', '    indented']
  const html = render(fullClip({ note: noteFromText(lines.join('\n')) }))
  expect(html).toContain(lines.map((line) => `<p>${escapeHtml(line)}</p>`).join(''))
})

test("Obsidian's own marks are escaped", () => {
  const markdown = asMarkdown([fullClip({ note: noteFromText('a %%b%% ==c== $d$ #e') })], 'Thesis')
  expect(markdown).toContain('a \\%%b\\%% \\==c\\== \\$d\\$ \\#e')
})

test.each([
  ['bold', 'strong'],
  ['italic', 'em'],
  ['strike', 's'],
  ['underline', 'u'],
  ['code', 'code']
])('%s text keeps its format', (mark, tag) => {
  expect(renderNote(paragraph(words('a '), words('b', mark)))).toContain(
    `<p>a <${tag}>b</${tag}></p>`
  )
})

test('a format that runs over another stays whole', () => {
  const html = renderNote(
    paragraph(words('a ', 'bold'), words('b', 'bold', 'italic'), words(' c', 'bold'))
  )
  expect(html).toContain('<strong>a <em>b</em> c</strong>')
})

test("a note's heading ranks below its clip's", () => {
  expect(renderNote({ type: 'heading', attrs: { level: 1 }, content: [words('Plan')] })).toContain(
    '<h4>Plan</h4>'
  )
})

test('lists keep their nesting and their first number', () => {
  const item = (...content) => ({ type: 'listItem', content })
  const inner = { type: 'bulletList', content: [item(paragraph(words('b')))] }
  const html = renderNote({
    type: 'orderedList',
    attrs: { start: 3 },
    content: [item(paragraph(words('a')), inner)]
  })
  expect(html).toContain('<ol start="3"><li>a\n<ul><li>b</li></ul></li></ol>')
})

test('a task keeps its tick', () => {
  const task = { type: 'taskItem', attrs: { checked: true }, content: [paragraph(words('cite'))] }
  expect(renderNote({ type: 'taskList', content: [task] })).toContain('<li>[x] cite</li>')
})
