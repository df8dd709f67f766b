import { expect, test } from 'vitest'
import { tombstoneOf, upsertOf } from './change.ts'
import { mergeRow } from './mergeRow.ts'

const id = 'row'
const board = (name, updatedAt) => upsertOf('boards', { id, name, updatedAt })
const words = (source, text, updatedAt) => upsertOf('spokenWords', { id, source, text, updatedAt })
const summary = (text, updatedAt) => upsertOf('summaries', { id, text, updatedAt })

test.each([
  ['a later edit', 'an earlier one', board('New', 2), board('Old', 1)],
  ['a later deletion', 'an edit', tombstoneOf('boards', id, 2), board('Old', 1)],
  ['a later edit', 'a deletion', board('Back', 2), tombstoneOf('boards', id, 1)],
  ['pasted text', 'later captions', words('pasted', 'Heard', 1), words('captions', 'Fetched', 2)],
  ['a later caption', 'cleared text', words('captions', 'Fetched', 2), words('pasted', '', 1)],
  ['a later clearing', 'captions', words('pasted', '', 2), words('captions', 'Fetched', 1)]
])('%s stands against %s, whichever arrives first', (_winner, _loser, winner, loser) => {
  expect([mergeRow(winner, loser), mergeRow(loser, winner)]).toEqual([winner, winner])
})

test('on a tie the held version stays', () => {
  expect(mergeRow(board('Held', 1), board('Incoming', 1))).toEqual(board('Held', 1))
})

test('a finished summary replaces a later one that has no text', () => {
  expect(mergeRow(summary(null, 2), summary('On tides', 1))).toEqual(summary('On tides', 1))
})

test('words that were erased with their clip can be restored under their old stamp', () => {
  const restored = words('pasted', 'Heard', 1)
  expect(mergeRow(tombstoneOf('spokenWords', id, 2), restored)).toEqual(restored)
})
