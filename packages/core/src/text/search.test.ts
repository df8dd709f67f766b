import { expect, test } from 'vitest'
import { markMatches, searchWords } from './search.ts'

const marked = (text, search) =>
  markMatches(text, search)
    .map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
    .join('')

test('a search is split at any kind of space', () => {
  expect(searchWords('  量子\u3000Entropy\u00a0law ')).toEqual(['量子', 'entropy', 'law'])
})

test.each([
  ['creme grosse', '[Große] [Crème] brûlée'],
  ['tide', '[Tide] after [tide]'],
  ['dont', 'We [don’t] know'],
  ['email', 'An [e-mail] first'],
  ['well-known', 'A [well known] fact'],
  ['gpt 4', '[GPT]-[4] in 2024'],
  ['usa', 'The [U.S.A]. today'],
  ['U.S.', 'The [US] in focus'],
  ['1000', 'Over [1,000] ships'],
  ['1,000', 'Over [1000] ships'],
  ['35', 'From 3.5 to [35]'],
  ['c++', 'Learn [C++]'],
  ['القمر', 'هذا [ٱلْقَمَرُ]'],
  ['くじら', '[クジラ]の歌'],
  ['관츠', '파도 [관측]'],
  ['', 'Nothing is marked']
])('the search %j marks %j', (search, expected) => {
  expect(marked(expected.replace(/[[\]]/g, ''), search)).toBe(expected)
})

test('a word of two letters is marked only at the start of a word', () => {
  expect(marked('She said AI', 'ai')).toBe('She said [AI]')
})

test('two matches in one character show it once', () => {
  expect(marked('관', '과 ㄴ')).toBe('[관]')
})
