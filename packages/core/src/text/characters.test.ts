import { expect, test } from 'vitest'
import { countCharacters, countOf, firstCharacters, storableText } from './characters.ts'

test('NUL and lone surrogates are removed, and whole emoji stay', () => {
  expect(storableText('a\0b\ud83dc\udc00 😀')).toBe('abc 😀')
})

test('a family emoji and an accented letter count as one character each', () => {
  expect(countCharacters('👨‍👩‍👧e\u0301')).toBe(2)
})

test('shortening never splits a character', () => {
  expect(firstCharacters('🇯🇵🇧🇷🇰🇪', 2)).toBe('🇯🇵🇧🇷')
})

test.each([
  [1, '1 clip'],
  [0, '0 clips'],
  [2500, '2,500 clips']
])('%i is counted as "%s"', (count, words) => {
  expect(countOf(count, 'clip')).toBe(words)
})
