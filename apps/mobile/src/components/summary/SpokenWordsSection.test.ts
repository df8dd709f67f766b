import { addClip } from '@test/clips'
import { fill, press } from '@test/controls'
import { ENTROPY, failingWith, hanging } from '@test/fakeYouTube'
import { openApp } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'

const SRT = '1\n00:01:02,000 --> 00:01:05,000\nFrom the file.'

/** Opens a linked clip at 1:00–1:30. */
async function openClip({ pasted, ...options } = {}) {
  const app = await openApp({
    ...options,
    seed: async (library) => {
      const id = await addClip(library, ENTROPY)
      if (pasted) await library.clips.pasteSpokenWords(id, pasted)
      return `/clip/${id}`
    }
  })
  const [clip] = await app.library.clips.list({})
  const relink = () =>
    act(() => app.library.clips.setLink(clip.id, { youtubeVideoId: 'another0001' }))
  return { ...app, relink, trim: (range) => act(() => app.library.clips.edit(clip, range)) }
}

/** Trim by words shows the same line, above the clip's words. */
const findWords = async (text) => (await screen.findAllByText(text)).at(-1)

async function pasteWords(text) {
  await press('Paste words')
  await fill('What is said in this clip', text)
  await press('Save words')
}

describe('captions', () => {
  test('appear by themselves', async () => {
    await openClip({ youtube: {} })
    expect(await findWords('Heat flows.')).toBeVisible()
  })

  test('are said to be on their way', async () => {
    await openClip({ youtube: { captions: hanging } })
    expect(await screen.findByText('Getting the words from YouTube…')).toBeVisible()
  })

  test('come after a yes to the question', async () => {
    await openClip()

    await press('Get words')
    await press('Yes, ask YouTube')

    expect(await findWords('Heat flows.')).toBeVisible()
  })

  test('are not asked for after a no', async () => {
    const { phone } = await openClip()

    await press('Get words')
    await press('No thanks')

    expect(await screen.findByText(/off in Settings/)).toBeVisible()
    expect(phone.youtube.captions).not.toHaveBeenCalled()
  })

  test('that do not exist are said not to', async () => {
    await openClip({ youtube: { captions: failingWith('no-captions') } })
    expect(await screen.findByText('This video has no captions.')).toBeVisible()
  })

  test('that are blocked say when they are tried again', async () => {
    await openClip({ youtube: { captions: failingWith('youtube-blocked') } })
    expect(await screen.findByText(/turning Cuepin away.* tries again at \d/)).toBeVisible()
  })

  test('that were blocked come at Try again', async () => {
    const { phone } = await openClip({ youtube: { captions: failingWith('youtube-blocked') } })
    await screen.findByText(/turning Cuepin away/)
    phone.youtube.captions = async () => [{ startMs: 60_000, text: 'At last.' }]

    await press('Try again')

    expect(await findWords('At last.')).toBeVisible()
  })

  test('follow a trim that is made offline', async () => {
    const { network, trim } = await openClip({ youtube: {} })
    await findWords('Heat flows.')
    await act(() => network.setOnline(false))

    await trim({ endMs: 95_000 })

    expect(await screen.findByText('Heat flows. Order fades.')).toBeVisible()
  })

  test('are copied as a quote with its citation', async () => {
    const { clipboard } = await openClip({ youtube: {} })
    await press('Copy quote')
    expect(await clipboard.paste()).toBe('“Heat flows.” (Open Physics, 2024, 1:00)')
  })
})

test('a clip whose link is being searched for says so', async () => {
  await openApp({
    youtube: { search: hanging },
    seed: async (library) => `/clip/${await addClip(library, { durationMs: 600_000 })}`
  })
  expect(await screen.findByText('Looking for the video on YouTube…')).toBeVisible()
})

describe('pasted words', () => {
  test('lose the times and labels of YouTube’s panel', async () => {
    await openClip()
    await pasteWords('1:001 minuteWatch the dough\n1:041 minute, 4 secondsnot the clock')
    expect(await screen.findByText('Watch the dough not the clock')).toBeVisible()
  })

  test('that are too many are refused with the limit', async () => {
    await openClip()
    await pasteWords('word '.repeat(20_001))
    expect(await screen.findByText(/holds at most 100,000 characters/)).toBeVisible()
  })

  test('are out of date once the clip has moved', async () => {
    const { trim } = await openClip({ pasted: 'What I heard' })
    await trim({ startMs: 300_000, endMs: 330_000 })
    expect(await screen.findByText('Out of date')).toBeVisible()
  })

  test('cannot be quoted as another video’s', async () => {
    const { relink } = await openClip({ pasted: 'What I heard' })

    await relink()

    expect(await screen.findByText(/when the clip had another link/)).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Copy quote' })).toBeNull()
  })

  test('that still fit are taken for the new range', async () => {
    const { trim } = await openClip({ pasted: 'What I heard' })
    await trim({ endMs: 91_000 })

    await press('They still fit')

    expect(await screen.findByText('Pasted by you for 1:00–1:31')).toBeVisible()
  })
})

describe('Add transcript', () => {
  test('takes a subtitle file', async () => {
    const { files } = await openClip()
    files.pick.mockResolvedValue({ size: SRT.length, bytes: async () => Buffer.from(SRT) })

    await press('Add transcript')
    await press('Choose a file')

    expect(await findWords('From the file.')).toBeVisible()
  })

  test('says why text with no times is of no use', async () => {
    const { clipboard } = await openClip()
    await clipboard.copy('https://youtu.be/entropy0001')

    await press('Add transcript')
    await press('Paste from clipboard')

    expect(await screen.findByText(/no timed lines/)).toBeVisible()
  })
})
