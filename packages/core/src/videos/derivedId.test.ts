import { expect, test } from 'vitest'
import { derivedId, youtubeRowId } from './derivedId.ts'

test("a YouTube video's row has the same id in every release", () => {
  expect(youtubeRowId('Qw8_zX-41aB')).toBe('1570c5b4-0d26-5ab3-b042-c6c0d81dd42a')
})

test('the same letters give another id when they are split differently', () => {
  expect(derivedId('Tides', 'Ocean')).not.toBe(derivedId('Tide', 'sOcean'))
})
