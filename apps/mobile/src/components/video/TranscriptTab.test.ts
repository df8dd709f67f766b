import { addClip, addTranscript } from '@test/clips'
import { button, fill, findButton, press, pressBack } from '@test/controls'
import { openApp } from '@test/openApp'
import { fireEvent, screen } from '@testing-library/react-native'

const youtubeVideoId = 'Sample00001'

/** Opens the transcript of a video with a clip at 0:00–0:10. */
async function openTranscript({ hasTranscript = true } = {}) {
  const app = await openApp({
    route: `/video/${youtubeVideoId}`,
    seed: async (library) => {
      await addClip(library, { youtubeVideoId, startMs: 0, endMs: 10_000 })
      if (hasTranscript) await addTranscript(library, youtubeVideoId)
    }
  })
  await app.user.press(await screen.findByRole('tab', { name: 'Transcript' }))
  return app
}

test('a tap on a line plays from there', async () => {
  await openTranscript()

  await press('0:20, Line 4')

  expect(screen.getByText('Playing at 0:20')).toBeVisible()
})

test('the lines of a clip are marked, and no others', async () => {
  await openTranscript()

  expect(await findButton('0:05, Line 1, in a clip')).toBeVisible()
  expect(button('0:10, Line 2')).toBeVisible()
})

test.each([
  ['first and then last', ['0:15, Line 3', '0:25, Line 5']],
  ['last and then first', ['0:25, Line 5', '0:15, Line 3']]
])('lines chosen %s make a clip of exactly those words', async (_order, lines) => {
  const { user } = await openTranscript()
  await press('Select lines')

  for (const line of lines) await press(line)
  await press('Save clip')

  await user.press(await screen.findByRole('tab', { name: 'Clips (2)' }))
  expect(await findButton(/“Line 3 Line 4 Line 5”.*0:15–0:30/)).toBeVisible()
})

test('Back ends a selection of lines and stays on the page', async () => {
  const { user } = await openTranscript()
  await user.longPress(await findButton('0:15, Line 3'))
  await screen.findByText('Now choose the last line')

  await pressBack()

  expect(button('0:15, Line 3')).not.toBeSelected()
})

test('a search steps through its matches', async () => {
  await openTranscript()
  await press('Search the transcript')
  await fill('Words to find', 'LINE 5')
  await screen.findByText('1 of 11')

  await press('Previous match')

  expect(screen.getByText('11 of 11')).toBeVisible()
})

test('a scroll by hand offers the way back to the player', async () => {
  await openTranscript()

  await fireEvent(await screen.findByTestId('transcript'), 'scrollBeginDrag')

  expect(button('Follow the video')).toBeVisible()
})

test('a video with no transcript offers to add one', async () => {
  await openTranscript({ hasTranscript: false })

  expect(await findButton('Add transcript')).toBeVisible()
})
