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

    await clips.setLink(first.id, RIGHT, { onlyThisClip: true })

    expect(await clips.ids({ youtubeVideoId: WRONG.youtubeVideoId })).toEqual([second.id])
  })

  test('is not moved by a later change to the others', async () => {
    const { clips, first, second, videoOf } = await wronglyLinked()
    await clips.setLink(first.id, RIGHT, { onlyThisClip: true })

    await clips.setLink(second.id, null)

    expect(await videoOf(first)).toMatchObject(RIGHT)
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

test.each([
  ['a new link', RIGHT, {}],
  ['a new link for one clip', RIGHT, { onlyThisClip: true }],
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
