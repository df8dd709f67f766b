import { addBoard, addClip } from '@test/clips'
import { press, sharedFile } from '@test/controls'
import { openApp } from '@test/openApp'
import { screen, waitFor } from '@testing-library/react-native'

const LINKED = { youtubeVideoId: 'Sample00001', note: 'Ask for more money' }
const LINE = 'Entropy – Open Physics – 1:00–1:30 – https://youtu.be/Sample00001?t=60'

async function openShareOfBoard(clip = LINKED) {
  const app = await openApp({
    route: '/boards',
    seed: async (library) =>
      addClip(library, { ...clip, boardId: await addBoard(library, 'Client') })
  })
  await press('Options for Client')
  await press(/Share/)
  return app
}

const includeNotes = async (user) =>
  user.press(await screen.findByRole('switch', { name: /Include my note/ }))

test('a selection goes to the share sheet as timed links, without its notes', async () => {
  const { files, user } = await openApp({ seed: (library) => addClip(library, LINKED) })
  await user.longPress(await screen.findByText('Entropy'))
  await press('Share')
  await press(/For a message/)

  await waitFor(() => expect(files.shareText).toHaveBeenCalledWith(LINE))
})

test('notes are shared once they are included', async () => {
  const { clipboard, user } = await openShareOfBoard()
  await includeNotes(user)
  await press('Copy Timed link')
  await screen.findByText('Link copied')

  expect(await clipboard.paste()).toBe(`${LINE}\nAsk for more money`)
})

test('notes are left out again the next time', async () => {
  const { user } = await openShareOfBoard()
  await includeNotes(user)
  await press('Close')
  await press('Options for Client')
  await press(/Share/)

  expect(await screen.findByRole('switch', { name: /Include my note/ })).not.toBeChecked()
})

test('a board is shared as a web page that holds its thumbnails', async () => {
  const { files } = await openShareOfBoard()
  await press(/Web page/)

  expect(await sharedFile(files)).toMatchObject({
    name: 'Cuepin Client.html',
    text: expect.stringContaining('url("data:image/')
  })
})

test('sharing a clip that has no link says so first', async () => {
  await openShareOfBoard({})
  expect(await screen.findByText(/1 clip has no link yet/)).toBeVisible()
})
