import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { derivedId, timeOrderedId, youtubeRowId } from './ids.ts'

const NOW = Date.UTC(2027, 0, 1)
const idAt = (now) => timeOrderedId(now, randomUUID())

test('a new id is a version 7 UUID', () => {
  expect(z.uuidv7().safeParse(idAt(NOW)).success).toBe(true)
})

test('new ids sort in the order of their times', () => {
  const ids = [0, 15, 16, NOW, NOW + 1].map(idAt)
  expect([...ids].sort()).toEqual(ids)
})

test('two new ids of one millisecond differ', () => {
  expect(idAt(NOW)).not.toBe(idAt(NOW))
})

test("a YouTube video's row has the same id in every release", () => {
  expect(youtubeRowId('Qw8_zX-41aB')).toBe('1570c5b4-0d26-5ab3-b042-c6c0d81dd42a')
})

test('the same letters derive another id when they are split differently', () => {
  expect(derivedId('Tides', 'Ocean')).not.toBe(derivedId('Tide', 'sOcean'))
})
