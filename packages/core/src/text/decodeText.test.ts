import { expect, test } from 'vitest'
import { decodeText } from './decodeText.ts'

test.each([
  ['UTF-8', Buffer.from('\ufeffCrème')],
  ['UTF-16', Buffer.from('\ufeffCrème', 'utf16le')],
  ['big-endian UTF-16', Buffer.from('\ufeffCrème', 'utf16le').swap16()]
])('a file in %s is read without its byte-order mark', (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe('Crème')
})

test('a file in an older encoding is refused, with what to do', () => {
  expect(() => decodeText(Buffer.from('Crème', 'latin1'))).toThrow('save it as UTF-8')
})
