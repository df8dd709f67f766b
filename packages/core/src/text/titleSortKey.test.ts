import { expect, test } from 'vitest'
import { titleSortKey } from './titleSortKey.ts'

function expectInOrder(titles) {
  const keys = titles.map(titleSortKey)
  expect(keys.toSorted()).toEqual(keys)
}

test('the marks before a title do not count', () => {
  expectInOrder(['Algae', '"Big" waves', '[Live] Tides', '@ocean', '¿Qué es?', '🌊 Surf', 'Zinc'])
})

test('numbers are in the order of their values', () => {
  expectInOrder(['Lecture 2', 'Lecture 10'])
})

test('a title of nothing but marks keeps them', () => {
  expect(titleSortKey('???')).toBe('???')
})
