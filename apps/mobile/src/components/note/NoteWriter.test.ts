import { noteDocument, noteFromText } from '@cuepin/core'
import { button, field, fill, press, pressBack } from '@test/controls'
import { changeElsewhere, openEditor } from '@test/editor'
import { screen, waitFor } from '@testing-library/react-native'

async function startWriting(fields) {
  const editor = await openEditor(fields)
  await press('Edit note')
  return editor
}

test('saves a note with the format that was chosen on the toolbar', async () => {
  const { save, saved } = await startWriting()
  await fill('Note', 'Odds, not forces')
  await press('Quote')
  expect(button('Quote')).toBeSelected()
  await save()
  expect(noteDocument((await saved()).note).content[0].type).toBe('blockquote')
})

test('counts the characters that a person sees', async () => {
  await startWriting()
  await fill('Note', '量子 👩‍🔬')
  expect(screen.getByText('4 / 5,000')).toBeVisible()
})

test('blocks Save for a note over the limit, and cuts nothing from it', async () => {
  await startWriting()
  await fill('Note', 'a'.repeat(5001))
  expect(screen.getByText('A note holds at most 5,000 characters')).toBeVisible()
  expect(screen.getByText('5,001 / 5,000')).toBeVisible()
  expect(button('Save')).toBeDisabled()
})

test("Android's Back button returns to the clip with the typing", async () => {
  await startWriting()
  await fill('Note', 'Odds, not forces')
  await pressBack()
  expect(button('Edit note')).toHaveTextContent(/Odds, not forces/)
})

test("shows another device's note if nothing has been typed", async () => {
  const editor = await startWriting({ note: 'First thought' })
  await changeElsewhere(editor, { note: noteFromText('From the desktop') })
  await waitFor(() => expect(field('Note')).toHaveDisplayValue('From the desktop'))
})

test("keeps the typing when another device's note arrives", async () => {
  const editor = await startWriting({ note: 'First thought' })
  await fill('Note', 'From the phone')
  await changeElsewhere(editor, { note: noteFromText('From the desktop') })
  await editor.save()
  expect((await editor.saved()).note).toBe(noteFromText('From the phone'))
})

test('offers a known tag while one is typed', async () => {
  const { user } = await startWriting({ note: '#試験' })
  await user.type(field('Note'), ' #試')
  await press('Add #試験')
  expect(field('Note')).toHaveDisplayValue('#試験 #試験 ')
})

test('a long note is folded once it is written', async () => {
  const { writeNote } = await openEditor()
  await writeNote('A line\n'.repeat(20))
  expect(button('Show all')).toBeVisible()
})
