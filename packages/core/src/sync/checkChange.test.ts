import { expect, test } from 'vitest'
import { tombstoneOf, upsertOf } from './change.ts'
import { checkChange } from './checkChange.ts'

const id = '6f1c1c52-8a3e-4b7a-9d55-0c2f7e9b1a10'
const row = { id, createdAt: 1, updatedAt: 1 }
const board = (fields = {}) =>
  upsertOf('boards', { ...row, name: 'Thesis', color: '#38bdf8', sortOrder: 0, ...fields })
const request = upsertOf('summaries', {
  ...row,
  status: 'requested',
  text: null,
  model: '',
  errorCode: null,
  startMs: 0,
  endMs: 1000
})

test('a valid change loses the fields that do not sync', () => {
  expect(checkChange(board({ syncState: 'pending' })).change).toEqual(board())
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
  ["breaks a rule of its row's", board({ name: ' ' }), 'Give the board a name'],
  [
    'names another row',
    { ...board(), rowId: id.replace('6', '7') },
    "The row's id is not the one that the change names"
  ],
  ['deletes a video', tombstoneOf('videos', id, 1), 'Only clips and boards can be deleted'],
  ['claims that a summary is being made', request, 'Only a finished summary can be sent']
])('a change that %s is refused in words', (_what, change, reason) => {
  expect(checkChange(change)).toEqual({ outcome: 'refused', reason })
})
