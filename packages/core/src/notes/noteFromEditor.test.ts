import { expect, test } from 'vitest'
import { noteDocument, noteFromText } from './note.ts'
import { noteFromEditor } from './noteFromEditor.ts'

const doc = (...content) => ({ type: 'doc', content })
const paragraph = (text, marks) => ({ type: 'paragraph', content: [{ type: 'text', text, marks }] })

test('an emptied editor makes no note', () => {
  expect(noteFromEditor(doc({ type: 'paragraph' }, paragraph('  ')))).toBe('')
})

test('known formatting is kept', () => {
  const written = doc(
    { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: 'Plan' }] },
    paragraph('read', [{ type: 'bold' }, { type: 'link', attrs: { href: 'https://example.org' } }])
  )
  expect(noteDocument(noteFromEditor(written))).toEqual(written)
})

test.each([
  ['a colour', paragraph('words', [{ type: 'textStyle', attrs: { color: 'red' } }])],
  ['a phone link', paragraph('words', [{ type: 'link', attrs: { href: 'tel:123' } }])],
  ['a code block', { type: 'codeBlock', content: [{ type: 'text', text: 'words' }] }],
  ['a table', { type: 'table', content: [{ type: 'tableCell', content: [paragraph('words')] }] }],
  ['a NUL', paragraph('wor\0ds')]
])('pasting %s keeps the words alone', (_kind, pasted) => {
  expect(noteFromEditor(doc(pasted))).toBe(noteFromText('words'))
})

test('the order of marks makes no difference', () => {
  const [bold, italic] = [{ type: 'bold' }, { type: 'italic' }]
  expect(noteFromEditor(doc(paragraph('a', [italic, bold])))).toBe(
    noteFromEditor(doc(paragraph('a', [bold, italic])))
  )
})

test('words that only a dropped mark kept apart are joined', () => {
  const content = [
    { type: 'text', text: 'one ' },
    { type: 'text', text: 'two', marks: [{ type: 'highlight' }] }
  ]
  expect(noteFromEditor(doc({ type: 'paragraph', content }))).toBe(noteFromText('one two'))
})
