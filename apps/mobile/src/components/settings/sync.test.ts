import { ApiError } from '@cuepin/core'
import { addBoard } from '@test/clips'
import { advanceTime, fill, findButton, press } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'

const route = '/settings'

async function addClipOffline() {
  const app = await openApp({
    route: '/add-clip',
    seed: (_, { network }) => network.setOnline(false)
  })
  await fill('Video link', 'https://youtu.be/Sample00001')
  await fill('Title', 'Entropy')
  await press('Save')
  await screen.findByRole('heading', { name: 'Library' })
  return app
}

/** The server refuses the boards once, and would take them a second time. */
function openWithRefusedBoards(names) {
  return openApp({
    route,
    seed: async (library, { server }) => {
      const reply = await server.sync.push({ changes: [] })
      const results = names.map(() => ({ outcome: 'refused', reason: 'The library is full' }))
      jest.spyOn(server.sync, 'push').mockResolvedValueOnce({ ...reply, results })
      for (const name of names) await addBoard(library, name)
      await library.sync.run()
    }
  })
}

test('shows a clip made offline as pending', async () => {
  const { server } = await addClipOffline()

  expect(await screen.findByText('Pending')).toBeVisible()
  expect(await server.rows('clips')).toEqual([])
})

test('syncs a pending clip as soon as the network returns', async () => {
  const { network, server } = await addClipOffline()
  await screen.findByText('Pending')

  await act(() => network.setOnline(true))

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull())
  expect(await server.rows('clips')).toHaveLength(1)
})

test('shows the time of the last sync', async () => {
  await openApp({ route })

  expect(await findButton(/Up to date.*Last synced today at \d\d:\d\d/)).toBeVisible()
})

test('says why sync is failing', async () => {
  const pull = () => Promise.reject(new ApiError(503, 'unavailable', 'The server is busy.'))

  await openApp({ route, backend: { sync: { pull } } })

  expect(await screen.findByText('The server is busy.')).toBeVisible()
})

test('offers a retry row once a change has run out of attempts', async () => {
  const { library, server } = await openApp({ route })
  const push = jest.spyOn(server.sync, 'push').mockRejectedValue(new ApiError(503, 'busy', 'Busy'))
  await act(() => addBoard(library, 'Thesis'))
  await advanceTime(60 * 60_000)
  push.mockRestore()

  await press(/Retry 1 change/)

  expect(await findButton(/Up to date/)).toBeVisible()
  expect(await server.rows('boards')).toHaveLength(1)
})

test('shows a refused change with its reason', async () => {
  await openWithRefusedBoards(['Thesis'])

  expect(await screen.findByText('Board: Thesis')).toBeVisible()
  expect(screen.getByText('The library is full')).toBeVisible()
})

test('sends a refused change again on Retry', async () => {
  const { server } = await openWithRefusedBoards(['Thesis'])

  await press('Retry')

  expect(await findButton(/Up to date/)).toBeVisible()
  expect(await server.rows('boards')).toMatchObject([{ name: 'Thesis' }])
})

test('one retry sends all the changes that were refused for one reason', async () => {
  const { library, server } = await openWithRefusedBoards(['Thesis', 'Essay'])
  const retry = jest.spyOn(library.sync, 'retry')

  await press(/Retry 2 changes/)

  expect(await findButton(/Up to date/)).toBeVisible()
  expect(await server.rows('boards')).toHaveLength(2)
  expect(retry).toHaveBeenCalledTimes(1)
})

test('gives up a refused change on Discard', async () => {
  const { library } = await openWithRefusedBoards(['Thesis'])

  await press('Discard')
  await press('Discard change')

  expect(await findButton(/Up to date/)).toBeVisible()
  expect(await library.boards.list()).toEqual([])
})
