import { randomUUID } from 'node:crypto'
import { UNKNOWN_VIDEO } from '@cuepin/core'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { openLibrary } from '@cuepin/library'
import { sql } from 'kysely'
import { onTestFinished, vi } from 'vitest'
import { createFakeSummarizer } from './fakeSummarizer.ts'
import { startTestServer } from './testServer.ts'

export const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 45_000, interval: 100 })

/** One word for each ten seconds, so that a clip at 0:10–0:30 says "ten twenty". */
const COUNTING = '0:00 zero\n0:10 ten\n0:20 twenty\n0:30 thirty\n0:40 forty\n0:50 fifty'

/** A server with a fake model, and one signed-in device that syncs only when it is told to. */
export async function setUpSummaries({ env = {}, ...options } = {}) {
  const summarizer = createFakeSummarizer()
  const server = await startTestServer({
    env: {
      DATABASE_CONNECTIONS: '4',
      REQUESTS_PER_MINUTE: '10000',
      ...env
    },
    summarizer,
    ...options
  })
  onTestFinished(server.close)

  const addUser = (email?) => signInDevice(server, email)
  return { server, summarizer, addUser, ...(await addUser()) }
}

async function signInDevice(server, email) {
  const { backend, token, user } = await server.signIn(email)
  const library = await openLibrary({
    sqlite: openNodeSqlite(),
    api: backend.sync,
    network: { isOnline: () => true, subscribe: () => () => {} },
    newId: randomUUID
  })
  await library.transcripts.paste('Lecture0001', COUNTING)

  async function addClip({ video = {}, ...fields } = {}) {
    return library.clips.add({
      video: { ...UNKNOWN_VIDEO, youtubeVideoId: 'Lecture0001', title: 'Entropy', ...video },
      startMs: 10_000,
      endMs: 30_000,
      note: '',
      boardId: null,
      source: 'bubble',
      ...fields
    })
  }

  async function synced(id) {
    await library.sync.run()
    return library.clips.get(id)
  }

  async function jobs() {
    return (await sql`select name, state, data, output from pgboss.job`.execute(server.db)).rows
  }

  /** Waits until no job of the queue is waiting for its first run, or running. */
  function workDone(queue) {
    const isOpen = ({ name, state }) => name === queue && ['created', 'active'].includes(state)
    return waitUntil(async () => !(await jobs()).some(isOpen))
  }

  /** The server's reply once the request has ended. */
  function outcomeOf(id) {
    return waitUntil(async () => {
      const reply = await backend.summaries.get(id)
      return reply.summary.status !== 'requested' && reply
    })
  }

  return {
    user,
    backend,
    token,
    library,
    addClip,
    synced,
    jobs,
    workDone,
    outcomeOf,
    pushClip: async (fields = {}) => (await synced(await addClip(fields))).id,
    summarize: (id) => backend.summaries.request(id).then(() => outcomeOf(id))
  }
}
