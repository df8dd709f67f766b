import { upsertOf } from '@cuepin/core'
import { addClip } from '@test/clips'
import { fill, press } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'

const PASSAGE = { youtubeVideoId: 'entropy0001', startMs: 60_000, endMs: 90_000 }
const QUOTE =
  '“Heat flows.”\nEntropy – Open Physics – 1:00–1:30 – https://youtu.be/entropy0001?t=60'

async function openClip({ youtube = true } = {}) {
  const app = await openApp({
    backend: { summaries: { features: async () => ({ summaries: true, youtube }) } },
    seed: async (library) => `/clip/${await addClip(library, PASSAGE)}`
  })
  const [clip] = await app.library.clips.list({})

  async function serverFinds(found) {
    const words = { ...PASSAGE, id: clip.id, source: 'captions', text: '', updatedAt: 0, ...found }
    await app.server.sync.push({ changes: [upsertOf('spokenWords', words)] })
    await act(() => jest.advanceTimersByTimeAsync(2000))
  }

  async function type(text) {
    await press('Paste words')
    await fill('What is said in this clip', text)
  }

  return { ...app, clip, serverFinds, type }
}

test('the captions appear by themselves once the server has them', async () => {
  const { serverFinds } = await openClip()
  expect(await screen.findByText('Getting the captions…')).toBeVisible()

  await serverFinds({ text: 'Heat flows.' })

  expect(await screen.findByText('Heat flows.')).toBeVisible()
})

test('a video with no captions says so', async () => {
  const { serverFinds } = await openClip()

  await serverFinds({ errorCode: 'no-captions' })

  expect(await screen.findByText('This video has no captions.')).toBeVisible()
})

test('a server with no YouTube access says so', async () => {
  await openClip({ youtube: false })

  expect(await screen.findByText('YouTube access is not set up on this server.')).toBeVisible()
})

test('a quote cites the range that its words are from, even after a trim', async () => {
  const { serverFinds, library, clip, clipboard } = await openClip()
  await serverFinds({ text: 'Heat flows.' })
  await act(() => library.clips.edit(clip, { startMs: 80_000 }))

  await press('Copy quote')

  expect(await clipboard.paste()).toBe(QUOTE)
})

test('a changed link hides the words of the old video', async () => {
  const { serverFinds, library, clip } = await openClip()
  await serverFinds({ text: 'Heat flows.' })
  await screen.findByText('Heat flows.')

  await act(() => library.clips.setLink(clip.id, { youtubeVideoId: 'another0001' }))

  expect(await screen.findByText('Getting the captions…')).toBeVisible()
  expect(screen.queryByText('Heat flows.')).toBeNull()
})

test('a pasted transcript is saved without its times', async () => {
  const { type } = await openClip({ youtube: false })

  await type('1:00\nWatch the dough\n1:04\nnot the clock')
  await press('Save words')

  expect(await screen.findByText('Watch the dough not the clock')).toBeVisible()
})

test('too many words are refused with the limit', async () => {
  const { type } = await openClip({ youtube: false })

  await type('word '.repeat(20_001))
  await press('Save words')

  expect(await screen.findByText(/holds at most 100,000 characters/)).toBeVisible()
})
