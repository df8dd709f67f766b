import { connectBackend } from '@cuepin/backend-client'
import { SYNC_LIMITS } from '@cuepin/core'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { startTestServer } from '@cuepin/server/test/testServer'
import { serverForFile } from '@cuepin/server/test/serverFixtures'
import { delay, range } from 'es-toolkit'
import { sql } from 'kysely'
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest'
import { openDevice, sync } from './support/device.ts'
import { failure } from './support/failures.ts'
import { clip } from './support/rows.ts'

// With one connection, a long poll that held it would stop every other request.
const server = await serverForFile({ env: { DATABASE_CONNECTIONS: '1' } })

/** Well short of the time after which a long poll ends by itself. */
const BEFORE_THE_POLL_ENDS = { timeout: SYNC_LIMITS.waitMs / 2 }

/** A device whose app is on screen, and has begun to wait for changes. */
async function openApp(api) {
  const device = await openDevice(api)
  const wait = vi.spyOn(device.api, 'waitForChanges')
  device.library.sync.start()
  device.library.sync.setVisible(true)
  onTestFinished(() => device.library.close())
  await vi.waitFor(() => expect(wait).toHaveBeenCalled(), BEFORE_THE_POLL_ENDS)
  return Object.assign(device, { wait })
}

describe('on the real server', () => {
  test('an edit reaches an open app that waits on another copy of the server', async () => {
    const otherCopy = await startTestServer({ databaseUrl: server.databaseUrl })
    onTestFinished(otherCopy.close)
    const { backend, token } = await server.signIn()
    const desktop = await openApp(connectBackend({ serverUrl: otherCopy.url, token }).sync)

    const phone = await openDevice(backend.sync)
    await phone.addClip('From the phone')
    await sync(phone)
    await expect.poll(desktop.notes, BEFORE_THE_POLL_ENDS).toEqual(['From the phone'])
  })

  test("waiting takes no database connection and none of the user's turns", async () => {
    const api = (await server.signIn()).backend.sync
    const waits = range(20).map(() => api.waitForChanges(0))
    await api.pull({ since: 0 })
    await api.push({ changes: [clip()] })
    expect(await Promise.all(waits)).toEqual(waits.map(() => true))
  })

  test('a change is heard of although the listening connection was cut', async () => {
    const api = (await server.signIn()).backend.sync
    const desktop = await openApp(api)
    await sql`
      select pg_terminate_backend(pid, 30000) from pg_stat_activity
      where datname = current_database() and query = 'listen library_changed'
    `.execute(server.db)

    const phone = await openDevice(api)
    await phone.addClip('From the phone')
    await sync(phone)
    await expect.poll(desktop.notes, BEFORE_THE_POLL_ENDS).toEqual(['From the phone'])
  })

  test('an open app hears at once that its account was deleted', async () => {
    const { backend } = await server.signIn()
    const desktop = await openApp(backend.sync)
    await backend.account.remove()
    await expect
      .poll(() => desktop.status().problem, BEFORE_THE_POLL_ENDS)
      .toBe('This account has been deleted.')
  })

  test('a server that stops answers its long polls', async () => {
    const stopping = await startTestServer({ databaseUrl: server.databaseUrl })
    const api = (await stopping.signIn()).backend.sync
    const waiting = api.waitForChanges(0)
    await api.pull({ since: 0 })
    await stopping.close()
    expect(await waiting).toBe(false)
  })
})

describe('an idle app', () => {
  beforeEach(() => {
    vi.useFakeTimers()
    return () => vi.useRealTimers()
  })

  const openIdleApp = () =>
    openApp({
      ...createMemorySyncApi(),
      waitForChanges: (_since, signal) => delay(SYNC_LIMITS.waitMs, { signal }).then(() => false)
    })

  async function requestsInTenMinutes({ api, wait }) {
    const calls = [wait.mockClear(), vi.spyOn(api, 'pull'), vi.spyOn(api, 'push')]
    await vi.advanceTimersByTimeAsync(600_000)
    return calls.flatMap(({ mock }) => mock.calls).length
  }

  test('makes one request for each long poll while it is open', async () => {
    expect(await requestsInTenMinutes(await openIdleApp())).toBe(24)
  })

  test('makes at most three a minute if a proxy cuts every long poll short', async () => {
    const app = await openIdleApp()
    app.wait.mockRejectedValue(failure(504))
    expect(await requestsInTenMinutes(app)).toBeLessThanOrEqual(30)
  })

  test.each([
    ['hidden', (app) => app.library.sync.setVisible(false)],
    ['offline', (app) => app.network.setOnline(false)],
    ['closed', (app) => app.library.sync.stop()]
  ])('makes none while it is %s', async (_state, enter) => {
    const app = await openIdleApp()
    enter(app)
    expect(await requestsInTenMinutes(app)).toBe(0)
  })

  test('stops saying that it is up to date when the server goes away', async () => {
    const app = await openIdleApp()
    app.wait.mockRejectedValue(failure(null))
    vi.spyOn(app.api, 'pull').mockRejectedValue(failure(null))
    await vi.advanceTimersByTimeAsync(SYNC_LIMITS.waitMs)
    expect(app.status().phase).toBe('failing')
  })
})
