import { expect, test } from 'vitest'
import { testLibrary } from '../../test/testLibrary.ts'

const namesOf = async (boards) => (await boards.list()).map(({ name }) => name)

test('a board counts the clips that are not deleted', async () => {
  const { addBoard, addClip, boards, clips } = await testLibrary()
  const boardId = await addBoard('Thesis')
  await addClip({ boardId })
  await clips.remove([(await addClip({ boardId })).id])

  expect(await boards.list()).toMatchObject([{ name: 'Thesis', clipCount: 1 }])
})

test('a new board cannot take a name that is in use, in any case', async () => {
  const { addBoard } = await testLibrary()
  await addBoard('Thesis')

  await expect(addBoard(' THESIS ')).rejects.toThrow('You already have a board named "Thesis"')
})

test("a board cannot be renamed to another's name", async () => {
  const { addBoard, boards } = await testLibrary()
  await addBoard('Thesis')

  await expect(boards.edit(await addBoard('Exam'), { name: 'thesis' })).rejects.toThrow(
    'already have'
  )
})

test('a board can change the case of its own name', async () => {
  const { addBoard, boards } = await testLibrary()
  await boards.edit(await addBoard('thesis'), { name: 'Thesis' })

  expect(await namesOf(boards)).toEqual(['Thesis'])
})

test('boards keep the order they are given', async () => {
  const { addBoard, boards } = await testLibrary()
  const [a, b, c] = [await addBoard('A'), await addBoard('B'), await addBoard('C')]
  await boards.reorder([c, a, b])

  expect(await namesOf(boards)).toEqual(['C', 'A', 'B'])
})

test('deleting a board can move its clips to no board', async () => {
  const { addBoard, addClip, boards, clips } = await testLibrary()
  const boardId = await addBoard('Thesis')
  await addClip({ boardId })
  await boards.remove(boardId, 'move')

  expect(await clips.list({})).toMatchObject([{ boardId: null }])
})

test('deleting a board can delete its clips, and no others', async () => {
  const { addBoard, addClip, boards, notesOf } = await testLibrary()
  const boardId = await addBoard('Thesis')
  await addClip({ boardId, note: 'filed' })
  await addClip({ note: 'loose' })
  await boards.remove(boardId, 'delete')

  expect(await notesOf()).toEqual(['loose'])
})
