import { formatTime, readClipList } from '@cuepin/core'
import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { testLibrary, YOUTUBE_ID } from '../../test/testLibrary.ts'
import { importClips } from './importClips.ts'
import { planImport } from './planImport.ts'

const MINUTES = range(120).map(String)
const LONG_LIST = MINUTES.map((minute) => `${formatTime(minute * 60_000)} ${minute}`).join('\n')

const planFor = (library, list) =>
  planImport(library, readClipList(`https://youtu.be/${YOUTUBE_ID}\n${list}`).clips)

async function importList(library, list, boardId = null, onProgress = undefined) {
  return importClips(library, (await planFor(library, list)).newClips, boardId, onProgress)
}

/** Its one clip is at 1:00.4–1:05.4 of a ten-minute video. */
async function libraryWithAClip(fields) {
  const library = await testLibrary()
  await library.addClip({ video: { youtubeVideoId: YOUTUBE_ID }, startMs: 60_400, ...fields })
  return library
}

test('a clip with no end gets the default length', async () => {
  const library = await testLibrary()
  await library.settings.edit({ defaultLengthSec: 45 })
  await importList(library, '1:00 Spring')
  expect(await library.clips.list({})).toMatchObject([{ startMs: 60_000, endMs: 105_000 }])
})

test('a range of under a second becomes the shortest clip', async () => {
  const { newClips } = await planFor(await testLibrary(), '1:00-1:00.2 Flash')
  expect(newClips).toMatchObject([{ startMs: 60_000, endMs: 61_000 }])
})

test('a clip ends no later than its video', async () => {
  const { newClips } = await planFor(await libraryWithAClip(), '9:50 Credits')
  expect(newClips).toMatchObject([{ endMs: 600_000 }])
})

test('a clip that starts after its video has ended is set aside', async () => {
  const { impossibleClips } = await planFor(await libraryWithAClip(), '12:00 Late')
  expect(impossibleClips).toEqual([{ text: '12:00 Late', reason: 'The video ends at 10:00' }])
})

test('a clip that the library has is skipped, and one with another end is not', async () => {
  const { skippedClips } = await planFor(
    await libraryWithAClip(),
    '1:00 Any\n1:00-1:05 Same\n1:00-2:00 Longer'
  )
  expect(skippedClips.map(({ note }) => note)).toEqual(['Any', 'Same'])
})

test('a line that a list has twice is imported once', async () => {
  const { newClips } = await planFor(await testLibrary(), '1:00 Spring\n1:00 Spring\n1:00 Neap')
  expect(newClips.map(({ note }) => note)).toEqual(['Spring', 'Neap'])
})

test("clips go to the end of their board, in the list's order", async () => {
  const library = await testLibrary()
  const boardId = await library.addBoard('Thesis')
  await library.addClip({ note: 'Mine', boardId })
  await importList(library, LONG_LIST, boardId)
  expect(await library.notesOf({ boardId, sort: 'board' })).toEqual(['Mine', ...MINUTES])
})

test("the list's last clip is the newest", async () => {
  const library = await testLibrary()
  await importList(library, LONG_LIST)
  expect(await library.notesOf()).toEqual(MINUTES.toReversed())
})

test('one Undo takes a whole import back, and nothing else', async () => {
  const library = await libraryWithAClip({ note: 'Mine', video: {} })
  const undo = await importList(library, LONG_LIST)
  await undo()
  expect(await library.notesOf()).toEqual(['Mine'])
})

test('an import that is cancelled halfway leaves no clip', async () => {
  const library = await testLibrary()
  function cancelHalfway(done) {
    if (done > 0.5) throw new Error('Cancelled')
  }
  await expect(importList(library, LONG_LIST, null, cancelHalfway)).rejects.toThrow('Cancelled')
  expect(await library.notesOf()).toEqual([])
})
