import { randomUUID } from 'node:crypto'
import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { deletionOf, upsertOf } from './change.ts'
import { checkEnvelope } from './checkChange.ts'
import { mergePush } from './mergePush.ts'
import { SYNC_LIMITS } from './protocol.ts'

const NEXT_YEAR = 365 * 86_400_000

const id = randomUUID()
const row = { id, createdAt: 1, updatedAt: 1 }
const board = (fields = {}) =>
  upsertOf('boards', { ...row, name: 'Thesis', color: '#38bdf8', sortOrder: 0, ...fields })
const newBoard = (name) => board({ id: randomUUID(), name })
const request = upsertOf('summaries', {
  ...row,
  status: 'requested',
  text: null,
  model: '',
  errorCode: null,
  startMs: 0,
  endMs: 1000
})

const merge = (stored, changes, now = 100) =>
  mergePush(changes.map(checkEnvelope), { stored, rowCount: stored.length, byteCount: 0, now })
const storedAfter = (stored, changes, now?) => merge(stored, changes, now).answered

test('a row loses the fields that do not sync', () => {
  const [stored] = storedAfter([], [board({ syncState: 'pending' })])
  expect(stored.row).not.toHaveProperty('syncState')
})

test('a field that a change leaves out stays', () => {
  const moved = storedAfter([], [board({ sortRank: 'a5' })])
  const [renamed] = storedAfter(moved, [board({ name: 'Reading', updatedAt: 2 })])
  expect(renamed.row).toMatchObject({ name: 'Reading', sortRank: 'a5' })
})

test.each([
  ['is not an object', null, "The change's content is missing or not valid"],
  [
    'names an unknown table',
    { ...board(), table: 'users' },
    "The change's table is missing or not valid"
  ],
  ['has no payload', { ...board(), payload: null }, "The change's payload is missing or not valid"],
  ['has a wrong field', board({ color: 'blue' }), "The change's color is missing or not valid"],
  [
    'has a rank that nothing could follow',
    board({ sortRank: 'zz' }),
    "The change's sortRank is missing or not valid"
  ],
  ["breaks a rule of its row's", board({ name: ' ' }), 'Give the board a name'],
  [
    'names another row',
    { ...board(), rowId: randomUUID() },
    "The row's id is not the one that the change names"
  ],
  ['deletes a video', deletionOf('videos', id, row), 'Only clips and boards can be deleted'],
  ['claims that a summary is being made', request, 'Only a finished summary can be sent']
])('a change that %s is refused in words', (_what, change, reason) => {
  expect(merge([], [change]).results).toEqual([{ outcome: 'refused', reason }])
})

test('a row that breaks a rule can be deleted', () => {
  const [stored] = storedAfter([], [deletionOf('boards', id, board({ name: ' ' }).payload)])
  expect(stored).toMatchObject({ row: null, deletedAt: 100 })
})

test('a stored tombstone that has only `updatedAt` keeps an older row deleted', () => {
  const [deleted] = storedAfter([], [deletionOf('boards', id, { updatedAt: 2 })])
  const { results } = merge([{ ...deleted, tombstone: { updatedAt: 2 } }], [board()])
  expect(results).toMatchObject([{ change: { op: 'delete' } }])
})

test('a time from the future is clamped to now', () => {
  const [stored] = storedAfter([], [board({ updatedAt: NEXT_YEAR })])
  expect(stored.row).toMatchObject({ nameUpdatedAt: 100, updatedAt: 100 })
})

test('a time from the future that comes again means what it did the first time', () => {
  const early = board({ name: 'Early', nameUpdatedAt: NEXT_YEAR, updatedAt: NEXT_YEAR })
  const renamed = storedAfter(storedAfter([], [early]), [board({ updatedAt: 200 })], 200)
  expect(storedAfter(renamed, [early], 300)).toEqual([])
})

test('a deletion with that time from the future has not seen a later edit', () => {
  const early = board({ name: 'Early', nameUpdatedAt: NEXT_YEAR, updatedAt: NEXT_YEAR })
  const renamed = storedAfter(storedAfter([], [early]), [board({ updatedAt: 200 })], 200)
  const [stored] = storedAfter(renamed, [deletionOf('boards', id, early.payload)], 300)
  expect(stored.deletedAt).toBeNull()
})

test('boards with one name in one push are numbered in the order sent', () => {
  const stored = storedAfter([], [newBoard('Thesis'), newBoard('thesis'), newBoard('THESIS')])
  expect(stored.map(({ row }) => row.name)).toEqual(['Thesis', 'thesis (2)', 'THESIS (3)'])
})

test('a taken name gets the first free number', () => {
  const stored = storedAfter([], [newBoard('thesis'), newBoard('thesis (2)')])
  expect(storedAfter(stored, [newBoard('Thesis')])).toMatchObject([{ row: { name: 'Thesis (3)' } }])
})

test('a board past the limit is refused with the limit', () => {
  const stored = storedAfter(
    [],
    range(SYNC_LIMITS.boardsPerUser).map((number) => newBoard(`${number}`))
  )
  expect(merge(stored, [newBoard('One more')]).results).toEqual([
    { outcome: 'refused', reason: 'An account holds at most 2,000 boards' }
  ])
})
