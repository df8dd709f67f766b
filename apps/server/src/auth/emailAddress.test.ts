import { expect, test } from 'vitest'
import { parseEmailAddress } from './emailAddress.ts'

test.each([
  ['capitals', 'Ada@Example.ORG'],
  ['spaces around it', ' ada@example.org\u00a0\n'],
  ['direction marks', '\u202aada@example.org\u202c'],
  ['full-width letters', 'ａｄａ＠ｅｘａｍｐｌｅ．ｏｒｇ'],
  ['a name before it', 'Ada Lovelace <ada@example.org>'],
  ['a link’s scheme', 'mailto:ada@example.org']
])('reads an address with %s', (_kind, typed) => {
  expect(parseEmailAddress(typed)).toBe('ada@example.org')
})

test('keeps a tag and an apostrophe', () => {
  expect(parseEmailAddress("o'neil+clips@example.org")).toBe("o'neil+clips@example.org")
})

test('spells an international domain as mail servers do', () => {
  expect(parseEmailAddress('ada@Bücher.example')).toBe('ada@xn--bcher-kva.example')
})

test.each([
  '',
  'ada',
  'ada@example',
  'ada@example.org/path',
  'ada@example.org, eve@example.org',
  'Ada <ada@example.org>, Eve <eve@example.org>',
  'ada@example.org\r\nBcc: eve@example.org',
  'ada\0@example.org',
  `${'a'.repeat(250)}@example.org`
])('refuses %j, and shows what an address looks like', (typed) => {
  expect(() => parseEmailAddress(typed)).toThrow('such as name@example.org')
})
