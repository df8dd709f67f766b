import { hash } from 'node:crypto'
import { ApiError } from '@cuepin/core'
import { createMemoryDevice } from '@cuepin/dev/memoryDevice'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { beforeEach, describe, expect, test, vi } from 'vitest'
import { createSession } from './session.ts'

const user = { id: crypto.randomUUID(), email: 'viewer@example.org', createdAt: 1 }
const noAnswer = new ApiError(null, 'unreachable', 'No answer')
let device, server, connect, running

beforeEach(() => {
  device = createMemoryDevice()
  server = {
    auth: {
      start: vi.fn(async () => ({ url: 'https://example.org/sign-in' })),
      exchange: vi.fn(async () => ({ token: 'token', user })),
      signOut: vi.fn(async () => {})
    },
    account: { remove: vi.fn(async () => {}) },
    sync: createMemorySyncApi()
  }
  connect = vi.fn(() => server)
})

async function launch() {
  await running?.store.getState().account?.library.close()
  const network = createSwitchableNetwork()
  const session = createSession({
    ...device,
    connect,
    network,
    defaultServerUrl: 'https://example.org',
    allowsPlainHttp: () => false
  })
  running = session
  await session.start()
  return { ...session, network, phase: () => session.store.getState().phase }
}

async function returnLink(app) {
  await app.beginSignIn('cuepin://sign-in-return')
  return { code: 'code', state: server.auth.start.mock.lastCall[0].state }
}

async function signedIn() {
  const app = await launch()
  await app.finishSignIn(await returnLink(app))
  return app
}

describe('signing in', () => {
  test('sends the verifier whose hash it began with', async () => {
    await signedIn()
    const { codeVerifier } = server.auth.exchange.mock.lastCall[0]

    expect(server.auth.start.mock.lastCall[0].codeChallenge).toBe(
      hash('sha256', codeVerifier, 'base64url')
    )
  })

  test('can finish after the process was ended', async () => {
    const link = await returnLink(await launch())
    const app = await launch()
    await app.finishSignIn(link)

    expect(app.phase()).toBe('signedIn')
  })

  test('exchanges a link that arrives twice only once', async () => {
    const app = await launch()
    const link = await returnLink(app)
    await Promise.all([app.finishSignIn(link), app.finishSignIn(link)])

    expect(server.auth.exchange).toHaveBeenCalledOnce()
  })

  test('refuses a link from a sign-in that began elsewhere', async () => {
    const app = await launch()
    const link = { ...(await returnLink(app)), state: 'another' }

    await expect(app.finishSignIn(link)).rejects.toThrow('not started here')
  })

  test('lasts over a restart', async () => {
    await signedIn()

    expect((await launch()).phase()).toBe('signedIn')
  })
})

test('a token goes only to the server that gave it, whichever is chosen since', async () => {
  await (await signedIn()).chooseServer('other.example.org')
  await launch()

  expect(connect.mock.lastCall[0]).toMatchObject({
    token: 'token',
    serverUrl: 'https://example.org'
  })
})

test('a library kept after a 401 is not opened for the same person on another server', async () => {
  const app = await signedIn()
  connect.mock.lastCall[0].onUnauthorized(new ApiError(401, 'signed-out', 'Sign in again'))
  await expect.poll(app.phase).toBe('signedOut')
  await app.chooseServer('other.example.org')
  await app.finishSignIn(await returnLink(app))

  expect(device.files.size).toBe(2)
})

test('signing out removes the library even when the server is out of reach', async () => {
  server.auth.signOut.mockRejectedValue(noAnswer)
  await (await signedIn()).signOut()

  expect(device.files.size).toBe(0)
})

describe('a deletion that the server has not answered', () => {
  async function waitingToDelete() {
    const app = await signedIn()
    server.account.remove.mockRejectedValue(noAnswer)
    await app.deleteAccount()
    return app
  }

  test('still waits after a restart', async () => {
    await waitingToDelete()

    expect((await launch()).phase()).toBe('deleting')
  })

  test('erases the library once the network is back', async () => {
    const app = await waitingToDelete()
    app.network.setOnline(false)
    server.account.remove.mockResolvedValue()
    app.network.setOnline(true)

    await expect.poll(() => device.files.size).toBe(0)
  })

  test('says that nothing was deleted if the sign-in ends first', async () => {
    const app = await waitingToDelete()
    connect.mock.lastCall[0].onUnauthorized(new ApiError(401, 'signed-out', 'Sign in again'))

    await expect.poll(() => app.store.getState().notice).toMatch('was not deleted')
  })
})
