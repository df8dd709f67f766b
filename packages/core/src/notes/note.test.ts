import { expect, test } from 'vitest'
import { noteOf } from '../../test/exported.ts'
import { noteFromText, noteProblem, noteText } from './note.ts'

const paragraph = (text, marks) => ({ type: 'paragraph', content: [{ type: 'text', text, marks }] })

test('typed lines come back as the text of their note', () => {
  expect(noteText(noteFromText('first\r\n\r\n<b>second</b>'))).toBe('first\n\n<b>second</b>')
})

test('blank text makes no note', () => {
  expect(noteFromText(' \n ')).toBe('')
})

test("a list's text has a line for each item", () => {
  const items = ['one', 'two'].map((text) => ({ type: 'listItem', content: [paragraph(text)] }))
  expect(noteText(noteOf({ type: 'bulletList', content: items }))).toBe('one\ntwo')
})

test('5,000 family emoji fit in a note', () => {
  expect(noteProblem(noteFromText('👨‍👩‍👧'.repeat(5000)))).toBeNull()
})

test('5,001 characters do not fit', () => {
  expect(noteProblem(noteFromText('a'.repeat(5001)))).toBe('A note holds at most 5,000 characters')
})

test.each([
  ['text that is not JSON', 'plain words'],
  ['an unknown node', noteOf({ type: 'iframe' })],
  ['a long list of faults', noteOf({ type: 'paragraph', content: Array(90_000).fill(0) })],
  ['more marks than there are kinds', noteOf(paragraph('a', Array(7).fill({ type: 'bold' })))],
  ['an unknown mark', noteOf(paragraph('a', [{ type: 'blink' }]))],
  ['a script link', noteOf(paragraph('a', [{ type: 'link', attrs: { href: 'javascript:go()' } }]))]
])('%s is refused', (_kind, note) => {
  expect(noteProblem(note)).toBe('The note holds formatting that Cuepin does not know')
})

test('a note nested thousands of levels deep is refused', () => {
  const quotes = '{"type":"blockquote","content":['.repeat(5000) + ']}'.repeat(5000)
  expect(noteProblem(`{"type":"doc","content":[${quotes}]}`)).toMatch('too many levels')
})

test('a note with few words and a huge document is refused', () => {
  const href = `https://example.org/${'a'.repeat(200_000)}`
  expect(noteProblem(noteOf(paragraph('a', [{ type: 'link', attrs: { href } }])))).toMatch(
    'too large'
  )
})
