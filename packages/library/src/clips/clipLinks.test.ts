import { describe, expect, test } from 'vitest'
import { testLibrary, testServer, tides, YOUTUBE_ID } from '../../test/testLibrary.ts'

const RIGHT = { youtubeVideoId: YOUTUBE_ID }
const WRONG = {
  youtubeVideoId: 'Lava0000001',
  title: 'Lava',
  channel: 'Geology',
  durationMs: 968_000,
  uploadedOn: '2020-01-01'
}

/** Two captures of Tides, at 1:00 and 2:00, that have Lava's link. */
async function wronglyLinked() {
  const library = await testLibrary()
  const second = await library.addClip({ startMs: 120_000 })
  const first = await library.addClip({ startMs: 60_000 })
  await library.clips.setLink(first.id, WRONG)
  const videoOf = async ({ id }) => (await library.clips.get(id)).video
  return { ...library, first, second, videoOf }
}

test('a first link serves every clip of the video', async () => {
  const { videoOf, second } = await wronglyLinked()

  expect(await videoOf(second)).toMatchObject(WRONG)
})

test('a link serves the captures of two devices whose players differ on the length', async () => {
  const api = testServer()
  const [phone, tablet] = [await testLibrary({ api }), await testLibrary({ api })]
  const { id } = await phone.addClip()
  await tablet.addClip({ video: { durationMs: 601_000 } })
  for (const device of [tablet, phone]) await device.sync.run()

  await phone.clips.setLink(id, RIGHT)

  expect(await phone.clips.ids(RIGHT)).toHaveLength(2)
})

test('a change names the clips that it moves, by start', async () => {
  const { clips, second } = await wronglyLinked()

  const change = await clips.setLink(second.id, RIGHT)

  expect(change.clips).toMatchObject([{ startMs: 60_000 }, { startMs: 120_000 }])
})

test.each([
  ['replaced', RIGHT],
  ['removed', null]
])('a wrong link that is %s leaves none of its facts behind', async (_how, link) => {
  const { clips, first, videoOf } = await wronglyLinked()

  await clips.setLink(first.id, link)

  expect(await videoOf(first)).toMatchObject({ ...tides, ...link })
})

describe('a clip that is changed alone', () => {
  test('leaves the others with their link', async () => {
    const { clips, first, second } = await wronglyLinked()

    await clips.setLink(first.id, RIGHT, { scope: 'thisClip' })

    expect(await clips.ids({ youtubeVideoId: WRONG.youtubeVideoId })).toEqual([second.id])
  })

  test('is not moved by a later change to the others', async () => {
    const { clips, first, second, videoOf } = await wronglyLinked()
    await clips.setLink(first.id, RIGHT, { scope: 'thisClip' })

    await clips.setLink(second.id, null)

    expect(await videoOf(first)).toMatchObject(RIGHT)
  })
})

describe('a change for every clip with the link', () => {
  const EVERY_CLIP = { scope: 'everyClip' }

  async function withImportedClips() {
    const library = await wronglyLinked()
    const imported = { video: WRONG, startMs: 0, endMs: 5000, note: '' }
    await library.clips.addMany({ clips: Array(120).fill(imported), boardId: null, laterCount: 0 })
    return library
  }

  test('moves the imported clips and the captures together', async () => {
    const { clips, first } = await withImportedClips()

    await clips.setLink(first.id, RIGHT, EVERY_CLIP)

    expect(await clips.ids(RIGHT)).toHaveLength(122)
  })

  test('can be undone', async () => {
    const { clips, first } = await withImportedClips()

    await clips.undoLinkChange(await clips.setLink(first.id, RIGHT, EVERY_CLIP))

    expect(await clips.ids({ youtubeVideoId: WRONG.youtubeVideoId })).toHaveLength(122)
  })
})

describe('a clip that was added with a wrong link', () => {
  async function titleOnceCorrected(title) {
    const { addClip, clips, videos } = await testLibrary()
    const { id } = await addClip({ source: 'manual', video: { ...WRONG, title } })
    await videos.saveFacts(WRONG)
    await clips.setLink(id, RIGHT)
    return (await clips.get(id)).video.title
  }

  test('loses the title that the link gave it', async () => {
    expect(await titleOnceCorrected('Lava')).toBe('')
  })

  test('keeps a title that was typed', async () => {
    expect(await titleOnceCorrected('About the sea')).toBe('About the sea')
  })

  test('gets the row that it would have had with the right one', async () => {
    const { addClip, clips, videos } = await testLibrary()
    const lookedUp = { ...RIGHT, title: tides.title, channel: tides.channel, durationMs: null }
    const careful = await addClip({ source: 'manual', video: lookedUp })
    const careless = await addClip({ source: 'manual', video: WRONG })
    await videos.saveFacts(WRONG)

    await clips.setLink(careless.id, lookedUp)

    expect((await clips.get(careless.id)).videoId).toBe(careful.videoId)
  })
})

describe('a rename under a wrong link', () => {
  async function renamed() {
    const library = await wronglyLinked()
    const lavaClip = await library.addClip({ video: WRONG })
    await library.videos.correct(WRONG.youtubeVideoId, { title: 'Week 3' })
    return { ...library, lavaClip }
  }

  test('is offered for undoing', async () => {
    const { clips, first } = await renamed()

    expect(await clips.previewLinkChange(first.id)).toMatchObject({ hasCorrections: true })
  })

  test('can be undone with the change of link', async () => {
    const { clips, first, lavaClip, videoOf } = await renamed()

    await clips.setLink(first.id, RIGHT, { undoCorrections: true })

    expect((await videoOf(lavaClip)).title).toBe('Lava')
  })
})

describe('a correction that the other video had before the wrong link', () => {
  async function correctedEarlier() {
    const { addClip, clips, videos } = await testLibrary()
    await addClip({ video: WRONG })
    const { id } = await addClip()
    await videos.correct(WRONG.youtubeVideoId, { channel: 'Dr Reed' })
    await clips.setLink(id, WRONG)
    return { clips, videos, id }
  }

  test('is not offered for undoing', async () => {
    const { clips, id } = await correctedEarlier()

    expect(await clips.previewLinkChange(id)).toMatchObject({ hasCorrections: false })
  })

  test('stays when a later rename is undone', async () => {
    const { clips, videos, id } = await correctedEarlier()
    await videos.correct(WRONG.youtubeVideoId, { title: 'Week 3' })

    await clips.setLink(id, RIGHT, { undoCorrections: true })

    const lava = await videos.get(WRONG.youtubeVideoId)
    expect(lava).toMatchObject({ title: 'Lava', channel: 'Dr Reed' })
  })
})

test.each([
  ['a new link', RIGHT, {}],
  ['a new link for one clip', RIGHT, { scope: 'thisClip' }],
  ['a removal', null, {}],
  ['undoing a rename', RIGHT, { undoCorrections: true }]
])('after Undo of %s, every clip shows its video as before', async (_change, link, options) => {
  const { clips, videos, first } = await wronglyLinked()
  await videos.correct(WRONG.youtubeVideoId, { title: 'Week 3' })
  const shown = async () => (await clips.list({})).map(({ video }) => video)
  const before = await shown()

  await clips.undoLinkChange(await clips.setLink(first.id, link, options))

  expect(await shown()).toEqual(before)
})
