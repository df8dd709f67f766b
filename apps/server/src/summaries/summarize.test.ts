import { deletionOf, hashOfWords, noteFromText, ServiceError } from '@cuepin/core'
import { expect, test } from 'vitest'
import { setUpSummaries, waitUntil } from '../../test/summarySetUp.ts'

const failWith = (code) => () => Promise.reject(new ServiceError(code))

test('a request is answered at once, before its summary is made', async () => {
  const { backend, pushClip } = await setUpSummaries()

  expect(await backend.summaries.request(await pushClip())).toMatchObject({
    summary: { status: 'requested' },
    remainingToday: 19
  })
})

test('a finished summary comes down in the pull', async () => {
  const { pushClip, summarize, synced } = await setUpSummaries()
  const id = await pushClip()
  await summarize(id)

  expect((await synced(id)).summary).toMatchObject({
    status: 'ready',
    text: 'In short: ten twenty',
    model: 'fake-model',
    youtubeVideoId: 'Lecture0001',
    startMs: 10_000,
    endMs: 30_000
  })
})

test('the model gets the spoken words, and neither the title nor the note', async () => {
  const { summarizer, pushClip, summarize } = await setUpSummaries()
  await summarize(await pushClip({ note: noteFromText('My private thought') }))
  expect(summarizer.passages).toEqual(['ten twenty'])
})

test('pasted words are summarized', async () => {
  const { library, addClip, summarize } = await setUpSummaries()
  const id = await addClip()
  await library.clips.pasteSpokenWords(id, 'What I heard')
  await library.sync.run()

  expect((await summarize(id)).summary.text).toBe('In short: What I heard')
})

test('an answer over 1,200 characters is cut at a sentence', async () => {
  const { summarizer, pushClip, summarize } = await setUpSummaries()
  summarizer.answer = async () => 'Heat flows to the cold side. '.repeat(50)

  const { summary } = await summarize(await pushClip())
  expect(summary.text).toBe('Heat flows to the cold side. '.repeat(41).trim())
})

test('a summary of pasted words names their range, wherever the clip has moved', async () => {
  const { library, addClip, synced, summarize } = await setUpSummaries()
  const id = await addClip()
  await library.clips.pasteSpokenWords(id, 'What I heard')
  await library.clips.edit(await synced(id), { startMs: 1_800_000, endMs: 1_830_000 })
  await library.sync.run()

  expect((await summarize(id)).summary).toMatchObject({ startMs: 10_000, endMs: 30_000 })
})

test('a summary records which words it was made from', async () => {
  const { pushClip, summarize } = await setUpSummaries()
  const { summary } = await summarize(await pushClip())
  expect(summary.wordsHash).toBe(hashOfWords('ten twenty'))
})

test('a failed regeneration keeps the earlier text and its range', async () => {
  const { summarizer, library, pushClip, summarize, synced } = await setUpSummaries()
  const id = await pushClip()
  await summarize(id)
  await library.clips.edit(await synced(id), { endMs: 50_000 })
  await library.sync.run()

  summarizer.answer = failWith('model-unreachable')
  expect((await summarize(id)).summary).toMatchObject({
    status: 'failed',
    errorCode: 'model-unreachable',
    text: 'In short: ten twenty',
    endMs: 30_000
  })
})

test('any error of the summarizer leaves the clip and its note as they were', async () => {
  const { summarizer, backend, pushClip, summarize } = await setUpSummaries()
  const rowId = await pushClip({ note: noteFromText('Keep me') })
  const before = await backend.sync.fetchRow({ table: 'clips', rowId })

  summarizer.answer = () => Promise.reject(new TypeError('A bug'))
  expect((await summarize(rowId)).summary.status).toBe('failed')
  expect(await backend.sync.fetchRow({ table: 'clips', rowId })).toEqual(before)
})

test('a summary that finishes after its clip was deleted is not stored', async () => {
  const { summarizer, backend, pushClip, workDone } = await setUpSummaries()
  const answer = Promise.withResolvers()
  summarizer.answer = () => answer.promise
  const rowId = await pushClip()
  await backend.summaries.request(rowId)
  await waitUntil(() => summarizer.passages.length > 0)

  await backend.sync.push({ changes: [deletionOf('clips', rowId, { updatedAt: Date.now() })] })
  answer.resolve('Too late')
  await workDone('summarize')

  expect(await backend.sync.fetchRow({ table: 'summaries', rowId })).toMatchObject({ op: 'delete' })
})
