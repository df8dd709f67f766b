import { setTimeout } from 'node:timers/promises'
import express from 'express'
import { expect, onTestFinished, test, vi } from 'vitest'
import { call, serverForFile } from '../test/serverFixtures.ts'
import { createApiRouter } from './apiRouter.ts'
import { listen } from './http/listen.ts'
import { route } from './http/route.ts'

const server = await serverForFile()

/** Serves one route that answers at once, and one that waits until its caller hangs up. */
async function serveRoutes() {
  const signals = []
  const errors = []
  const routes = [
    route({ method: 'get', path: '/quick', summary: '', handle: async () => {} }),
    route({
      method: 'get',
      path: '/wait',
      summary: '',
      skipsQueue: true,
      handle: async ({ signal }) => {
        signals.push(signal)
        await setTimeout(60_000, null, { signal })
      }
    })
  ]
  const app = express()
    .use(createApiRouter(server.db, { REQUESTS_PER_MINUTE: 100 }, routes))
    .use((error, _request, _response, _next) => errors.push(error))
  const listener = await listen(app, { HOST: '127.0.0.1', PORT: 0 })
  const url = `http://127.0.0.1:${listener.port}`

  const { token } = await server.signIn()
  const caller = new AbortController()
  const hangUp = () => caller.abort()
  onTestFinished(listener.close)
  onTestFinished(hangUp)

  async function startWaiting(requests) {
    const options = { headers: { Authorization: `Bearer ${token}` }, signal: caller.signal }
    for (let sent = 0; sent < requests; sent++) fetch(`${url}/wait`, options).catch(() => {})
    await vi.waitUntil(() => signals.length === requests, 30_000)
  }
  return { url, token, signals, errors, startWaiting, hangUp }
}

test('a route that skips the queue holds up none of the user’s other requests', async () => {
  const { url, token, startWaiting } = await serveRoutes()
  await startWaiting(5)

  expect((await call({ url }, 'GET', '/quick', { token })).status).toBe(204)
})

test('a route that stops because its caller hung up has not failed', async () => {
  const { signals, errors, startWaiting, hangUp } = await serveRoutes()
  await startWaiting(1)

  hangUp()
  await vi.waitUntil(() => signals[0].aborted, 30_000)

  expect(errors).toEqual([])
})
