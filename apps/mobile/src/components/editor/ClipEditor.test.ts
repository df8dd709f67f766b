import { noteFromText, noteText } from '@cuepin/core'
import { addBoard, addClip } from '@test/clips'
import { button, field, fill, press, pressBack } from '@test/controls'
import { changeElsewhere, openEditor } from '@test/editor'
import { openApp, restartApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'

const expectEditorToClose = () =>
  waitFor(() => expect(screen.queryByLabelText('Start', { hidden: true })).toBeNull())

describe('saving', () => {
  test('files the clip on the board that was picked', async () => {
    const { library, save, saved, user } = await openEditor()
    await act(() => addBoard(library, 'Thesis'))
    await press('Board: No board')
    await user.press(await screen.findByRole('radio', { name: /Thesis/ }))
    await save()
    expect((await saved()).board.name).toBe('Thesis')
  })

  test('leaves nothing more to save', async () => {
    const { save } = await openEditor()
    await fill('End', '100')
    await save()
    expect(field('End')).toHaveDisplayValue('1:40')
    expect(button('Save')).toBeDisabled()
  })

  test('keeps the changes on screen if it fails', async () => {
    const { phone } = await openEditor()
    const [database] = phone.databases.values()
    await fill('End', '1:45')
    await database.query(
      `CREATE TRIGGER full BEFORE INSERT ON outbox BEGIN SELECT raise(FAIL, 'full'); END`
    )
    await press('Save')
    expect(await screen.findByText('Something went wrong. Please try again.')).toBeVisible()
    expect(field('End')).toHaveDisplayValue('1:45')
  })
})

describe('when another device changes the clip', () => {
  test('an untouched field follows it, and a changed one stays', async () => {
    const editor = await openEditor()
    await fill('End', '1:45')
    await changeElsewhere(editor, { startMs: 50_000, endMs: 80_000 })
    await waitFor(() => expect(field('Start')).toHaveDisplayValue('0:50'))
    expect(field('End')).toHaveDisplayValue('1:45')
  })

  test('saving new times does not undo its note', async () => {
    const editor = await openEditor({ note: 'First thought' })
    await fill('End', '1:45')
    await changeElsewhere(editor, { note: noteFromText('From the desktop') })
    await editor.save()
    expect(noteText((await editor.saved()).note)).toBe('From the desktop')
  })

  test('deleting it does not take the typing along', async () => {
    const editor = await openEditor()
    await editor.writeNote('Worth keeping')
    await changeElsewhere(editor, null)
    expect(
      await screen.findByText('This clip has been deleted. Save brings it back.')
    ).toBeVisible()
    await editor.save()
    expect(noteText((await editor.saved()).note)).toBe('Worth keeping')
  })
})

describe('leaving', () => {
  test('asks nothing once a change has been typed back', async () => {
    await openEditor()
    await fill('End', '1:45')
    await fill('End', '1:30')
    await press('Back')
    await expectEditorToClose()
  })

  test("with Android's Back button asks about unsaved changes", async () => {
    await openEditor()
    await fill('End', '1:45')
    await pressBack()
    await press('Keep editing')
    expect(field('End')).toHaveDisplayValue('1:45')
  })

  test('can save on the way out', async () => {
    const { saved } = await openEditor()
    await fill('End', '1:45')
    await press('Back')
    await screen.findByText('Save your changes?')
    await press('Save')
    await expectEditorToClose()
    expect((await saved()).endMs).toBe(105_000)
  })

  test('with Discard forgets the changes for good', async () => {
    await openEditor()
    await fill('End', '1:45')
    await press('Back')
    await press('Discard')
    await press(/Entropy/)
    expect(await screen.findByLabelText('End')).toHaveDisplayValue('1:30')
  })

  test('because Android ended the app keeps what was typed', async () => {
    const editor = await openEditor()
    await editor.writeNote('Half a thou')
    await restartApp(editor, `/clip/${editor.id}`)
    expect(await screen.findByText('Half a thou')).toBeVisible()
    expect(screen.getByText('Your unsaved changes from last time are back.')).toBeVisible()
  })
})

describe('Delete clip', () => {
  test('removes the clip', async () => {
    const { saved } = await openEditor()
    await press(/Delete clip/)
    await expectEditorToClose()
    expect(await saved()).toBeNull()
  })

  test('can be undone', async () => {
    await openEditor()
    await press(/Delete clip/)
    await expectEditorToClose()
    await press('Undo')
    expect(await screen.findByRole('button', { name: /Entropy/ })).toBeVisible()
  })

  test('asks first if there are unsaved changes', async () => {
    const { saved, writeNote } = await openEditor()
    await writeNote('Not saved')
    await press(/Delete clip/)
    expect(await saved()).not.toBeNull()
    await press('Delete')
    await expectEditorToClose()
  })
})

describe('the other clips of the video', () => {
  async function openWithOthers() {
    const editor = await openEditor()
    const video = { youtubeVideoId: 'Sample00001' }
    await act(() => addClip(editor.library, { ...video, startMs: 10_000 }))
    await act(() => addClip(editor.library, { ...video, startMs: 300_000 }))
    await screen.findByText('2 of 3')
    return editor
  }

  test.each([
    ['Previous clip', '0:10'],
    ['Next clip', '5:00']
  ])('%s opens the one that starts at %s', async (name, start) => {
    await openWithOthers()
    await press(name)
    await waitFor(() => expect(field('Start')).toHaveDisplayValue(start))
  })

  test('open only after asking about unsaved changes', async () => {
    await openWithOthers()
    await fill('End', '1:45')
    await press('Next clip')
    await press('Discard')
    await waitFor(() => expect(field('Start')).toHaveDisplayValue('5:00'))
  })

  test("are all on the video's page", async () => {
    const { user } = await openWithOthers()
    await user.press(screen.getByRole('link', { name: /All 3 clips/ }))
    expect(await screen.findByRole('tab', { name: 'Clips (3)' })).toBeVisible()
  })
})

test('a clip that no longer exists says so', async () => {
  await openApp({ route: '/clip/1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed' })
  expect(await screen.findByText('This clip is gone')).toBeVisible()
})
