import { addBoard, addClip } from '@test/clips'
import { button, press, sharedFile } from '@test/controls'
import { openEditor } from '@test/editor'
import { openApp } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'

function openLibraryAt(route) {
  return openApp({
    route,
    seed: async (library) => {
      await addBoard(library, 'Thesis', ['Tides', 'Entropy'])
      await addClip(library, { title: 'Optics' })
    }
  })
}

const headingsOf = ({ text }) => text.match(/^##? .*/gm)

test('a board exports as Markdown, in its order', async () => {
  const { files } = await openLibraryAt('/boards')
  await press('Options for Thesis')
  await press(/Export/)
  await press(/Markdown/)

  expect(headingsOf(await sharedFile(files))).toEqual(['# Thesis', '## Tides', '## Entropy'])
})

test('a selection exports only the selected clips', async () => {
  const { files, user } = await openLibraryAt('/')
  await user.longPress(await screen.findByRole('button', { name: /Optics/ }))
  await press('Export')
  await press(/Markdown/)

  expect(headingsOf(await sharedFile(files))).toEqual(['# Selected clips', '## Optics'])
})

test('everything exports as CSV with no network', async () => {
  const { files, network } = await openLibraryAt('/settings')
  await act(() => network.setOnline(false))
  await press(/Export everything/)
  await press(/spreadsheet/)

  expect((await sharedFile(files)).text.match(/(?<=\n)\w+/g)).toEqual([
    'Entropy',
    'Optics',
    'Tides'
  ])
})

test('a format for one video says why clips of several cannot have it', async () => {
  await openLibraryAt('/settings')
  await press(/Export everything/)
  await screen.findByText('3 clips from several videos')

  expect(button(/LosslessCut/)).toBeDisabled()
  expect(button(/LosslessCut/)).toHaveTextContent(/Only for clips of a single video/)
})

test("the editor copies the list of a video's times", async () => {
  const { clipboard } = await openEditor({ note: 'The second law' })
  await press('Clip options')
  await press(/Export this video/)
  await press('Copy List of times')

  expect(await screen.findByText('List of times copied')).toBeVisible()
  expect(await clipboard.paste()).toBe('1:00 The second law')
})

test('an empty library says that there is nothing to export', async () => {
  await openApp({ route: '/settings' })
  await press(/Export everything/)

  expect(await screen.findByText('There are no clips to export yet.')).toBeVisible()
})

test('a file that cannot be written is reported', async () => {
  const { files } = await openLibraryAt('/settings')
  files.write.mockRejectedValue(new Error('No space left'))
  await press(/Export everything/)
  await press(/spreadsheet/)

  expect(await screen.findByText(/Something went wrong/)).toBeVisible()
})

test('a file can be saved to a folder', async () => {
  const { files } = await openLibraryAt('/settings')
  await press(/Back up/)
  await press('Save to a folder')

  expect(await screen.findByText('File saved')).toBeVisible()
  expect(files.saveToFolder.mock.lastCall[0].name).toMatch(/^Cuepin backup/)
})

test('a timeline has the frame rate that was chosen', async () => {
  const { files } = await openLibraryAt('/settings')
  await press(/Export everything/)
  await press(/Editing timeline/)
  await press('25')

  expect(JSON.parse((await sharedFile(files)).text).global_start_time.rate).toBe(25)
})

test('Cancel stops an export before its file is finished', async () => {
  const { files } = await openLibraryAt('/settings')
  files.write.mockImplementationOnce(() => new Promise(() => {}))
  await press(/Export everything/)
  await press(/spreadsheet/)
  await press('Cancel')

  await expect(files.write.mock.lastCall[0].parts.next()).rejects.toThrow('cancelled')
})
