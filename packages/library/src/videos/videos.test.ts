import { describe, expect, test } from 'vitest'
import { testLibrary, tides, YOUTUBE_ID } from '../../test/testLibrary.ts'

const watchPage = { ...tides, youtubeVideoId: YOUTUBE_ID }

async function libraryWithLinkedClip() {
  const library = await testLibrary()
  await library.addClip({ video: watchPage })
  return { ...library, shown: () => library.videos.get(YOUTUBE_ID) }
}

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

test('by title, the clips of one video follow each other by start, however each got its link', async () => {
  const { addClip, notesOf } = await testLibrary()
  await addClip({ video: watchPage, startMs: 10_000, note: 'first' })
  await addClip({ video: watchPage, startMs: 30_000, note: 'third' })
  const typed = { youtubeVideoId: YOUTUBE_ID, title: 'About the sea' }
  await addClip({ video: typed, source: 'manual', startMs: 20_000, note: 'second' })

  expect(await notesOf({ sort: 'title' })).toEqual(['first', 'second', 'third'])
})

test('a search finds a clip by a title that arrived later', async () => {
  const { addClip, clips, videos } = await testLibrary()
  const { id } = await addClip({ video: { youtubeVideoId: YOUTUBE_ID }, source: 'manual' })
  await clips.ids({ search: 'currents' })

  await videos.saveFacts({ youtubeVideoId: YOUTUBE_ID, title: 'Currents' })

  expect(await clips.ids({ search: 'currents' })).toEqual([id])
})

test('a video that was only watched leaves no trace', async () => {
  const { videos, sync } = await testLibrary()

  await videos.saveFacts(watchPage)

  expect(await sync.unsynced()).toMatchObject({ pending: 0 })
})

test.each([
  ['had its link', { video: { youtubeVideoId: YOUTUBE_ID }, source: 'manual' }],
  ['had no link', {}]
])('watching a video leaves no trace if its one clip, which %s, is deleted', async (_had, clip) => {
  const { addClip, clips, videos } = await testLibrary()
  await clips.remove([(await addClip(clip)).id])

  await videos.saveFacts(watchPage)

  expect(await videos.knownFacts(YOUTUBE_ID)).toMatchObject({ title: '', durationMs: null })
})

test('a watch page fills in the upload date of a linked video', async () => {
  const { videos, shown } = await libraryWithLinkedClip()

  await videos.saveFacts({ ...watchPage, uploadedOn: '2024-03-05' })

  expect((await shown()).uploadedOn).toBe('2024-03-05')
})

test("a player's length replaces one that is far from it", async () => {
  const { videos, shown } = await libraryWithLinkedClip()

  await videos.saveFacts({ youtubeVideoId: YOUTUBE_ID, durationMs: 900_000 })

  expect((await shown()).durationMs).toBe(900_000)
})

test("a cleared upload date stays cleared when YouTube's comes again", async () => {
  const { videos, shown } = await libraryWithLinkedClip()
  await videos.saveFacts({ ...watchPage, uploadedOn: '2024-03-05' })
  await videos.correct(YOUTUBE_ID, { uploadedOn: null })

  await videos.saveFacts({ ...watchPage, uploadedOn: '2024-03-05' })

  expect((await shown()).uploadedOn).toBeNull()
})

test("a corrected title serves the video's later clips", async () => {
  const { addClip, videos } = await libraryWithLinkedClip()
  await videos.correct(YOUTUBE_ID, { title: 'Week 3' })

  const added = await addClip({ video: { youtubeVideoId: YOUTUBE_ID, title: '' }, source: 'share' })

  expect(added.video.title).toBe('Week 3')
})

test('clearing a corrected title gives the original back', async () => {
  const { videos, shown } = await libraryWithLinkedClip()
  await videos.correct(YOUTUBE_ID, { title: 'Week 3' })

  await videos.correct(YOUTUBE_ID, { title: '' })

  expect((await shown()).title).toBe('Tides')
})

describe('a title that was corrected before the link came', () => {
  async function renamedAndLinked(link = watchPage) {
    const library = await testLibrary()
    const capture = await library.addClip()
    await library.videos.correct(capture.video.id, { title: 'Week 3' })
    await library.clips.setLink(capture.id, link)
    return { ...library, capture }
  }

  test('stays', async () => {
    const { clips, capture } = await renamedAndLinked()

    expect((await clips.get(capture.id)).video.title).toBe('Week 3')
  })

  test("serves the video's other clips", async () => {
    const { addClip } = await renamedAndLinked()

    expect((await addClip({ video: watchPage })).video.title).toBe('Week 3')
  })

  test("does not reach a wrong video's clips, even if it has the same title", async () => {
    const nextYears = { ...watchPage, youtubeVideoId: 'Other000001', durationMs: 900_000 }
    const { addClip } = await renamedAndLinked(nextYears)

    expect((await addClip({ video: nextYears })).video.title).toBe('Tides')
  })

  test('no longer finds the other clips in a search once the link is removed', async () => {
    const { addClip, clips, capture } = await renamedAndLinked()
    await addClip({ video: watchPage })
    await clips.ids({ search: 'week' })

    await clips.setLink(capture.id, null)

    expect(await clips.ids({ search: 'week' })).toEqual([capture.id])
  })

  test('can be cleared', async () => {
    const { clips, videos, capture } = await renamedAndLinked()

    await videos.correct(YOUTUBE_ID, { title: '' })

    expect((await clips.get(capture.id)).video.title).toBe('Tides')
  })
})
