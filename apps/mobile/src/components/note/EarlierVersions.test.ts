import { ApiError, noteFromText } from '@cuepin/core'
import { press } from '@test/controls'
import { changeElsewhere, openEditor } from '@test/editor'
import { act, screen } from '@testing-library/react-native'

async function openReplacedNote() {
  const editor = await openEditor({ note: 'First thought' })
  await changeElsewhere(editor, { note: noteFromText('From the desktop') })
  await screen.findByText('From the desktop')
  return editor
}

test('restores a note that another device replaced', async () => {
  const { save, saved } = await openReplacedNote()
  await press('Earlier versions')
  await press('Restore')
  await save()
  expect((await saved()).note).toBe(noteFromText('First thought'))
})

test('lists a note that was saved and replaced while offline', async () => {
  const { network, writeNote, save } = await openEditor()
  await act(() => network.setOnline(false))
  for (const text of ['First thought', 'Second thought']) {
    await writeNote(text)
    await save()
  }
  await press('Earlier versions')
  expect(await screen.findByText('First thought')).toBeVisible()
})

test('asks before a version replaces unsaved typing', async () => {
  const { writeNote } = await openReplacedNote()
  await writeNote('Not saved')
  await press('Earlier versions')
  await press('Restore')
  expect(await screen.findByText('Replace your unsaved note?')).toBeOnTheScreen()
})

test("copies a version's words", async () => {
  const { phone } = await openReplacedNote()
  await press('Earlier versions')
  await press('Copy')
  expect(await phone.clipboard.paste()).toBe('First thought')
})

test('clears the versions from the server, after asking', async () => {
  const { id, server } = await openReplacedNote()
  await press('Earlier versions')
  await press('Clear earlier versions')
  await press('Clear versions')
  expect(await screen.findByText(/None yet/)).toBeVisible()
  expect(await server.sync.listNoteVersions(id)).toEqual([])
})

test('says that they need the network', async () => {
  const { network } = await openReplacedNote()
  await act(() => network.setOnline(false))
  await press('Earlier versions')
  expect(await screen.findByText(/versions that are kept on the server/)).toBeVisible()
})

test('fetches them when the network returns', async () => {
  const { network } = await openReplacedNote()
  await act(() => network.setOnline(false))
  await press('Earlier versions')
  await screen.findByText(/versions that are kept on the server/)
  await act(() => network.setOnline(true))
  expect(await screen.findByText('First thought')).toBeVisible()
})

test('can be tried again after the server fails', async () => {
  const { server } = await openReplacedNote()
  jest
    .spyOn(server.sync, 'listNoteVersions')
    .mockRejectedValueOnce(new ApiError(503, 'busy', 'The server is busy'))
  await press('Earlier versions')
  expect(await screen.findByText('The server is busy')).toBeVisible()
  await press('Retry')
  expect(await screen.findByText('First thought')).toBeVisible()
})

test('are not offered for a note that has never changed', async () => {
  await openEditor({ note: 'First thought' })
  expect(screen.queryByRole('button', { name: 'Earlier versions' })).toBeNull()
})
