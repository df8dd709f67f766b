import { field, fill, press } from '@test/controls'
import { openEditor } from '@test/editor'
import { screen } from '@testing-library/react-native'

const LINK_MISSING = 'Link missing – paste or share link'
const CAPTURED = { youtubeVideoId: null, channel: 'Open Physics Course' }

async function pasteLink() {
  const { phone } = await openEditor(CAPTURED)
  await phone.clipboard.copy('https://youtu.be/Sample00001?si=tracking&t=5')
  await press('Paste')
  await press('Use this link')
}

test("a pasted link shows with the clip's start, and nothing else of what was pasted", async () => {
  await pasteLink()
  expect(await screen.findByText('https://youtu.be/Sample00001?t=60')).toBeVisible()
})

test('a pasted link makes a captured clip playable from its own start', async () => {
  await pasteLink()
  await press('Play clip')
  expect(screen.getByText('Playing at 1:00')).toBeVisible()
})

test('a link that is no video is refused with the reason, and stays in the field', async () => {
  await openEditor(CAPTURED)
  await fill(LINK_MISSING, 'youtube.com/playlist?list=PL1')
  await press('Use this link')
  expect(await screen.findByText('That is a playlist. Open one video and share it')).toBeVisible()
  expect(field(LINK_MISSING)).toHaveDisplayValue('youtube.com/playlist?list=PL1')
})

test('leaving with a link that was never used offers to save it', async () => {
  const { saved } = await openEditor(CAPTURED)
  await fill(LINK_MISSING, 'youtu.be/Sample00001')
  await press('Back')
  await screen.findByText('Save your changes?')
  await press('Save')
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible()
  expect((await saved()).video.youtubeVideoId).toBe('Sample00001')
})
