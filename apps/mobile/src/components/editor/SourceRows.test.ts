import { addClip } from '@test/clips'
import { fill, press } from '@test/controls'
import { openEditor } from '@test/editor'
import { act, screen } from '@testing-library/react-native'

test('Copy citation copies the clip as it is on screen, in one tap', async () => {
  const { phone } = await openEditor()
  await fill('Start', '1:05.8')
  await press(/Copy citation/)
  expect(await phone.clipboard.paste()).toBe(
    'Entropy – Open Physics – 1:05–1:30 – https://youtu.be/Sample00001?t=65'
  )
})

test("Open in YouTube opens the video at the clip's start", async () => {
  const { phone } = await openEditor()
  await press(/Open in YouTube/)
  expect(phone.browser.openLink).toHaveBeenCalledWith('https://youtu.be/Sample00001?t=60')
})

test('another link moves the clip to that video', async () => {
  await openEditor()
  await press(/Video link/)
  await fill('New link', 'https://www.youtube.com/watch?v=Sample00003')
  await press('Use this link')
  expect(await screen.findByRole('heading', { name: /J-cuts/ })).toBeVisible()
})

test('a wrong link can be corrected for all of its clips at once', async () => {
  const { library } = await openEditor()
  await act(() => addClip(library, { startMs: 120_000 }))
  await press(/Video link/)
  await fill('New link', 'https://www.youtube.com/watch?v=Sample00003')
  await press('Use it for all 2 clips')
  await screen.findByRole('heading', { name: /J-cuts/ })
  expect(await library.clips.ids({ youtubeVideoId: 'Sample00003' })).toHaveLength(2)
})
