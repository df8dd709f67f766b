import { expect, test } from 'vitest'
import { testLibrary, testServer } from '../test/testLibrary.ts'

const namesOf = async ({ boards }) => (await boards.list()).map(({ name }) => name).join('')

async function threeBoards() {
  const library = await testLibrary()
  const ids = {}
  for (const name of 'ABC') ids[name] = await library.addBoard(name)
  await library.sync.run()
  return { library, ids }
}

async function boardOfThreeClips() {
  const library = await testLibrary()
  const boardId = await library.addBoard('Thesis')
  const ids = {}
  for (const note of 'ABC') ids[note] = (await library.addClip({ boardId, note })).id

  const order = async () => (await library.notesOf({ boardId, sort: 'board' })).join('')
  return { library, boardId, ids, order }
}

test.each([
  ['C', null, 'CAB'],
  ['C', 'A', 'ACB'],
  ['A', 'C', 'BCA']
])('moving board %s after %s gives %s', async (moved, after, order) => {
  const { library, ids } = await threeBoards()
  await library.boards.reorder(ids[moved], ids[after] ?? null)
  expect(await namesOf(library)).toBe(order)
})

test('moving a board writes one row', async () => {
  const { library, ids } = await threeBoards()
  await library.boards.reorder(ids.C, null)
  expect(await library.sync.unsynced()).toEqual({ pending: 1, failed: 0 })
})

test('there is room for a hundred moves into one gap', async () => {
  const { library, ids } = await threeBoards()
  for (let move = 0; move < 101; move++) await library.boards.reorder(ids['CB'[move % 2]], ids.A)
  expect(await namesOf(library)).toBe('ACB')
})

test('a board can be put between two that different devices gave one place', async () => {
  const api = testServer()
  const [phone, desktop] = [await testLibrary({ api }), await testLibrary({ api })]
  const first = await phone.addBoard('A')
  await desktop.addBoard('B')
  const last = await phone.addBoard('C')
  for (const { sync } of [desktop, phone]) await sync.run()

  await phone.boards.reorder(last, first)
  expect(await namesOf(phone)).toBe('ACB')
})

test('a clip can be moved on its board', async () => {
  const { library, ids, order } = await boardOfThreeClips()
  await library.clips.reorder(ids.A, ids.B)
  expect(await order()).toBe('BAC')
})

test('a new clip goes after one that was moved to the end', async () => {
  const { library, boardId, ids, order } = await boardOfThreeClips()
  await library.clips.reorder(ids.A, ids.C)
  await library.addClip({ boardId, note: 'D' })
  expect(await order()).toBe('BCAD')
})

test('clips that are moved to a board go last, in the order that they had', async () => {
  const { library, boardId, ids, order } = await boardOfThreeClips()
  await library.clips.move([ids.B, ids.A], null)
  await library.clips.move([ids.B, ids.A], boardId)
  expect(await order()).toBe('CAB')
})
