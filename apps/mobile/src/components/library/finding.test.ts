import { addBoard, addClip, addClipsInOrder } from '@test/clips'
import { fill, press, topOf } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'
import { sortBy } from 'es-toolkit'

async function seed(library) {
  const boardId = await addBoard(library, 'Thesis')
  const ids = await addClipsInOrder(library, [
    { title: 'Baking', channel: 'Café Crème', youtubeVideoId: 'baking00001' },
    { title: 'Algebra', note: '固有値の説明', boardId },
    { title: 'Cosmology', note: 'Quote this #exam' }
  ])
  await library.clips.pasteSpokenWords(ids[2], 'The universe is expanding faster')
}

/** A matched word is an element of its own inside the title. */
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''))

function expectTitles(titles) {
  return waitFor(() => {
    const shown = sortBy(screen.queryAllByText(/^(Algebra|Baking|Cosmology)$/), [topOf])
    expect(shown.map(textOf)).toEqual(titles)
  })
}

test.each([
  ['a title, whatever its case', 'COSMO', 'Cosmology'],
  ['a channel, without its accents and in any order', 'creme cafe', 'Baking'],
  ['a two-character Japanese word in a note', '説明', 'Algebra']
])('search finds %s', async (_what, typed, title) => {
  const { user } = await openApp({ seed })

  await user.type(await screen.findByLabelText('Search clips'), typed)

  await expectTitles([title])
})

test('a result shows the spoken words that matched', async () => {
  await openApp({ seed })

  await fill('Search clips', 'expanding')

  expect(
    await screen.findByText('Spoken: \u2068The universe is expanding faster\u2069')
  ).toBeVisible()
})

test('an Arabic note that matched keeps its direction after its label', async () => {
  await openApp({ seed: (library) => addClip(library, { note: 'المتجه الذاتي (v)' }) })

  await fill('Search clips', 'المتجه')

  expect(await screen.findByText('Note: \u2068المتجه الذاتي (v)\u2069')).toBeVisible()
})

test('a search with no match offers the way back to all clips', async () => {
  await openApp({ seed })
  await fill('Search clips', 'zebra')
  expect(await screen.findByText('No matches')).toBeVisible()

  await press('Show all clips')

  await expectTitles(['Cosmology', 'Algebra', 'Baking'])
})

test('a search that a board narrows to nothing offers to search all clips', async () => {
  await openApp({ seed })
  await press('Show Thesis')
  await fill('Search clips', 'baking')

  await press('Search all clips')

  await expectTitles(['Baking'])
})

test('Play all plays what the search found', async () => {
  await openApp({ seed })
  await fill('Search clips', 'baking')

  await press('Play all')

  expect(await screen.findByText(/1 of 1/)).toBeVisible()
})

test.each([
  ['Thesis', ['Algebra']],
  ['No board', ['Cosmology', 'Baking']],
  ['#exam', ['Cosmology']]
])('the filter "%s" shows only its clips', async (chip, titles) => {
  const { user } = await openApp({ seed })

  await user.press(await screen.findByLabelText(`Show ${chip}`))

  await expectTitles(titles)
})

test("a tag on a clip's row filters by it", async () => {
  const { user } = await openApp({ seed })

  await user.press(await screen.findByRole('link', { name: '#exam' }))

  await expectTitles(['Cosmology'])
})

test('a search filters the videos too', async () => {
  const { user } = await openApp({ seed })
  await user.press(await screen.findByRole('tab', { name: 'Videos' }))

  await fill('Search clips', 'expanding')

  await expectTitles(['Cosmology'])
  expect(screen.getByText('1 clip')).toBeVisible()
})

test('the filter ends when its board is deleted', async () => {
  const { user, library } = await openApp({ seed })
  await user.press(await screen.findByLabelText('Show Thesis'))
  const [thesis] = await library.boards.list()

  await act(() => library.boards.remove(thesis.id, 'move'))

  await expectTitles(['Cosmology', 'Algebra', 'Baking'])
})

test('the newest clip comes first', async () => {
  await openApp({ seed })

  await expectTitles(['Cosmology', 'Algebra', 'Baking'])
})

test('the clips can be sorted by video title', async () => {
  const { user } = await openApp({ seed })

  await press('Sort')
  await user.press(await screen.findByRole('radio', { name: /Video title/ }))

  await expectTitles(['Algebra', 'Baking', 'Cosmology'])
})
