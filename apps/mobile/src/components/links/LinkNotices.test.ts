import { addClip } from '@test/clips'
import { fill, findField, press } from '@test/controls'
import { openApp } from '@test/openApp'
import { screen } from '@testing-library/react-native'

const ENTROPY = { title: 'Entropy', channel: 'Open Physics', durationMs: 2_710_000 }

test('a clip at 30:00 of a video of 16:08 says that it lies past the end', async () => {
  await openApp()
  await press('Add a clip')
  await fill('Video link', 'https://youtu.be/Sample00006?t=1800')
  await press('Save')
  await press(/sourdough/)

  await press('Play clip')

  expect(
    await screen.findByText(/lies past the end of the video, which is 16:08 long/)
  ).toBeVisible()
})

test('"Not this video" removes a link that Cuepin found', async () => {
  await openApp({
    seed: async (library) => {
      const id = await addClip(library, ENTROPY)
      await library.videos.saveFacts({ ...ENTROPY, youtubeVideoId: 'Sample00001' })
      return `/clip/${id}`
    }
  })

  await press('Not this video')

  expect(await findField('Link missing – paste or share link')).toBeVisible()
})
