import { connectBackend } from '@cuepin/backend-client'
import { expect, test } from 'vitest'
import { serveLocally } from '../../test/localHttp.ts'
import { startServerProcess } from '../../test/serverProcess.ts'
import { setUpSummaries, waitUntil } from '../../test/summarySetUp.ts'
import { startTestServer } from '../../test/testServer.ts'

/** Ends a production server while its model is working. The copy that is left has no model. */
async function interruptSummary(signal, env = {}) {
  const setUp = await setUpSummaries({ summarizer: null })
  const id = await setUp.pushClip()
  const model = await serveLocally(() => 'silence')
  const server = await startServerProcess({
    DATABASE_URL: setUp.server.databaseUrl,
    SUMMARY_MODEL_URL: model.url,
    SUMMARY_MODEL_NAME: 'small',
    ...env
  })
  try {
    await connectBackend({ serverUrl: server.url, token: setUp.token }).summaries.request(id)
    await waitUntil(() => model.requests.length > 0)
  } finally {
    await server.stop(signal)
  }
  return { ...setUp, id }
}

test('a summary cut off by a restart is finished by the next server', async () => {
  const { id, server, summarizer, outcomeOf } = await interruptSummary('SIGTERM')
  const next = await startTestServer({ databaseUrl: server.databaseUrl, summarizer })

  expect(await outcomeOf(id).finally(next.close)).toMatchObject({
    summary: { status: 'ready' },
    remainingToday: 19
  })
})

test('a summary cut off by a crash fails at its deadline, and is not counted', async () => {
  const { id, outcomeOf } = await interruptSummary('SIGKILL', { SUMMARY_TIMEOUT_SECONDS: '10' })

  expect(await outcomeOf(id)).toMatchObject({
    summary: { status: 'failed', errorCode: 'timed-out' },
    remainingToday: 20
  })
})

test('neither the jobs nor the log hold what a user watched', async () => {
  const { server, summarizer, pushClip, summarize, jobs } = await setUpSummaries()
  summarizer.answer = (words) => Promise.reject(new Error(`Cannot read ${words}`))
  await summarize(await pushClip())

  const kept = JSON.stringify([await jobs(), server.logs])
  expect(kept).toContain('A summary failed')
  expect(kept).not.toMatch(/twenty|Entropy|Lecture0001/)
})

test('no job outlives the account, not even a running one', async () => {
  const { server, summarizer, backend, pushClip, jobs } = await setUpSummaries()
  const answer = Promise.withResolvers()
  summarizer.answer = () => answer.promise
  await backend.summaries.request(await pushClip())
  await waitUntil(() => summarizer.passages.length > 0)

  await backend.account.remove()
  answer.resolve('Too late')
  await waitUntil(() => server.logs.some((line) => line.includes('"queue":"summarize"')))

  expect(await jobs()).toEqual([])
  expect(await server.db.selectFrom('library_rows').selectAll().execute()).toEqual([])
})
