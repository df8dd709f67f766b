import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { timeOrderedId } from './timeOrderedId.ts'

const NOW = Date.UTC(2027, 0, 1)
const idAt = (now) => timeOrderedId(now, randomUUID())

test('an id is a version 7 UUID', () => {
  expect(z.uuidv7().safeParse(idAt(NOW)).success).toBe(true)
})

test('ids sort in the order of their times', () => {
  const ids = [0, 15, 16, NOW, NOW + 1].map(idAt)
  expect([...ids].sort()).toEqual(ids)
})

test('two ids of one millisecond differ', () => {
  expect(idAt(NOW)).not.toBe(idAt(NOW))
})
