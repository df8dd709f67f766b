import { randomUUID } from 'node:crypto'
import { ServiceError, deletionOf } from '@cuepin/core'
import { countBy, range } from 'es-toolkit'
import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { setUpSummaries } from '../../test/summarySetUp.ts'
import { LOOK_UPS_PER_HOUR } from './limits.ts'

const search = { title: 'Entropy', channel: 'Example Lectures', durationMs: null }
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

test.each([
  ['youtube-blocked', 20],
  ['no-captions', 19]
])('a request that fails as %s leaves %i', async (errorCode, remainingToday) => {
  const { youtube, pushClip, summarize } = await setUpSummaries()
  youtube.answer = () => Promise.reject(new ServiceError(errorCode))

  expect(await summarize(await pushClip())).toMatchObject({
    summary: { errorCode },
    remainingToday
  })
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

test('a search gives YouTube’s matches', async () => {
  const { backend, youtube } = await setUpSummaries()
  const match = { ...search, youtubeVideoId: 'Lecture0001', otherChannelNames: [] }
  youtube.search = async () => [match]

  expect(await backend.videos.search(search)).toEqual([match])
})

test('the hour’s searches are counted for each user, across their devices', async () => {
  const { server, backend: otherUser } = await setUpSummaries()
  const phone = (await server.signIn('viewer@example.org')).backend
  const desktop = (await server.signIn('viewer@example.org')).backend
  await Promise.all(range(LOOK_UPS_PER_HOUR).map(() => phone.videos.search(search)))

  expect(await refusalOf(desktop.videos.search(search))).toMatch(/^429/)
  expect(await refusalOf(otherUser.videos.search(search))).toBe('accepted')
})

test('a server with nothing set up says so', async () => {
  const { backend, pushClip } = await setUpSummaries({ summarizer: null, youtube: null })
  const id = await pushClip()

  expect(await backend.summaries.features()).toEqual({ summaries: false, youtube: false })
  await expect(backend.summaries.request(id)).rejects.toThrow('not set up on this server')
  await expect(backend.videos.search(search)).rejects.toThrow('not set up on this server')
})
