import { addTranscript } from '@test/clips'
import { field, press } from '@test/controls'
import { openEditor } from '@test/editor'
import { act, screen } from '@testing-library/react-native'

async function openWithTranscript(range) {
  const editor = await openEditor(range)
  await act(() => addTranscript(editor.library, 'Sample00001'))
  return editor
}

test('two taps trim a clip that cuts two lines to whole lines', async () => {
  await openWithTranscript({ startMs: 62_000, endMs: 92_000 })

  await press('Take in all of: Line 12')
  await press('Take in all of: Line 18')

  expect(field('Start')).toHaveDisplayValue('1:00')
  expect(field('End')).toHaveDisplayValue('1:35')
})

test("a line that is taken in joins the clip's words", async () => {
  const { save } = await openWithTranscript({ startMs: 60_000, endMs: 70_000 })

  await press('Take in: Line 11')
  await save()

  expect(await screen.findByText('Line 11 Line 12 Line 13')).toBeVisible()
})

test('is not offered without a transcript', async () => {
  await openEditor()

  expect(screen.queryByText('Trim by words')).toBeNull()
})
