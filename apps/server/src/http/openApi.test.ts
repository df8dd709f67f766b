import { randomUUID } from 'node:crypto'
import { deletionOf } from '@cuepin/core'
import { standInSummarizer } from '@cuepin/dev/server/standInSummarizer'
import { describe, expect, test, vi } from 'vitest'
import { filledAccount } from '../../test/filledAccount.ts'
import { call, serverForFile } from '../../test/serverFixtures.ts'

// These tests walk the document, so they cover a new route from the moment it is declared.

const server = await serverForFile({ summarizer: standInSummarizer })
const { body: document } = await call(server, 'GET', '/openapi.json')
const routes = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map((method) => ({ method: method.toUpperCase(), path, ...methods[method] }))
)
const needsToken = ({ security }) => security.length > 0

const owner = await filledAccount(server)
await vi.waitUntil(
  async () => (await owner.backend.summaries.get(owner.clip.id)).summary.status !== 'requested',
  30_000
)

const ownersRows = async () => [
  (await owner.backend.sync.pull({ since: 0 })).changes,
  await owner.backend.sync.listNoteVersions(owner.clip.id)
]

/** Calls a route as a new user who names the clip `id` wherever the route takes one. */
async function askAsStranger({ method, path, requestBody }, id) {
  const body = {
    '/sync/push': {
      changes: [deletionOf('clips', id, { updatedAt: owner.clip.updatedAt + 1000 })]
    },
    '/videos/captions': { youtubeVideoId: 'Lecture0001' },
    '/videos/facts': { youtubeVideoId: 'Lecture0001' },
    '/videos/search': { title: 'Entropy', channel: 'Physics', durationMs: null }
  }[path]
  if (requestBody && !body) throw new Error(`Add a body for ${path} to this test`)

  const { token } = await server.signIn()
  // With a cursor that is not the account's own, the long poll answers at once.
  const address = `${path.replace('{table}', 'clips').replace(/{\w+}/, id)}?since=1`
  const reply = await call(server, method, address, { token, body })
  const { epoch, head, serverTime, written, ...comparable } = reply.body
  return { status: reply.status, ...comparable }
}

test('opens only sign-in and the health check to everyone', () => {
  const open = routes.filter((route) => !needsToken(route)).map(({ path }) => path)

  expect(open).toEqual(['/health', '/auth/start', '/auth/exchange'])
})

test('describes a body with the schema that checks it', () => {
  const { schema } = document.paths['/auth/exchange'].post.requestBody.content['application/json']

  expect(schema).toMatchObject({
    required: ['code', 'codeVerifier'],
    properties: { code: { type: 'string', maxLength: 128 } }
  })
})

describe.each(routes.filter(needsToken))('$method $path', (route) => {
  test('answers 401 without a token', async () => {
    const reply = await call(server, route.method, route.path)

    expect(reply).toMatchObject({ status: 401, body: { error: { code: 'signed-out' } } })
  })

  test('answers for another user’s id as for an unknown one', async () => {
    const reply = await askAsStranger(route, owner.clip.id)

    expect(reply.status).not.toBe(400)
    expect(reply).toEqual(await askAsStranger(route, randomUUID()))
    expect(JSON.stringify(reply)).not.toContain('private')
  })

  test('changes no row of another user’s', async () => {
    const before = await ownersRows()

    await askAsStranger(route, owner.clip.id)

    expect(JSON.stringify(before)).toMatch(/second thought.*first thought/)
    expect(await ownersRows()).toEqual(before)
  })
})
