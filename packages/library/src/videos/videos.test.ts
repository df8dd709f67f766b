import { describe, expect, test } from 'vitest'
import { testLibrary, testServer, tides, YOUTUBE_ID } from '../../test/testLibrary.ts'

async function shareAVideo(first, second) {
  const { addClip } = await testLibrary()
  return (
    (await addClip({ video: first, startMs: 0 })).videoId ===
    (await addClip({ video: second, startMs: 0 })).videoId
  )
}

test.each([
  ['the same title and channel', {}, {}],
  ['durations 2 s apart', {}, { durationMs: 602_000 }],
  ['one unknown duration', {}, { durationMs: null }],
  ['titles that differ in their spaces', { title: 'Neap\u00a0 tides ' }, { title: 'Neap tides' }],
  ['an accent encoded in two ways', { title: 'Mare\u0301es' }, { title: 'Mar\u00e9es' }],
  ['direction marks around one channel', {}, { channel: '\u202aOcean Lectures\u202c\u200f' }],
  ['a link on the first only', { youtubeVideoId: YOUTUBE_ID }, {}],
  [
    'one link and two titles',
    { youtubeVideoId: YOUTUBE_ID },
    { youtubeVideoId: YOUTUBE_ID, title: 'Marées' }
  ]
])('two clips with %s share a video', async (_case, first, second) => {
  expect(await shareAVideo(first, second)).toBe(true)
})

test.each([
  ['different channels', {}, { channel: 'Other' }],
  ["an ad's duration on one", {}, { durationMs: 15_000 }],
  ['different links', { youtubeVideoId: YOUTUBE_ID }, { youtubeVideoId: 'Other000001' }],
  ['no title and no duration', { title: '', durationMs: null }, { title: '', durationMs: null }]
])('two clips with %s have a video each', async (_case, first, second) => {
  expect(await shareAVideo(first, second)).toBe(false)
})

test('a capture that fits two linked videos takes neither link', async () => {
  const { addClip } = await testLibrary()
  await addClip({ video: { youtubeVideoId: YOUTUBE_ID } })
  await addClip({ video: { youtubeVideoId: 'Other000001' } })

  expect((await addClip()).video.youtubeVideoId).toBeNull()
})

test('a capture goes to the video of its own length, before one whose length is unknown', async () => {
  const { addClip } = await testLibrary()
  const { videoId } = await addClip()
  await addClip({ video: { youtubeVideoId: YOUTUBE_ID, durationMs: null } })

  expect((await addClip()).videoId).toBe(videoId)
})

test('a live stream does not take the link of one of the recordings with its title', async () => {
  const { addClip } = await testLibrary()
  await addClip({ video: { youtubeVideoId: YOUTUBE_ID } })
  await addClip({ video: { durationMs: 900_000 } })

  expect((await addClip({ video: { durationMs: null } })).video.youtubeVideoId).toBeNull()
})

test('a tap during an ad does not shorten the video once both are linked', async () => {
  const { addClip, clips } = await testLibrary()
  const duringAd = await addClip({ video: { durationMs: 15_000 }, startMs: 0 })
  const { id } = await addClip({ video: { youtubeVideoId: YOUTUBE_ID } })
  await clips.setLink(duringAd.id, { youtubeVideoId: YOUTUBE_ID })

  expect((await clips.get(id)).video.durationMs).toBe(600_000)
})

describe('two rows for one video, made on two devices,', () => {
  async function libraryWithTwins() {
    const api = testServer()
    const [phone, desktop] = [await testLibrary({ api }), await testLibrary({ api })]
    const video = { youtubeVideoId: YOUTUBE_ID }
    const clip = await phone.addClip({ video, startMs: 10_000, note: 'first' })
    await phone.addClip({ video, startMs: 30_000, note: 'third' })
    await desktop.addClip({ video: { ...video, title: 'Marées' }, startMs: 20_000, note: 'second' })
    await desktop.sync.run()
    await phone.sync.run()
    return { ...phone, videoId: clip.videoId }
  }

  test('list their clips together, by start', async () => {
    const { notesOf, videoId } = await libraryWithTwins()
    expect(await notesOf({ videoId, sort: 'title' })).toEqual(['first', 'second', 'third'])
  })

  test('are both found by the title that they show', async () => {
    const { clips } = await libraryWithTwins()
    expect(await clips.ids({ search: 'tides' })).toHaveLength(3)
  })

  test('show as one video', async () => {
    const { clips } = await libraryWithTwins()
    expect((await clips.list({})).map(({ video }) => video.id)).toEqual(Array(3).fill(YOUTUBE_ID))
  })
})

test('the videos that need a link are those with clips and none', async () => {
  const { addClip, clips, videos } = await testLibrary()
  await addClip()
  const newest = await addClip()
  await addClip({ video: { title: 'Linked', youtubeVideoId: YOUTUBE_ID } })
  await clips.remove([(await addClip({ video: { title: 'Emptied' } })).id])

  expect(await videos.withoutLink()).toMatchObject([
    { title: 'Tides', clipCount: 2, newestClipId: newest.id }
  ])
})

test("a watch page links the bubble's clips that have its title, channel and length", async () => {
  const { addClip, clips, videos } = await testLibrary()
  const { id } = await addClip()
  await addClip({ video: { durationMs: 900_000 } })
  await videos.saveFacts({ ...tides, youtubeVideoId: YOUTUBE_ID })

  expect(await clips.ids({ youtubeVideoId: YOUTUBE_ID })).toEqual([id])
})

test('a watch page fills in the upload date of a video that is already linked', async () => {
  const { addClip, clips, videos } = await testLibrary()
  const { id, video } = await addClip({ video: { youtubeVideoId: YOUTUBE_ID } })
  await videos.saveFacts({ ...video, uploadedOn: '2024-03-05' })

  expect((await clips.get(id)).video.uploadedOn).toBe('2024-03-05')
})

test('a watch page links a clip although its own title has odd spaces', async () => {
  const { addClip, clips, videos } = await testLibrary()
  const { id } = await addClip({ video: { title: 'Neap  tides' } })
  await videos.saveFacts({ ...tides, title: 'Neap  tides', youtubeVideoId: YOUTUBE_ID })

  expect(await clips.ids({ youtubeVideoId: YOUTUBE_ID })).toEqual([id])
})

test("a live stream's watch page does not link the clips of an earlier stream", async () => {
  const { addClip, clips, videos } = await testLibrary()
  await addClip()
  await videos.saveFacts({ ...tides, durationMs: null, youtubeVideoId: YOUTUBE_ID })

  expect(await clips.ids({ youtubeVideoId: YOUTUBE_ID })).toEqual([])
})
