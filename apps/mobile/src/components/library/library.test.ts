import { ApiError, upsertOf } from '@cuepin/core'
import { CLIPS_PER_PAGE } from '@cuepin/library'
import { addBoard, addClip } from '@test/clips'
import { fill, findButton, press } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { range } from 'es-toolkit'

/** What FlashList's test set-up measures for every row. */
const ROW_HEIGHT = 100

test('tells a person with no clips how to make one', async () => {
  await openApp()

  expect(await screen.findByText('No clips yet')).toBeVisible()
  expect(screen.getByText('Start the bubble, open a video, tap the bubble.')).toBeVisible()
})

test('shows a clip with its title, channel, range, length, board and note', async () => {
  await openApp({
    seed: async (library) => {
      const boardId = await addBoard(library, 'Thesis')
      await addClip(library, {
        boardId,
        startMs: 724_000,
        endMs: 810_000,
        note: 'The coin\nexample'
      })
    }
  })

  const row = within(await findButton(/Entropy/))
  for (const text of ['Open Physics', '12:04–13:30', '1:26', 'Thesis', 'The coin example']) {
    expect(row.getByText(text)).toBeVisible()
  }
})

test.each([
  ['"entropy" explained', 'E'],
  ['【量子力学】入門', '量']
])('draws the missing thumbnail of %s with the initial %s', async (title, initial) => {
  await openApp({ seed: (library) => addClip(library, { title }) })

  expect(await screen.findByText(initial, { hidden: true })).toBeOnTheScreen()
})

test('opens the editor on the clip that is tapped', async () => {
  await openApp({ seed: (library) => addClip(library) })

  await press(/Entropy/)

  expect(await screen.findByLabelText('End')).toHaveDisplayValue('1:30')
})

test('shows a clip that is saved while the list is open', async () => {
  const { library } = await openApp()
  await screen.findByText('No clips yet')

  await act(() => addClip(library))

  expect(await screen.findByText('Entropy')).toBeVisible()
})

test('scrolls through more pages than it holds without skipping a clip', async () => {
  const titles = range(10 * CLIPS_PER_PAGE).map((number) => `Lecture ${number}`)
  await openApp({ seed: (library) => addBoard(library, 'Course', titles.toReversed()) })
  await screen.findByText('Lecture 0')

  for (const index of range(CLIPS_PER_PAGE, 9 * CLIPS_PER_PAGE, CLIPS_PER_PAGE)) {
    const contentOffset = { y: (index - 4) * ROW_HEIGHT }
    await fireEvent.scroll(screen.getByTestId('clips'), { nativeEvent: { contentOffset } })

    expect(await screen.findByText(titles[index])).toBeVisible()
  }
})

test("a row's size that is reported after a search has emptied the list is ignored", async () => {
  await openApp({ seed: (library) => addClip(library) })
  let cell = await findButton(/Entropy/)
  while (!cell.props.onLayout) cell = cell.parent
  const reportSize = cell.props.onLayout
  await fill('Search clips', 'zebra')
  await screen.findByText('No matches')

  expect(() => reportSize({ nativeEvent: { layout: { width: 0, height: 0 } } })).not.toThrow()
})

test('badges a clip that has a summary', async () => {
  const seed = async (library, { server }) => {
    const { id, startMs, endMs, createdAt } = await library.clips.get(await addClip(library))
    const text = { status: 'ready', text: 'Disorder is likelier.', model: 'any', errorCode: null }
    const summary = { id, startMs, endMs, createdAt, updatedAt: createdAt, ...text }
    const { pull } = server.sync
    server.sync.pull = async (request) => ({
      ...(await pull(request)),
      changes: [upsertOf('summaries', summary)]
    })
    await library.sync.run()
  }
  await openApp({ seed })

  expect(within(await findButton(/Entropy/)).getByText('Summary')).toBeVisible()
})

test('says how many changes wait while offline', async () => {
  const { library, network } = await openApp()
  await act(() => network.setOnline(false))

  await act(() => addBoard(library, 'Thesis'))

  expect(await screen.findByText('Offline, 1 change waiting')).toBeVisible()
})

test('marks a clip that the server refused', async () => {
  const push = () => Promise.reject(new ApiError(422, 'full', 'The library is full'))
  await openApp({ backend: { sync: { push } }, seed: (library) => addClip(library) })

  expect(await screen.findByText('Sync failed')).toBeVisible()
})

test('syncs when the list is pulled down', async () => {
  const { library, server } = await openApp()
  await screen.findByText('No clips yet')
  jest.spyOn(server.sync, 'push').mockRejectedValueOnce(new Error('No answer'))
  await act(() => addClip(library))
  await screen.findByText('Cannot sync right now')
  await screen.findByText('Pending')

  await act(() => screen.getByTestId('clips').props.refreshControl.props.onRefresh())

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull())
  expect(await server.rows('clips')).toHaveLength(1)
})

test('does not call the library empty while its first pull is under way', async () => {
  await openApp({ backend: { sync: { pull: () => new Promise(() => {}) } } })

  expect(await screen.findByText('Fetching your clips')).toBeVisible()
  expect(screen.queryByText('No clips yet')).toBeNull()
})

test('says that the clips could not load when the first sync fails', async () => {
  const pull = () => Promise.reject(new ApiError(503, 'busy', 'The server is busy'))
  await openApp({ backend: { sync: { pull } } })

  expect(await screen.findByText('Your clips could not load')).toBeVisible()
})

test('says that capture is off while a permission is missing', async () => {
  await openApp({ permissions: { overlay: false } })

  expect(await screen.findByText('Capture is off')).toBeVisible()
})

test('leads to Setup while a permission is missing', async () => {
  await openApp({ permissions: { overlay: false } })

  await press('Set up')

  expect(await screen.findByText('Display over other apps')).toBeVisible()
})

test('starts a bubble that was switched off', async () => {
  const { capture } = await openApp({
    seed: (_library, app) => app.capture.setEnabled(false)
  })

  await press('Start')

  await waitFor(() => expect(capture.store.getState().isRunning).toBe(true))
  expect(screen.queryByText('Capture is off')).toBeNull()
})
