import { colors } from '@cuepin/theme'
import { addBoard } from '@test/clips'
import { openApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'

const button = (name) => screen.findByRole('button', { name })

function openBoards() {
  return openApp({
    route: '/boards',
    seed: async (library) => {
      await addBoard(library, 'Thesis', ['Algebra', 'Sampling', 'Cosmology'])
      await addBoard(library, 'Recipes', ['Baking'])
    }
  })
}

async function chooseFromMenu(user, name) {
  await user.press(await button('Options for Thesis'))
  await user.press(await button(name))
}

test('invites a person with no boards to create one', async () => {
  await openApp({ route: '/boards' })

  expect(await screen.findByText('Create a board to group clips.')).toBeVisible()
})

test('shows each board with its count of clips', async () => {
  await openBoards()

  expect(await button(/Thesis.*clip/)).toHaveTextContent(/3 clips$/)
  expect(await button(/Recipes.*clip/)).toHaveTextContent(/1 clip$/)
})

test('creates a board with a name and a colour', async () => {
  const { user, library } = await openApp({ route: '/boards' })

  await user.press(await button('New board'))
  await user.paste(await screen.findByLabelText('Name'), ' Exam ')
  await user.press(screen.getByRole('radio', { name: 'Amber' }))
  await user.press(await button('Create board'))

  expect(await button(/Exam.*clip/)).toBeVisible()
  expect(await library.boards.list()).toMatchObject([{ name: 'Exam', color: colors.warning }])
})

test.each([
  ['blank', '  ', 'Give the board a name'],
  ['taken, in any case', 'THESIS', 'You already have a board named "Thesis"'],
  ['too long', 'a'.repeat(41), "A board's name holds at most 40 characters"]
])('refuses a name that is %s, and keeps it for correcting', async (_why, name, message) => {
  const { user } = await openBoards()

  await user.press(await button('New board'))
  await user.paste(await screen.findByLabelText('Name'), name)
  await user.press(await button('Create board'))

  expect(await screen.findByText(message)).toBeVisible()
  expect(screen.getByLabelText('Name').props.value).toBe(name)
})

test('renames and recolours a board', async () => {
  const { user, library } = await openBoards()

  await chooseFromMenu(user, /Rename or recolour/)
  await user.paste(await screen.findByLabelText('Name'), 'Dissertation')
  await user.press(screen.getByRole('radio', { name: 'Mint' }))
  await user.press(await button('Save'))

  expect(await button(/Dissertation.*clip/)).toBeVisible()
  expect((await library.boards.list())[0].color).toBe(colors.success)
})

test('reorders boards with buttons that a screen reader can name', async () => {
  const { user } = await openBoards()

  await user.press(await button('Reorder'))
  await user.press(await button('Move Recipes up'))

  await waitFor(() => expect(screen.getAllByText(/Thesis|Recipes/)[0]).toHaveTextContent('Recipes'))
})

test('deleting a board with "Move to No board" keeps its clips', async () => {
  const { user, library } = await openBoards()

  await chooseFromMenu(user, /Delete board/)
  await user.press(await button('Move to No board'))

  await screen.findByText('Board deleted')
  const clips = await library.clips.list({})
  expect(clips.filter(({ boardId }) => boardId === null)).toHaveLength(3)
  expect(await library.boards.list()).toMatchObject([{ name: 'Recipes' }])
})

test('deleting a board can take its clips with it', async () => {
  const { user, library } = await openBoards()

  await chooseFromMenu(user, /Delete board/)
  await user.press(await button('Delete 3 clips too'))

  await screen.findByText('Board deleted')
  expect(await library.clips.list({})).toMatchObject([{ video: { title: 'Baking' } }])
})

test('cancelling the question deletes nothing', async () => {
  const { user, library } = await openBoards()

  await chooseFromMenu(user, /Delete board/)
  await user.press(await button('Cancel'))

  expect(await library.boards.list()).toMatchObject([{ clipCount: 3 }, { clipCount: 1 }])
})

test('a board opens on its own clips', async () => {
  const { user } = await openBoards()

  await user.press(await button(/Recipes.*clip/))

  expect(await screen.findByText('Baking')).toBeVisible()
  expect(screen.queryByText('Algebra')).toBeNull()
})

test('deleting an open board goes back to the boards', async () => {
  const { user } = await openBoards()
  await user.press(await button(/Thesis.*clip/))
  await button('Play all')

  await chooseFromMenu(user, /Delete board/)
  await user.press(await button('Move to No board'))

  expect(await button(/Recipes.*clip/)).toBeVisible()
})

test('an open board that is deleted elsewhere says so', async () => {
  const { user, library } = await openBoards()
  await user.press(await button(/Thesis.*clip/))
  const [thesis] = await library.boards.list()

  await act(() => library.boards.remove(thesis.id, 'move'))

  expect(await screen.findByText('This board is gone')).toBeVisible()
})
