import { randomUUID } from 'node:crypto'
import { deletionOf } from '@cuepin/core'
import { countBy, range } from 'es-toolkit'
import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'
import { setUpSummaries, waitUntil } from '../../test/summarySetUp.ts'

const refusalOf = (call) =>
  call.then(
    () => 'accepted',
    ({ status, message }) => `${status} ${message}`
  )

test('of 30 requests at once, exactly 20 get through', async () => {
  const { backend, library, addClip } = await setUpSummaries()
  const ids = await Promise.all(range(30).map(() => addClip()))
  await library.sync.run()

  const answers = await Promise.all(ids.map((id) => refusalOf(backend.summaries.request(id))))
  expect(countBy(answers, String)).toEqual({ accepted: 20, '429 Daily summary limit reached': 10 })
})

/** A first request, which the model does not answer until `answer` is called. */
async function requestUnderWay() {
  const setUp = await setUpSummaries()
  const { promise, resolve: answer } = Promise.withResolvers()
  setUp.summarizer.answer = () => promise
  const id = await setUp.pushClip()
  const first = await setUp.backend.summaries.request(id)
  await waitUntil(() => setUp.summarizer.passages.length > 0)
  return { ...setUp, id, answer, first }
}

test('a second request while the first is under way spends no second summary', async () => {
  const { backend, id, answer, outcomeOf } = await requestUnderWay()

  await backend.summaries.request(id)
  answer('Done')

  expect(await outcomeOf(id)).toMatchObject({ summary: { text: 'Done' }, remainingToday: 19 })
})

test('a request that is past its deadline is replaced at no cost', async () => {
  const { backend, id, first } = await requestUnderWay()
  const deadline = first.summary.updatedAt + 120_000
  vi.setSystemTime(deadline)
  onTestFinished(() => void vi.useRealTimers())

  expect(await backend.summaries.request(id)).toMatchObject({
    summary: { updatedAt: deadline },
    remainingToday: 19
  })
})

test('yesterday’s summaries do not count today', async () => {
  const { server, backend, pushClip, summarize } = await setUpSummaries()
  const id = await pushClip()
  await summarize(id)
  await sql`update summary_counts set count = 20, day = day - 1`.execute(server.db)

  expect(await backend.summaries.request(id)).toMatchObject({ remainingToday: 19 })
})

test('deleting a clip gives no summary back', async () => {
  const { backend, pushClip, summarize } = await setUpSummaries()
  const id = await pushClip()
  await summarize(id)
  await backend.sync.push({ changes: [deletionOf('clips', id, { updatedAt: Date.now() })] })

  expect(await backend.summaries.allowance()).toEqual({ remainingToday: 19 })
})

test('a clip with no words is refused, and spends none of the 20', async () => {
  const { backend, pushClip } = await setUpSummaries()
  const id = await pushClip({ startMs: 300_000, endMs: 330_000 })

  await expect(backend.summaries.request(id)).rejects.toMatchObject({
    status: 409,
    code: 'no-words'
  })
  expect(await backend.summaries.allowance()).toEqual({ remainingToday: 20 })
})

test('a clip with no link is refused', async () => {
  const { backend, pushClip } = await setUpSummaries()
  const id = await pushClip({ video: { youtubeVideoId: null } })
  expect(await refusalOf(backend.summaries.request(id))).toBe('409 Add link first')
})

test.each(['request', 'get'])(
  '%s answers for another user’s id as for an unknown one',
  async (call) => {
    const { server, backend, pushClip } = await setUpSummaries()
    const id = await pushClip()
    await backend.summaries.request(id)
    const stranger = (await server.signIn()).backend.summaries

    const refusal = await refusalOf(stranger[call](id))
    expect(refusal).toMatch(/^404/)
    expect(refusal).toBe(await refusalOf(stranger[call](randomUUID())))
  }
)

test('a server with no model refuses a request, and says why', async () => {
  const { backend, pushClip } = await setUpSummaries({ summarizer: null })
  const id = await pushClip()

  await expect(backend.summaries.request(id)).rejects.toThrow('not set up on this server')
})
