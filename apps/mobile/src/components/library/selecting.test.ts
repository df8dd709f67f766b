import { addBoard } from '@test/clips'
import { fill, findButton, press, pressBack } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'
import { range } from 'es-toolkit'

async function openWithTwoOfThreeSelected() {
  const app = await openApp({
    seed: async (library) => {
      await addBoard(library, 'Inbox', ['Algebra', 'Baking', 'Cosmology'])
      await addBoard(library, 'Thesis')
    }
  })
  await app.user.longPress(await findButton(/Algebra/))
  await app.user.press(await screen.findByRole('checkbox', { name: /Baking/ }))
  await screen.findByText('2 selected')
  return app
}

test('moves the selected clips to a board', async () => {
  const { user, library } = await openWithTwoOfThreeSelected()

  await press('Move')
  await user.press(await screen.findByRole('radio', { name: /Thesis/ }))

  expect(await screen.findByText('2 clips moved to Thesis')).toBeVisible()
  expect(await library.boards.list()).toMatchObject([{ clipCount: 1 }, { clipCount: 2 }])
})

test('moves the selected clips to a board that is made on the way', async () => {
  await openWithTwoOfThreeSelected()

  await press('Move')
  await press(/New board/)
  await fill('Name', 'Exam')
  await press('Create board')

  expect(await screen.findByText('2 clips moved to Exam')).toBeVisible()
})

test('deletes the selected clips and no others', async () => {
  await openWithTwoOfThreeSelected()

  await press('Delete')

  await waitFor(() => expect(screen.queryAllByText(/Algebra|Baking/)).toHaveLength(0))
  expect(screen.getByText('Cosmology')).toBeVisible()
})

test('Undo brings deleted clips back', async () => {
  const { library } = await openWithTwoOfThreeSelected()
  await press('Delete')
  await screen.findByText('2 clips deleted')

  await press('Undo')

  expect(await screen.findByText('Algebra')).toBeVisible()
  expect(await library.clips.ids({})).toHaveLength(3)
})

test('Back ends the selection', async () => {
  await openWithTwoOfThreeSelected()

  await pressBack()

  expect(screen.queryAllByRole('checkbox')).toHaveLength(0)
})

test('Back closes the board sheet and keeps the selection', async () => {
  await openWithTwoOfThreeSelected()
  await press('Move')
  await screen.findByText('Choose a board')

  await pressBack()

  expect(screen.queryByText('Choose a board')).toBeNull()
  expect(screen.getByText('2 selected')).toBeVisible()
})

test('a search keeps the selection, and says how much of it is hidden', async () => {
  await openWithTwoOfThreeSelected()

  await fill('Search clips', 'baking')

  expect(await screen.findByText('1 not shown')).toBeVisible()
  expect(screen.getByText('2 selected')).toBeVisible()
})

test('Move does not count a selected clip that has been deleted since', async () => {
  const { user, library } = await openWithTwoOfThreeSelected()
  await act(async () => library.clips.remove(await library.clips.ids({ search: 'baking' })))
  await screen.findByText('1 selected')

  await press('Move')
  await user.press(await screen.findByRole('radio', { name: /Thesis/ }))

  expect(await screen.findByText('1 clip moved to Thesis')).toBeVisible()
})

test("a second deletion leaves the first one's Undo", async () => {
  const { user } = await openWithTwoOfThreeSelected()
  await press('Delete')
  await screen.findByText('2 clips deleted')
  await user.longPress(await findButton(/Cosmology/))
  await press('Delete')
  await screen.findByText('1 clip deleted')

  await user.press(screen.getAllByRole('button', { name: 'Undo' }).at(-1))

  expect(await screen.findByText('Algebra')).toBeVisible()
})

test('Add a clip is not there yet for the second tap of a double tap on Delete', async () => {
  await openWithTwoOfThreeSelected()

  await press('Delete')

  expect(screen.queryByRole('button', { name: 'Add a clip' })).toBeNull()
  expect(await findButton('Add a clip')).toBeOnTheScreen()
})

test('Select all reaches past the clips that have been read', async () => {
  const titles = range(35).map((number) => `Lecture ${number}`)
  await openApp({ seed: (library) => addBoard(library, 'Course', titles) })
  await screen.findByText('Lecture 34')

  await press('Select clips')
  await press('Select all')

  expect(await screen.findByText('35 selected')).toBeVisible()
})
