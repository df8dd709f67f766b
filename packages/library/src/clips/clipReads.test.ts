import { range } from 'es-toolkit'
import { describe, expect, test } from 'vitest'
import { testLibrary } from '../../test/testLibrary.ts'
import { NO_BOARD } from './clipQuery.ts'
import { CLIPS_PER_PAGE } from './clipReads.ts'

test('the newest clip comes first', async () => {
  const { addClip, notesOf } = await testLibrary()
  await addClip({ note: 'old' })
  await addClip({ note: 'new' })

  expect(await notesOf()).toEqual(['new', 'old'])
})

test.each([
  ['without regard to case or accents', ['Zinc', 'lava', 'Échos'], ['Échos', 'lava', 'Zinc']],
  ['their numbers by value', ['lecture 10', 'Lecture 2'], ['Lecture 2', 'lecture 10']]
])('titles sort %s', async (_rule, titles, inOrder) => {
  const { addClip, notesOf } = await testLibrary()
  for (const title of titles) await addClip({ video: { title }, note: title })

  expect(await notesOf({ sort: 'title' })).toEqual(inOrder)
})

test("by title, one video's clips follow each other by their start", async () => {
  const { addClip, notesOf } = await testLibrary()
  await addClip({ startMs: 90_000, note: 'late' })
  await addClip({ startMs: 50_000, note: 'other', video: { title: 'Waves' } })
  await addClip({ startMs: 10_000, note: 'early' })

  expect(await notesOf({ sort: 'title' })).toEqual(['early', 'late', 'other'])
})

test("a board's list has only its clips", async () => {
  const { addClip, addBoard, notesOf } = await testLibrary()
  const boardId = await addBoard('Thesis')
  await addClip({ boardId, note: 'filed' })
  await addClip({ note: 'loose' })

  expect(await notesOf({ boardId })).toEqual(['filed'])
})

test('"No board" also has the clips whose board has not arrived', async () => {
  const { addClip, addBoard, notesOf } = await testLibrary()
  await addClip({ boardId: await addBoard('Thesis'), note: 'filed' })
  await addClip({ note: 'loose' })
  await addClip({ boardId: crypto.randomUUID(), note: 'waiting' })

  expect(await notesOf({ boardId: NO_BOARD })).toEqual(['waiting', 'loose'])
})

describe.each(['newest', 'title'])('pages by %s', (sort) => {
  const idsOf = (...pages) => pages.flatMap((page) => page.clips.map(({ id }) => id))

  async function threePages() {
    const { addClip, clips } = await testLibrary()
    for (const index of range(CLIPS_PER_PAGE * 2 + 5))
      await addClip({ video: { title: `Part ${index % 7}` } })
    const first = await clips.page({ sort })
    const second = await clips.page({ sort }, first.next)
    return { clips, first, second, third: await clips.page({ sort }, second.next) }
  }

  test('hold every clip once, in order', async () => {
    const { clips, first, second, third } = await threePages()
    expect(idsOf(first, second, third)).toEqual(await clips.ids({ sort }))
  })

  test('have nothing before the first or after the last', async () => {
    const { first, third } = await threePages()
    expect([first.previous, third.next]).toEqual([null, null])
  })

  test('are the same on the way back', async () => {
    const { clips, first, second } = await threePages()
    expect(await clips.page({ sort }, second.previous)).toEqual(first)
  })

  test('start over when everything past the cursor is gone', async () => {
    const { clips, first, second, third } = await threePages()
    await clips.remove(idsOf(third))
    expect(idsOf(await clips.page({ sort }, second.next))).toEqual(idsOf(first))
  })
})

test('by video, clips stay together even if their video was given two titles', async () => {
  const library = await testLibrary()
  for (const [youtubeVideoId, title] of [
    ['Aaaaaaaaaaa', 'Apple'],
    ['Bbbbbbbbbbb', 'Mango'],
    ['Aaaaaaaaaaa', 'Zebra']
  ]) {
    await library.addClip({
      source: 'manual',
      note: youtubeVideoId[0],
      video: { youtubeVideoId, title }
    })
  }
  expect(await library.notesOf({ sort: 'video' })).toEqual(['A', 'A', 'B'])
})
