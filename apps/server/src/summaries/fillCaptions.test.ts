import { noteFromText, ServiceError, SYNC_LIMITS, deletionOf } from '@cuepin/core'
import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { COUNTING } from '../../test/fakeYouTube.ts'
import { setUpSummaries, waitUntil } from '../../test/summarySetUp.ts'

test('once a video has a link, one fetch fills all of its clips', async () => {
  const { youtube, library, addClip, captioned, synced } = await setUpSummaries()
  const video = { youtubeVideoId: null }
  const first = await addClip({ video })
  const second = await captioned(await addClip({ video, startMs: 40_000, endMs: 60_000 }))

  await library.clips.setLink(first, { youtubeVideoId: 'Lecture0001' })

  expect((await captioned(first)).spokenWords.text).toBe('ten twenty')
  expect((await synced(second.id)).spokenWords.text).toBe('forty fifty')
  expect(youtube.fetched).toEqual(['Lecture0001'])
})

test('fetching the words uses up no summary', async () => {
  const { backend, addClip, captioned } = await setUpSummaries()
  await captioned(await addClip())

  expect(await backend.summaries.allowance()).toEqual({ remainingToday: 20 })
})

test('a library of many pages is filled with one fetch for each video', async () => {
  const { youtube, library, addClip, captioned } = await setUpSummaries()
  for (const index of range(300))
    await addClip({ video: { youtubeVideoId: `Lecture000${index % 2}` } })
  await captioned(await addClip({ video: { youtubeVideoId: 'Lecture0002' } }))

  expect(await library.clips.ids({ search: 'twenty' })).toHaveLength(301)
  expect(youtube.fetched).toHaveLength(3)
})

test('a new clip gets its words before the rest of an import', async () => {
  const { youtube, addClip, pushClip } = await setUpSummaries()
  const answer = Promise.withResolvers()
  youtube.answer = () => answer.promise
  for (const number of range(100, 300))
    await addClip({ video: { youtubeVideoId: `Imported${number}` } })
  await pushClip({ video: { youtubeVideoId: 'Imported300' } })
  await waitUntil(() => youtube.fetched.length === 1)

  await pushClip()
  answer.resolve(COUNTING)

  expect(await waitUntil(() => youtube.fetched[1])).toBe('Lecture0001')
})

test('a trim fetches the words of the new range', async () => {
  const { library, addClip, captioned } = await setUpSummaries()
  const clip = await captioned(await addClip())
  await library.clips.edit(clip, { endMs: 40_000 })

  expect((await captioned(clip.id)).spokenWords).toMatchObject({
    text: 'ten twenty thirty',
    endMs: 40_000
  })
})

test('a changed link fetches the words of the new video', async () => {
  const { library, addClip, captioned } = await setUpSummaries()
  const { id } = await captioned(await addClip())
  await library.clips.setLink(id, { youtubeVideoId: 'Lecture0002' })

  expect((await captioned(id)).spokenWords.youtubeVideoId).toBe('Lecture0002')
})

test('an edit to the note fetches nothing', async () => {
  const { youtube, library, addClip, captioned } = await setUpSummaries()
  const clip = await captioned(await addClip())
  await library.clips.edit(clip, { note: noteFromText('A thought') })
  await captioned(clip.id)

  expect(youtube.fetched).toHaveLength(1)
})

test('words pasted on a device that syncs late replace the captions', async () => {
  const { library, pushClip, workDone, captioned } = await setUpSummaries()
  const id = await pushClip()
  await library.clips.pasteSpokenWords(id, 'What I heard')
  await workDone('fillCaptions')

  expect((await captioned(id)).spokenWords.text).toBe('What I heard')
})

test('captions never replace pasted words', async () => {
  const { library, addClip, captioned, synced } = await setUpSummaries()
  const id = await addClip()
  await library.clips.pasteSpokenWords(id, 'What I heard')
  await captioned(await addClip())

  expect((await synced(id)).spokenWords.text).toBe('What I heard')
})

test('clearing pasted words brings the captions back', async () => {
  const { library, addClip, captioned } = await setUpSummaries()
  const id = await addClip()
  await library.clips.pasteSpokenWords(id, 'What I heard')
  await captioned(id)
  await library.clips.pasteSpokenWords(id, '')

  expect((await captioned(id)).spokenWords).toMatchObject({
    source: 'captions',
    text: 'ten twenty'
  })
})

test('a trim of a video that has gone keeps the earlier words, and asks only once', async () => {
  const { youtube, library, addClip, captioned } = await setUpSummaries()
  const clip = await captioned(await addClip())
  youtube.answer = () => Promise.reject(new ServiceError('video-unavailable'))
  await library.clips.edit(clip, { endMs: 40_000 })

  expect((await captioned(clip.id)).spokenWords).toMatchObject({
    text: 'ten twenty',
    endMs: 30_000,
    errorCode: 'video-unavailable'
  })
  expect(youtube.fetched).toHaveLength(2)
})

test.each([
  ['no-speech', []],
  ['too-long', [{ startMs: 0, endMs: 60_000, text: 'word '.repeat(20_001) }]]
])('a range that is %s says so', async (errorCode, cues) => {
  const { youtube, addClip, captioned } = await setUpSummaries()
  youtube.answer = async () => cues

  expect((await captioned(await addClip())).spokenWords).toMatchObject({ text: '', errorCode })
})

test('a video that keeps failing is tried again, behind the others', async () => {
  const { youtube, addClip, captioned } = await setUpSummaries()
  youtube.answer = async (id) =>
    id === 'Failing0001' ? Promise.reject(new ServiceError('youtube-failed')) : COUNTING
  await captioned(await addClip({ video: { youtubeVideoId: 'Failing0001' } }))
  await captioned(await addClip())

  expect(youtube.fetched).toEqual(['Failing0001', 'Lecture0001', 'Failing0001'])
})

test('captions that arrive after the clip was deleted are not stored', async () => {
  const { youtube, backend, pushClip, workDone } = await setUpSummaries()
  const answer = Promise.withResolvers()
  youtube.answer = () => answer.promise
  const rowId = await pushClip()
  await waitUntil(() => youtube.fetched.length > 0)

  await backend.sync.push({ changes: [deletionOf('clips', rowId, { updatedAt: Date.now() })] })
  answer.resolve(COUNTING)
  await workDone('fillCaptions')

  expect(await backend.sync.fetchRow({ table: 'spokenWords', rowId })).toBeNull()
})

test('captions that arrive once the account is full are not stored', async () => {
  const { server, youtube, pushClip, captioned } = await setUpSummaries()
  youtube.answer = async () => {
    await server.db.updateTable('users').set({ byte_count: SYNC_LIMITS.bytesPerUser }).execute()
    return COUNTING
  }

  expect((await captioned(await pushClip())).spokenWords).toBeNull()
})

test('the upload date and duration are filled in, and nothing else about the video changes', async () => {
  const { library, addClip, captioned } = await setUpSummaries()
  const { id, video } = await library.clips.get(await addClip())

  expect((await captioned(id)).video).toEqual({
    ...video,
    uploadedOn: '2024-03-05',
    uploadedOnUpdatedAt: 1,
    durationUpdatedAt: 1,
    durationMs: 600_000
  })
})
