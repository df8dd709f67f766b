import { formatTime, noteText } from '@cuepin/core'
import { addBoard, addClip } from '@test/clips'
import { fill, findButton, findField, press } from '@test/controls'
import { openApp, restartApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'
import { range } from 'es-toolkit'

const LINK = 'https://youtu.be/Sample00001'
const LIST = `${LINK}\n0:00 Welcome\n1:00 The odds\nThanks for watching`

function fileOf(name, text) {
  const bytes = new TextEncoder().encode(text)
  return { name, size: bytes.length, bytes: async () => bytes }
}

async function openPreview(text, options) {
  const app = await openApp({ route: '/import', ...options })
  await app.clipboard.copy(text)
  await press('Paste')
  return app
}

const notesIn = async (library, query = {}) =>
  (await library.clips.list({ ...query, sort: 'board' })).map(({ note }) => noteText(note))

test('300 times come in with three taps from the Library', async () => {
  const { clipboard, library } = await openApp()
  const lines = range(300).map((index) => `${formatTime(index * 5000)} Point ${index}`)
  await clipboard.copy([LINK, ...lines].join('\n'))

  await press('Add a clip')
  await press('Paste')
  await press('Import 300 clips')

  expect(await screen.findByText('300 clips imported')).toBeVisible()
  expect(await library.clips.count({})).toBe(300)
})

test('one Undo takes an import back', async () => {
  await openPreview(LIST)
  await press('Import 2 clips')
  await press('Undo')

  expect(await screen.findByText('No clips yet')).toBeVisible()
})

test('Cancel takes an import back, and says so', async () => {
  const { library } = await openPreview(LIST)
  const { addMany } = library.clips
  const slowDisk = Promise.withResolvers()
  library.clips.addMany = (batch) => slowDisk.promise.then(() => addMany(batch))
  await press('Import 2 clips')

  await press('Cancel')
  slowDisk.resolve()

  expect(await screen.findByText('Import cancelled. No clips were added.')).toBeVisible()
  expect(await library.clips.count({})).toBe(0)
})

test("the clips get their video's title", async () => {
  await openPreview(LIST)
  await press('Import 2 clips')

  await waitFor(() => expect(screen.getAllByText(/^Entropy/)).toHaveLength(2))
})

test('the clips go to the chosen board', async () => {
  let boardId
  const { library, user } = await openPreview(LIST, {
    seed: async (library) => void (boardId = await addBoard(library, 'Thesis'))
  })
  await press('Board: No board')
  await user.press(await screen.findByText('Thesis'))
  await press('Import 2 clips')
  await screen.findByText('2 clips imported')

  expect(await notesIn(library, { boardId })).toEqual(['Welcome', 'The odds'])
})

test('the preview shows the lines that were not read', async () => {
  const { user } = await openPreview(LIST)
  await user.press(await screen.findByRole('tab', { name: '1 not read' }))

  expect(await screen.findByText('Thanks for watching')).toBeVisible()
})

test('a clip that is already there is skipped', async () => {
  await openPreview(LIST, {
    seed: (library) => addClip(library, { youtubeVideoId: 'Sample00001' })
  })
  expect(await findButton('Import 1 clip')).toBeVisible()
})

test('a list that names no video is imported only once it has a link', async () => {
  const { library } = await openPreview('0:00 Welcome')
  await press('Import 1 clip')
  await screen.findByText('Add the link to the video first')
  await fill('Video link', LINK)
  await press('Import 1 clip')
  await screen.findByText('1 clip imported')

  expect(await library.clips.list({})).toMatchObject([{ video: { youtubeVideoId: 'Sample00001' } }])
})

test('a file is imported from Settings', async () => {
  const { files } = await openApp({ route: '/settings' })
  files.pick.mockResolvedValue(fileOf('cuts.csv', `Link;Start;End;Note\n${LINK};1,5;20;Café`))
  await press(/Import clips/)
  await press('Choose a file')

  expect(await screen.findByText('Café')).toBeVisible()
})

test('text with no times is refused with the cause', async () => {
  await openPreview('Dear Sam')
  expect(await screen.findByText(/There are no video times here/)).toBeVisible()
})

test('a shared list opens its preview', async () => {
  const { shares } = await openApp()
  await act(() => shares.send({ text: LIST }))
  expect(await findButton('Import 2 clips')).toBeVisible()
})

test('a shared file opens its preview', async () => {
  const { shares, files } = await openApp()
  files.open.mockReturnValue(fileOf('notes.md', LIST))
  await act(() => shares.send({ text: '', file: { name: 'notes.md', uri: 'file:///notes.md' } }))
  expect(await findButton('Import 2 clips')).toBeVisible()
})

test('a pasted list can be corrected after its preview', async () => {
  await openPreview(LIST)
  await findButton('Import 2 clips')
  await press('Back')
  expect(await findField('Your list')).toHaveDisplayValue(LIST)
})

test('a typed list is offered back after a restart', async () => {
  const app = await openApp({ route: '/import' })
  await fill('Your list', '0:00 Half a')
  await restartApp(app)
  await press(/Continue editing/)

  expect(await findField('Your list')).toHaveDisplayValue('0:00 Half a')
})
