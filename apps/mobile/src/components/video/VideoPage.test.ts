import { addClip, addTranscript } from '@test/clips'
import { button, fill, findButton, findField, press } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, fireEvent, screen } from '@testing-library/react-native'

const youtubeVideoId = 'Sample00001'

/** Opens the page of a video with clips at 0:10 and 5:00, by two taps from the Library. */
async function openVideo(video = { youtubeVideoId }) {
  const app = await openApp({
    seed: async (library) => {
      await addClip(library, { ...video, startMs: 300_000, note: 'The fridge' })
      await addClip(library, { ...video, startMs: 10_000, endMs: 20_000 })
    }
  })
  await app.user.press(await screen.findByRole('tab', { name: 'Videos' }))
  await press(/Entropy.*2 clips/)
  await screen.findByRole('tab', { name: 'Clips (2)' })
  return app
}

test('a clip plays at the third tap from the Library', async () => {
  await openVideo()

  await press(/The fridge/)

  expect(screen.getByText('Playing at 5:00')).toBeVisible()
})

test('the clips are in playing order', async () => {
  await openVideo()

  const ranges = await screen.findAllByText(/^\d:\d\d–/)

  expect(ranges.map(({ props }) => props.children)).toEqual(['0:10–0:20', '5:00–5:30'])
})

test('a clip with no note is headed by its first words', async () => {
  const { library } = await openVideo()

  await act(() => addTranscript(library, youtubeVideoId))

  expect(await screen.findByText('“Line 2 Line 3”')).toBeVisible()
})

test('Clip here keeps the moment that the player is at', async () => {
  await openVideo()
  await press('Forward 10 s')

  await press('Clip here')

  expect(await findButton(/No note.*0:17–0:47/)).toBeVisible()
})

test('a double tap on Clip here makes one clip', async () => {
  const { library } = await openVideo()

  await fireEvent.press(button('Clip here'))
  await fireEvent.press(button('Clip here'))

  await screen.findAllByText(/^Saved/)
  expect(await library.clips.count({})).toBe(3)
})

test("Play all plays the video's clips from the first", async () => {
  await openVideo()

  await press('Play all')

  expect(await screen.findByText('Playing at 0:10')).toBeVisible()
  expect(screen.getByText(/1 of 2/)).toBeVisible()
})

test("a clip's menu opens it in the editor", async () => {
  await openVideo()

  await press('Options for 5:00–5:30')
  await press(/Edit clip/)

  expect(await findField('Start')).toHaveDisplayValue('5:00')
})

test('selected clips can be deleted', async () => {
  await openVideo()
  await press('Select clips')
  await press('Select all')

  await press('Delete')

  expect(await screen.findByText(/No clips yet/)).toBeVisible()
})

test('the page goes with its clips when a link that Cuepin found is removed', async () => {
  await openApp({
    route: `/video/${youtubeVideoId}`,
    seed: async (library) => {
      const seen = { title: 'Entropy', channel: 'Open Physics', durationMs: 600_000 }
      await addClip(library, seen)
      await library.videos.saveFacts({ ...seen, youtubeVideoId })
    }
  })
  await press('Video options')

  await press('Not this video')
  await press('Close')

  expect(await findButton('Add link')).toBeVisible()
})

describe('with no link', () => {
  test('a tap opens the clip, since it cannot play', async () => {
    await openVideo({})

    await press(/The fridge/)

    expect(await findField('Start')).toHaveDisplayValue('5:00')
  })

  test('a pasted link brings the player', async () => {
    await openVideo({})
    await press('Add link')

    await fill(/Link missing/, 'youtu.be/entropy0001')
    await press('Use this link')

    expect(await screen.findByText('Paused at 0:10')).toBeVisible()
  })
})

test('a video that is not in the library says so', async () => {
  await openApp({ route: '/video/unknown0001' })

  expect(await screen.findByText('This video is gone')).toBeVisible()
})
