import { addBoard, addClipsInOrder } from '@test/clips'
import { press, sharedFile, topOf } from '@test/controls'
import { openApp } from '@test/openApp'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { range, sortBy } from 'es-toolkit'

function openBoard() {
  return openApp({
    seed: async (library) => {
      const boardId = await addBoard(library, 'Thesis')
      const titles = ['Tides', 'Entropy', 'Optics']
      await addClipsInOrder(
        library,
        titles.map((title) => ({ title, boardId }))
      )
      return `/board/${boardId}`
    }
  })
}

const shownTitles = () => sortBy(screen.getAllByText(/^(Tides|Entropy|Optics)$/), [topOf])

function expectOrder(...titles) {
  return waitFor(() =>
    titles.forEach((title, index) => expect(shownTitles()[index]).toHaveTextContent(title))
  )
}

test('a board shows its clips in the order that they were added', async () => {
  await openBoard()
  await expectOrder('Tides', 'Entropy', 'Optics')
})

test('a board shows its running time', async () => {
  await openBoard()
  expect(await screen.findByText('3 clips · 1:30 to play')).toBeVisible()
})

test('Move down changes the order on the board', async () => {
  await openBoard()
  await press('Reorder clips')
  await press('Move clip 1 down')
  await press('Done')
  await expectOrder('Entropy', 'Tides', 'Optics')
})

test('an export has a dragged clip in its new place', async () => {
  const { files } = await openBoard()
  await press('Reorder clips')
  await fireEvent(await screen.findByTestId('clipOrder'), 'reorder', { from: 2, to: 0 })
  await press('Done')
  await press('Options for Thesis')
  await press(/Export/)
  await press(/Markdown/)

  expect((await sharedFile(files)).text.match(/(?<=^## ).*/gm)).toEqual([
    'Optics',
    'Tides',
    'Entropy'
  ])
})

test.each([
  ['Title', ['Entropy', 'Optics', 'Tides']],
  ['Newest', ['Optics', 'Entropy', 'Tides']]
])('one tap sorts the board by %s', async (sort, titles) => {
  await openBoard()
  await press('Reorder clips')
  await press(`Sort by ${sort}`)
  await press('Done')
  await expectOrder(...titles)
})

test('Cancel halfway through a sort brings back the order, and says so', async () => {
  const { library } = await openApp({
    seed: async (library) => {
      const boardId = await addBoard(library, 'Thesis')
      await addClipsInOrder(
        library,
        range(60).map(() => ({ boardId }))
      )
      return `/board/${boardId}`
    }
  })
  const before = await library.clips.ids({ sort: 'board' })
  const { placeClips } = library.boards
  const slowDisk = Promise.withResolvers()
  library.boards.placeClips = (...call) => slowDisk.promise.then(() => placeClips(...call))
  await press('Reorder clips')
  await press('Sort by Newest')

  await press('Cancel')
  slowDisk.resolve()

  expect(await screen.findByText('Sort cancelled. The order is as it was.')).toBeVisible()
  expect(await library.clips.ids({ sort: 'board' })).toEqual(before)
})

test('Undo brings back the order from before a sort', async () => {
  await openBoard()
  await press('Reorder clips')
  await press('Sort by Title')
  await press('Done')
  await expectOrder('Entropy', 'Optics', 'Tides')
  await press('Undo')
  await expectOrder('Tides', 'Entropy', 'Optics')
})
