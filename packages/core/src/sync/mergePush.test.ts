import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { upsertOf } from './change.ts'
import { mergePush } from './mergePush.ts'
import { SYNC_LIMITS } from './protocol.ts'

const board = (id, name = id) => upsertOf('boards', { id, name, updatedAt: 1 })
const clip = (note, noteUpdatedAt, updatedAt = noteUpdatedAt) =>
  upsertOf('clips', { id: 'clip', note, noteUpdatedAt, updatedAt })

const merge = (held, changes, now = 100) =>
  mergePush(
    changes.map((change) => ({ change, sent: change.payload })),
    { held, rowCount: held.length, now }
  )

test('a stamp from the future is pulled back to now', () => {
  expect(merge([], [clip('Early', 9000)]).results).toEqual([
    { outcome: 'merged', change: clip('Early', 100) }
  ])
})

test("a note's stamp from the future does not win again when its clip is next pushed", () => {
  const early = merge([], [clip('Early', 9000)], 100)
  const replaced = merge(early.answered, [clip('Replacement', 200)], 200)
  const filed = merge(replaced.answered, [clip('Early', 9000, 9001)], 300)
  expect(filed.results).toEqual([{ outcome: 'merged', change: clip('Replacement', 200, 300) }])
})

test('namesakes within one push are numbered in the order sent', () => {
  const { answered } = merge(
    [],
    ['a', 'b', 'c'].map((id) => board(id, 'Thesis'))
  )
  expect(answered.map(({ change }) => change.payload.name)).toEqual([
    'Thesis',
    'Thesis (2)',
    'Thesis (3)'
  ])
})

test('a taken name gets the first free number', () => {
  const held = ['thesis', 'thesis (2)'].map((name) => ({ change: board(name) }))
  expect(merge(held, [board('Thesis')]).results).toEqual([
    { outcome: 'merged', change: board('Thesis', 'Thesis (3)') }
  ])
})

test('a board past the limit is refused with the limit', () => {
  const held = range(SYNC_LIMITS.boardsPerUser).map((number) => ({ change: board(`${number}`) }))
  expect(merge(held, [board('One more')]).results).toEqual([
    { outcome: 'refused', reason: 'An account holds at most 2,000 boards' }
  ])
})
