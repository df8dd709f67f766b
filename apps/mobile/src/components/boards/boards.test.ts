import { colors } from '@cuepin/theme'
import { addBoard, addClip } from '@test/clips'
import { fill, findButton, press } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'

function openBoards() {
  return openApp({
    route: '/boards',
    seed: async (library) => {
      await addBoard(library, 'Thesis', ['Algebra', 'Sampling', 'Cosmology'])
      await addBoard(library, 'Recipes', ['Baking'])
    }
  })
}

async function chooseFromMenu(name) {
  await press('Options for Thesis')
  await press(name)
}

test('invites a person with no boards to create one', async () => {
  await openApp({ route: '/boards' })

  expect(await screen.findByText('Create a board to group clips.')).toBeVisible()
})

test('shows each board with its count of clips', async () => {
  await openBoards()

  expect(await findButton(/Thesis.*clip/)).toHaveTextContent(/3 clips$/)
  expect(await findButton(/Recipes.*clip/)).toHaveTextContent(/1 clip$/)
})

test('creates a board with a name and a colour', async () => {
  const { user, library } = await openApp({ route: '/boards' })

  await press('New board')
  await fill('Name', ' Exam ')
  await user.press(screen.getByRole('radio', { name: 'Amber' }))
  await press('Create board')

  expect(await findButton(/Exam.*clip/)).toBeVisible()
  expect(await library.boards.list()).toMatchObject([{ name: 'Exam', color: colors.warning }])
})

test.each([
  ['blank', '  ', 'Give the board a name'],
  ['taken, in any case', 'THESIS', 'You already have a board named "Thesis"'],
  ['too long', 'a'.repeat(41), "A board's name holds at most 40 characters"]
])('refuses a name that is %s, and keeps it for correcting', async (_why, name, message) => {
  await openBoards()

  await press('New board')
  await fill('Name', name)
  await press('Create board')

  expect(await screen.findByText(message)).toBeVisible()
  expect(screen.getByLabelText('Name').props.value).toBe(name)
})

test('renames a board', async () => {
  await openBoards()
  await chooseFromMenu(/Rename or recolour/)

  await fill('Name', 'Dissertation')
  await press('Save')

  expect(await findButton(/Dissertation.*clip/)).toBeVisible()
})

test('recolours a board', async () => {
  const { user, library } = await openBoards()
  await chooseFromMenu(/Rename or recolour/)

  await user.press(screen.getByRole('radio', { name: 'Mint' }))
  await press('Save')

  expect((await library.boards.list())[0].color).toBe(colors.success)
})

test('reorders boards with buttons that a screen reader can name', async () => {
  await openBoards()

  await press('Reorder')
  await press('Move Recipes up')

  await waitFor(() => expect(screen.getAllByText(/Thesis|Recipes/)[0]).toHaveTextContent('Recipes'))
})

test('deleting a board with "Move to No board" keeps its clips', async () => {
  const { library } = await openBoards()

  await chooseFromMenu(/Delete board/)
  await press('Move to No board')

  await screen.findByText('Board deleted')
  const clips = await library.clips.list({})
  expect(clips.filter(({ board }) => board === null)).toHaveLength(3)
  expect(await library.boards.list()).toMatchObject([{ name: 'Recipes' }])
})

test('deleting a board can take its clips with it', async () => {
  const { library } = await openBoards()

  await chooseFromMenu(/Delete board/)
  await press('Delete 3 clips too')

  await screen.findByText('Board and 3 clips deleted')
  expect(await library.clips.list({})).toMatchObject([{ video: { title: 'Baking' } }])
})

test('Undo brings a deleted board back with its clips', async () => {
  await openBoards()
  await chooseFromMenu(/Delete board/)
  await press('Delete 3 clips too')

  await press('Undo')

  expect(await findButton(/Thesis.*clip/)).toHaveTextContent(/3 clips$/)
})

test('cancelling the question deletes nothing', async () => {
  const { library } = await openBoards()

  await chooseFromMenu(/Delete board/)
  await press('Cancel')

  expect(await library.boards.list()).toMatchObject([{ clipCount: 3 }, { clipCount: 1 }])
})

test('a board opens on its own clips', async () => {
  await openBoards()

  await press(/Recipes.*clip/)

  expect(await screen.findByText('Baking')).toBeVisible()
  expect(screen.queryByText('Algebra')).toBeNull()
})

test("a board's rows do not repeat its name", async () => {
  await openBoards()

  await press(/Recipes.*clip/)

  expect(await findButton(/Baking/)).not.toHaveTextContent(/Recipes/)
})

test("a board's search looks only in that board", async () => {
  await openBoards()
  await press(/Thesis.*clip/)

  await fill('Search this board', 'baking')

  expect(await screen.findByText('No matches')).toBeVisible()
})

test("a tag on a board's row leaves out the clips with a longer tag", async () => {
  const { user } = await openApp({
    route: '/boards',
    seed: async (library) => {
      const boardId = await addBoard(library, 'Thesis')
      await addClip(library, { title: 'Algebra', note: '#exam', boardId })
      await addClip(library, { title: 'Sampling', note: '#example', boardId })
    }
  })
  await press(/Thesis.*clip/)

  await user.press(await screen.findByRole('link', { name: '#exam' }))

  await waitFor(() => expect(screen.queryByText('Sampling')).toBeNull())
  expect(screen.getByText('Algebra')).toBeVisible()
})

test('deleting an open board goes back to the boards', async () => {
  await openBoards()
  await press(/Thesis.*clip/)
  await findButton('Play all')

  await chooseFromMenu(/Delete board/)
  await press('Move to No board')

  expect(await findButton(/Recipes.*clip/)).toBeVisible()
})

test('an open board that is deleted elsewhere says so', async () => {
  const { library } = await openBoards()
  await press(/Thesis.*clip/)
  const [thesis] = await library.boards.list()

  await act(() => library.boards.remove(thesis.id, 'move'))

  expect(await screen.findByText('This board is gone')).toBeVisible()
})
