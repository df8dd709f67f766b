import { expect, test } from 'vitest'
import { asRunningText, withEnds, wordsInRange } from './lines.ts'

const lines = withEnds([
  { startMs: 0, text: 'first' },
  { startMs: 4000, text: 'second' },
  { startMs: 8000, text: 'third' },
  { startMs: 300_000, text: 'after the music' }
])

test('a range holds every line that is partly in it', () => {
  expect(wordsInRange(lines, { startMs: 3000, endMs: 5000 })).toBe('first second')
})

test('a range from a line’s start to its end holds only that line', () => {
  expect(wordsInRange(lines, lines[1])).toBe('second')
})

test('a line does not last through a long silence', () => {
  expect(wordsInRange(lines, { startMs: 60_000, endMs: 90_000 })).toBe('')
})

test('Japanese lines are joined without a space, and Korean ones with', () => {
  expect(asRunningText(['波動', '関数', '파동', '함수'])).toBe('波動関数 파동 함수')
})
