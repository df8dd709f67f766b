import { expect, test } from 'vitest'
import { boardNameKey, boardSchema, numberedBoardName } from './board.ts'

test('names that differ in case, outer spaces or how an accent is encoded are the same', () => {
  expect(boardNameKey(' THE\u0300SE ')).toBe(boardNameKey('thèse'))
})

test('a numbered name stays within 40 characters', () => {
  expect(numberedBoardName('a'.repeat(40), 2)).toBe(`${'a'.repeat(36)} (2)`)
})

test('a name may be 40 emoji', () => {
  expect(boardSchema.shape.name.safeParse('👩‍🔬'.repeat(40)).success).toBe(true)
})

test.each(['   ', 'a'.repeat(41)])('the name %j is refused', (name) => {
  expect(boardSchema.shape.name.safeParse(name).success).toBe(false)
})
