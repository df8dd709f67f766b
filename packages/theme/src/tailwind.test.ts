import { expect, test } from 'vitest'
import { joinClasses } from './tailwind.ts'

test('keeps a text size beside a text colour', () => {
  expect(joinClasses('text-row', 'text-quiet')).toBe('text-row text-quiet')
})

test('lets a later class replace an earlier one for the same property', () => {
  expect(joinClasses('px-gutter text-row', 'px-2 text-meta')).toBe('px-2 text-meta')
})
