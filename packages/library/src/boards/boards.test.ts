import { expect, test } from 'vitest'
import { testLibrary } from '../../test/testLibrary.ts'
import { NO_BOARD } from '../clips/clipQuery.ts'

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

test.each(['Exam  prep', 'Exam\u00a0prep', 'Exam prep\u200b'])(
  'a new board cannot be named %j, which reads as a name that is in use',
  async (name) => {
    const { addBoard } = await testLibrary()
    await addBoard('Exam prep')

    await expect(addBoard(name)).rejects.toThrow('You already have a board named "Exam prep"')
  }
)

test("a board cannot be renamed to another's name", async () => {
  const { addBoard, boards } = await testLibrary()
  await addBoard('Thesis')

  await expect(boards.edit(await addBoard('Exam'), { name: 'thesis' })).rejects.toThrow(
    'already have'
  )
})

test.each(['All', 'no  BOARD ', 'Al\u200bl'])(
  'a board cannot be named %j, as a filter is',
  async (name) => {
    const { addBoard } = await testLibrary()

    await expect(addBoard(name)).rejects.toThrow('is a filter in the Library')
  }
)

test.each(['\u200b', '\u3164', '\u2800', '\u200e \ufe0f'])(
  'the invisible name %j is refused',
  async (name) => {
    const { addBoard } = await testLibrary()

    await expect(addBoard(name)).rejects.toThrow('Give the board a name')
  }
)

test('a board can change the case of its own name', async () => {
  const { addBoard, boards } = await testLibrary()
  await boards.edit(await addBoard('thesis'), { name: 'Thesis' })

  expect(await namesOf(boards)).toEqual(['Thesis'])
})

test('the clips of a deleted board show on no board', async () => {
  const { addBoard, addClip, boards, clips } = await testLibrary()
  const boardId = await addBoard('Thesis')
  await addClip({ boardId })
  await boards.remove(boardId, 'move')

  expect(await clips.list({ boardId: NO_BOARD })).toMatchObject([{ board: null }])
})

test.each(['move', 'delete'])(
  'Undo after "%s" brings a board back with its clips',
  async (choice) => {
    const { addBoard, addClip, boards } = await testLibrary()
    const boardId = await addBoard('Thesis')
    await addClip({ boardId })
    await boards.bringBack(await boards.remove(boardId, choice))

    expect(await boards.list()).toMatchObject([{ name: 'Thesis', clipCount: 1 }])
  }
)

test('deleting a board can delete its clips, and no others', async () => {
  const { addBoard, addClip, boards, notesOf } = await testLibrary()
  const boardId = await addBoard('Thesis')
  await addClip({ boardId, note: 'filed' })
  await addClip({ note: 'loose' })
  await boards.remove(boardId, 'delete')

  expect(await notesOf()).toEqual(['loose'])
})
