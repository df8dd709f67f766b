import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { testLibrary, testServer, YOUTUBE_ID } from '../../test/testLibrary.ts'

const videosOf = async (library, query = {}) => (await library.videos.page(query)).videos
const titlesOf = async (library, query) =>
  (await videosOf(library, query)).map(({ video }) => video.title)

async function libraryWith(clips) {
  const library = await testLibrary()
  for (const { title, ...clip } of clips) await library.addClip({ video: { title }, ...clip })
  return library
}

test('the video that was clipped last comes first', async () => {
  const library = await libraryWith([{ title: 'Tides' }, { title: 'Lava' }, { title: 'Tides' }])

  expect(await titlesOf(library)).toEqual(['Tides', 'Lava'])
})

test('by title, the marks before a title do not count', async () => {
  const library = await libraryWith([{ title: '¿Qué?' }, { title: '[4K] Reef' }, { title: 'Lava' }])

  expect(await titlesOf(library, { sort: 'title' })).toEqual(['[4K] Reef', 'Lava', '¿Qué?'])
})

test('a video has its count of clips and the time of its last', async () => {
  const library = await libraryWith([{ title: 'Tides' }])
  const last = await library.addClip()

  expect(await videosOf(library)).toMatchObject([{ clipCount: 2, lastClippedAt: last.createdAt }])
})

test('a video whose clips are all deleted is not listed', async () => {
  const library = await libraryWith([{ title: 'Lava' }])
  await library.clips.remove([(await library.addClip()).id])

  expect(await titlesOf(library)).toEqual(['Lava'])
})

test('a search finds a video by a clip that is not its newest', async () => {
  const library = await libraryWith([
    { title: 'Tides', note: 'The neap tide' },
    { title: 'Tides' },
    { title: 'Lava' }
  ])

  expect(await videosOf(library, { search: 'neap' })).toMatchObject([
    { video: { title: 'Tides' }, clipCount: 2, matchCount: 1 }
  ])
})

test('a board shows the videos that have a clip on it', async () => {
  const library = await libraryWith([{ title: 'Lava' }])
  const boardId = await library.addBoard('Exam')
  await library.addClip({ boardId })
  await library.addClip()

  expect(await titlesOf(library, { boardId })).toEqual(['Tides'])
})

test('a video that two devices added is listed once', async () => {
  const api = testServer()
  const [phone, desktop] = [await testLibrary({ api }), await testLibrary({ api })]
  await phone.addClip({ source: 'manual', video: { youtubeVideoId: YOUTUBE_ID } })
  await desktop.addClip({ source: 'manual', video: { youtubeVideoId: YOUTUBE_ID, title: 'Sea' } })
  await phone.sync.run()
  await desktop.sync.run()

  expect(await videosOf(desktop)).toMatchObject([{ clipCount: 2 }])
})

test.each(['newest', 'title'])('the pages by %s hold each video once', async (sort) => {
  const library = await libraryWith(range(60).map((number) => ({ title: `Part ${number % 30}` })))

  const first = await library.videos.page({ sort })
  const second = await library.videos.page({ sort }, first.next)

  const titles = [...first.videos, ...second.videos].map(({ video }) => video.title)
  expect(titles.toSorted()).toEqual(
    range(30)
      .map((number) => `Part ${number}`)
      .toSorted()
  )
})
