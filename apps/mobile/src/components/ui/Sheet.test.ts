import { field, fill, press, pressBack } from '@test/controls'
import { openEditor } from '@test/editor'
import { screen } from '@testing-library/react-native'

test.each([
  ['Title', ['Edit video details']],
  ['New link', ['Clip options', /Change link/]],
  ['What is said in this clip', ['Paste words']],
  ['Name', ['Board: No board', /New board/]]
])('a sheet asks before it drops what was typed in "%s"', async (label, buttons) => {
  await openEditor()
  for (const name of buttons) await press(name)
  await fill(label, 'Half a thought')

  await press('Close')
  await press('Keep editing')

  expect(field(label)).toHaveDisplayValue('Half a thought')
})

test('Back closes a sheet with typed text once the person discards it', async () => {
  await openEditor()
  await press('Edit video details')
  await fill('Title', 'Half a thought')

  await pressBack()
  await press('Discard')

  expect(screen.queryByLabelText('Title')).toBeNull()
})

test('a sheet closes at once if nothing was typed', async () => {
  await openEditor()
  await press('Edit video details')

  await press('Close')

  expect(screen.queryByLabelText('Title')).toBeNull()
})
