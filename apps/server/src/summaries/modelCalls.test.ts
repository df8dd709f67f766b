import { once } from 'node:events'
import { deletionOf } from '@cuepin/core'
import { expect, test } from 'vitest'
import { setUpSummaries, waitUntil } from '../../test/summarySetUp.ts'

/** Enough for three calls to the fake model, and a fourth that sums those up. */
const LONG = 'Heat flows to the cold side. '.repeat(700)

async function untilAborted(signal) {
  await once(signal, 'abort')
  throw signal.reason
}

async function pushClipWith(words, { library, addClip }) {
  const id = await addClip()
  await library.clips.pasteSpokenWords(id, words)
  await library.sync.run()
  return id
}

/** A long summary whose first call to the model is answered only by `finishCall`. */
async function beginLongSummary() {
  const setUp = await setUpSummaries()
  const answer = Promise.withResolvers()
  setUp.summarizer.answer = () => answer.promise
  const id = await pushClipWith(LONG, setUp)
  await setUp.backend.summaries.request(id)
  await waitUntil(() => setUp.summarizer.passages.length > 0)

  async function finishCall() {
    answer.resolve('Heat flows.')
    await waitUntil(() => setUp.server.logs.some((line) => line.includes('no longer wanted')))
  }
  return { ...setUp, id, finishCall }
}

test('a short summary is served while five other users’ long ones wait for the model', async () => {
  const { summarizer, addUser, pushClip, summarize } = await setUpSummaries()
  summarizer.answer = async (words, signal) =>
    words === 'ten twenty' ? 'Done' : untilAborted(signal)
  for (let users = 0; users < 5; users++) {
    const other = await addUser()
    for (let asked = 0; asked < 4; asked++) {
      await other.backend.summaries.request(await pushClipWith(LONG, other))
    }
  }

  expect((await summarize(await pushClip())).summary.text).toBe('Done')
})

test('a clip that the model gets only partway through in time is too long, and counts', async () => {
  const setUp = await setUpSummaries({ env: { SUMMARY_TIMEOUT_SECONDS: '8' } })
  const { summarizer, summarize } = setUp
  summarizer.answer = async (_words, signal) =>
    summarizer.passages.length === 1 ? 'Heat flows.' : untilAborted(signal)

  expect(await summarize(await pushClipWith(LONG, setUp))).toMatchObject({
    summary: { status: 'failed', errorCode: 'too-long' },
    remainingToday: 19
  })
})

test('the model gets no more of a clip’s words once the clip is deleted', async () => {
  const { backend, summarizer, id, finishCall } = await beginLongSummary()

  await backend.sync.push({ changes: [deletionOf('clips', id, { updatedAt: Date.now() })] })
  await finishCall()

  expect(summarizer.passages).toHaveLength(1)
})

test('the model gets no more of a clip’s words once the account is deleted', async () => {
  const { backend, summarizer, finishCall } = await beginLongSummary()

  await backend.account.remove()
  await finishCall()

  expect(summarizer.passages).toHaveLength(1)
})

test('the server’s daily cap stops a long summary partway, at no cost to the user', async () => {
  const setUp = await setUpSummaries({ env: { SUMMARY_MODEL_CALLS_PER_DAY: '2' } })

  expect(await setUp.summarize(await pushClipWith(LONG, setUp))).toMatchObject({
    summary: { status: 'failed', errorCode: 'model-limit' },
    remainingToday: 20
  })
  expect(setUp.summarizer.passages).toHaveLength(2)
})

test('deleting an account and making it again gives the server no calls back', async () => {
  const first = await setUpSummaries({ env: { SUMMARY_MODEL_CALLS_PER_DAY: '1' } })
  await first.summarize(await first.pushClip())
  await first.backend.account.remove()

  const again = await first.addUser(first.user.email)

  await expect(again.backend.summaries.request(await again.pushClip())).rejects.toMatchObject({
    code: 'model-limit'
  })
})
