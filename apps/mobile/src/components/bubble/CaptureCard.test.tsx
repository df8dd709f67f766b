import { noteText } from '@cuepin/core'
import { measurePanel, panel, pressOnPanel, tapBubble, watchLecture } from '@test/bubble'
import { addClip } from '@test/clips'
import { restartApp } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'

async function openCard(options) {
  const app = await watchLecture(options)
  await tapBubble()
  return Object.assign(app, {
    typeNote: (text, how) => app.user.type(panel().getByLabelText('Note'), text, how)
  })
}

const boardNames = () =>
  panel()
    .getAllByText(/^(Recipes|Thesis)$/)
    .map(({ props }) => props.children)

const withBoards = {
  seed: async ({ boards }) => {
    await boards.add({ name: 'Recipes', color: '#7dddb0' })
    await boards.add({ name: 'Thesis', color: '#38bdf8' })
  }
}

test('a known tag is offered while the note is typed', async () => {
  const { typeNote, user } = await openCard({
    seed: (library) => addClip(library, { note: '#exam' })
  })
  await typeNote('For the #ex')

  await user.press(await panel().findByRole('button', { name: 'Add #exam' }))

  expect(panel().getByLabelText('Note')).toHaveDisplayValue('For the #exam ')
})

test('Save keeps the stepped range, the note and the board', async () => {
  const { typeNote, savedClips } = await openCard(withBoards)
  await pressOnPanel('Start 5 seconds earlier')
  await pressOnPanel('End 1 second later')
  await typeNote('The key idea')
  await pressOnPanel('Thesis')
  await pressOnPanel('Save')

  const [clip] = await savedClips()
  expect(noteText(clip.note)).toBe('The key idea')
  expect(clip).toMatchObject({
    startMs: 722_000,
    endMs: 758_000,
    source: 'bubble',
    board: { name: 'Thesis' },
    video: { title: 'Entropy, part 2', channel: 'Example Lectures', youtubeVideoId: null }
  })
})

test('a stepper stops at the start of the video and says so', async () => {
  const { play } = await watchLecture()
  play({ positionMs: 5000 })
  await tapBubble()
  await pressOnPanel('Start 5 seconds earlier')
  expect(panel().getByText('0:00–0:32')).toBeVisible()
  expect(panel().getByText('That is the start of the video')).toBeVisible()
})

test('End here ends the clip where the video is now', async () => {
  const { play } = await openCard()
  play({ positionMs: 850_000 })
  await pressOnPanel('End here')
  expect(panel().getByText('12:07–14:10')).toBeVisible()
})

test('End here says so when notification access is off', async () => {
  const { device } = await openCard()
  device.setPermissions({ notificationAccess: false })
  await pressOnPanel('End here')
  expect(panel().getByText('Notification access is off')).toBeVisible()
})

test('a tap after the video has stopped leaves the moment open and says why', async () => {
  const { play } = await openCard()
  play(null)
  await tapBubble()
  expect(panel().getByText('12:07–12:37')).toBeVisible()
  expect(panel().getByText('Play a video in YouTube first')).toBeVisible()
})

test('a moment stays with its video after autoplay, and the next tap gets the new one', async () => {
  const { play, savedClips } = await openCard()
  play({ title: 'Entropy, part 3', positionMs: 13_000 })
  await tapBubble()
  await pressOnPanel('Save')
  await screen.findByText('Saved 0:10–0:40')
  expect(await savedClips()).toMatchObject([
    { startMs: 727_000, video: { title: 'Entropy, part 2' } },
    { startMs: 10_000, video: { title: 'Entropy, part 3' } }
  ])
})

test('Discard hides the window', async () => {
  const { frames } = await openCard()
  await measurePanel(292, 330)
  await pressOnPanel('Discard')
  expect(frames().panel).toBeNull()
})

test('Discard saves nothing', async () => {
  const { savedClips } = await openCard()
  await pressOnPanel('Discard')
  expect(await savedClips()).toEqual([])
})

test('the next card starts on the last board', async () => {
  await openCard(withBoards)
  await panel().findByText('Thesis')
  await pressOnPanel('Thesis')
  await pressOnPanel('Save')
  await screen.findByText('Saved 12:07–12:37 to Thesis')
  await tapBubble()
  expect(panel().getByRole('button', { name: 'Thesis' })).toBeSelected()
})

test('the next card lists the last board before the others', async () => {
  await openCard(withBoards)
  await panel().findByText('Thesis')
  const [, second] = boardNames()
  await pressOnPanel(second)
  await pressOnPanel('Discard')
  await tapBubble()
  expect(boardNames()[0]).toBe(second)
})

test('a moment outlives the process', async () => {
  const app = await openCard()
  await app.typeNote('Half a thou')
  await restartApp(app)
  expect(await screen.findByDisplayValue('Half a thou')).toBeVisible()
  expect(panel().getByText('12:07–12:37')).toBeVisible()
})

test('a failed save keeps the moment and says so', async () => {
  const { phone, typeNote } = await openCard()
  await typeNote('The key idea')
  const [sqlite] = phone.databases.values()
  await sqlite.exec('PRAGMA query_only = ON')
  await pressOnPanel('Save')
  expect(await screen.findByText(/^Not saved yet/)).toBeVisible()
  expect(panel().getByDisplayValue('The key idea')).toBeVisible()
})

test('a rotation keeps the field that is being typed in', async () => {
  const { rotate, typeNote } = await openCard()
  await typeNote('Half a thou', { skipBlur: true })
  const field = panel().getByLabelText('Note')
  await rotate()
  await measurePanel(560, 124)
  expect(panel().getByDisplayValue('Half a thou')).toBe(field)
})

test('a rotation during typing keeps Save above the keyboard', async () => {
  const { frames, rotate, typeNote } = await openCard()
  await typeNote('Half a thou', { skipBlur: true })
  await rotate()
  await measurePanel(560, 124)
  expect(panel().getByRole('button', { name: 'Save' })).toBeVisible()
  expect(frames().panel).toMatchObject({ y: 6, takesKeyboard: true })
})

describe('the window', () => {
  test('leaves the keyboard, and so the system bars, alone until the note is tapped', async () => {
    const { frames } = await openCard()
    await measurePanel(292, 330)
    expect(frames().panel).toMatchObject({ width: 292, height: 330, takesKeyboard: false })
  })

  test('gives the keyboard up on Done', async () => {
    const { frames, typeNote } = await openCard()
    await measurePanel(292, 330)
    await typeNote('The key idea', { submitEditing: true })
    expect(frames().panel.takesKeyboard).toBe(false)
  })

  test('opens without the keyboard after a card that was saved while typing', async () => {
    const { frames, typeNote } = await openCard()
    await measurePanel(292, 330)
    await typeNote('The key idea', { skipBlur: true })
    await pressOnPanel('Save')
    await screen.findByText('Saved 12:07–12:37')
    await tapBubble()
    expect(frames().panel).toMatchObject({ width: 292, takesKeyboard: false })
  })

  test('gives the keyboard up on Back', async () => {
    const { device, frames, typeNote } = await openCard()
    await measurePanel(292, 330)
    await typeNote('The key idea', { skipBlur: true })
    await act(() => device.emit('typingEnded'))
    expect(frames().panel.takesKeyboard).toBe(false)
  })

  test.each([
    ['left', 62],
    ['right', 6]
  ])('stays on screen beside a bubble in the lower %s corner', async (edge, x) => {
    const { frames } = await openCard({ flags: { bubblePosition: { edge, height: 1 } } })
    await measurePanel(292, 330)
    expect(frames().panel).toMatchObject({ x, y: 304 })
  })
})
