import { fill, findField, press } from '@test/controls'
import { changeElsewhere, openEditor } from '@test/editor'
import { openApp, restartApp } from '@test/openApp'
import { screen } from '@testing-library/react-native'

async function leaveNoteUnsaved() {
  const editor = await openEditor()
  await editor.writeNote('Half a thought')
  return editor
}

test('the Library leads back to a note that was left unsaved', async () => {
  await restartApp(await leaveNoteUnsaved())

  await press('Continue editing Entropy. Note: Half a thought')

  expect(await findField('Edit note')).toHaveTextContent(/Half a thought/)
})

test('the Library leads back to a clip that was being added', async () => {
  const app = await openApp({ route: '/add-clip' })
  await fill(/^Note/, 'For chapter two')
  await restartApp(app)

  await press(/Continue editing New clip/)

  expect(await findField(/^Note/)).toHaveDisplayValue('For chapter two')
})

test('the Library leads back to video details that were being corrected', async () => {
  const editor = await openEditor()
  await press('Edit video details')
  await fill('Channel', 'Night School')
  await restartApp(editor)

  await press(/Continue editing Video details/)

  expect(await findField('Channel')).toHaveDisplayValue('Night School')
})

test('a draft can be discarded from the Library', async () => {
  const { library } = await restartApp(await leaveNoteUnsaved())

  await press('Discard draft')
  await press('Discard')

  expect(await library.drafts.list()).toEqual([])
})

test('half a link is back after a restart', async () => {
  const editor = await openEditor({ youtubeVideoId: null })
  await fill(/Link missing – paste/, 'youtu.be/Sam')

  await restartApp(editor, `/clip/${editor.id}`)

  expect(await findField(/Link missing – paste/)).toHaveDisplayValue('youtu.be/Sam')
})

test('half of the pasted words are back after a restart', async () => {
  const editor = await openEditor()
  await press('Paste words')
  await fill('What is said in this clip', 'Heat flows')

  await restartApp(editor, `/clip/${editor.id}`)

  expect(await findField('What is said in this clip')).toHaveDisplayValue('Heat flows')
})

test('the note screen says so when another device deletes the clip', async () => {
  const editor = await openEditor()
  await press('Edit note')

  await changeElsewhere(editor, null)

  expect(await screen.findByText(/This clip has been deleted/)).toBeVisible()
})

test('a note whose clip another device deleted is offered back after a restart', async () => {
  const editor = await leaveNoteUnsaved()
  await changeElsewhere(editor, null)
  const { clipboard } = await restartApp(editor)

  await press(/Continue editing A deleted clip/)
  await press('Copy text')

  expect(await clipboard.paste()).toBe('Half a thought')
})

test('restoring the deleted clip opens its editor with the note', async () => {
  const editor = await leaveNoteUnsaved()
  await changeElsewhere(editor, null)
  await restartApp(editor, `/clip/${editor.id}`)

  await press('Restore the clip')

  expect(await findField('Edit note')).toHaveTextContent(/Half a thought/)
})

test('signing out asks first about an unsaved note', async () => {
  await restartApp(await leaveNoteUnsaved(), '/settings')

  await press(/Sign out/)

  expect(await screen.findByText(/1 draft that you have not saved/)).toBeOnTheScreen()
})
