import { ApiError } from '@cuepin/core'
import { createMemoryDevice } from '@cuepin/dev/memoryDevice'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { expect, onTestFinished, vi } from 'vitest'
import { createSession } from '../src/session.ts'

const newUser = () => ({
  id: crypto.randomUUID(),
  email: 'viewer@example.org',
  createdAt: Date.now() + 1
})

/** A device on which the app can be launched again and again, and a server with one account. */
export function createTestDevice(parts = {}) {
  const storage = { ...createMemoryDevice(), ...parts }
  let user = newUser()
  let running
  const server = {
    auth: {
      start: vi.fn(async () => ({ url: 'https://example.org/sign-in' })),
      exchange: vi.fn(async () => ({ token: crypto.randomUUID(), user })),
      signOut: vi.fn(async () => {})
    },
    account: { remove: vi.fn(async () => {}) },
    sync: createMemorySyncApi()
  }
  const connect = vi.fn(() => server)
  onTestFinished(quit)

  async function quit() {
    const account = running?.store.getState().account
    account?.youtube.stop()
    await account?.library.close()
    running = null
  }

  async function launch() {
    await quit()
    const network = createSwitchableNetwork()
    const session = createSession({
      ...storage,
      connect,
      network,
      defaultServerUrl: 'https://example.org',
      lookUpTitle: async () => null,
      allowsPlainHttp: () => false
    })
    running = session
    await session.start()

    const state = session.store.getState
    const phase = () => state().phase

    async function returnLink() {
      await session.beginSignIn('cuepin://sign-in-return')
      return { code: 'code', state: server.auth.start.mock.lastCall[0].state }
    }

    return {
      ...session,
      network,
      state,
      phase,
      returnLink,
      signIn: async () => session.finishSignIn(await returnLink()),
      endSignIn: async () => {
        connect.mock.lastCall[0].onUnauthorized(new ApiError(401, 'signed-out', 'Sign in again'))
        await expect.poll(() => state().offersRetry).toBe(true)
      },
      addBoard: async (name) => {
        await state().account.library.boards.add({ name, color: '#38bdf8' })
        await session.resume()
      },
      boardNames: async () => {
        await session.resume()
        return (await state().account.library.boards.list()).map(({ name }) => name)
      }
    }
  }

  return {
    ...storage,
    server,
    connect,
    launch,
    quit,
    signedIn: async () => {
      const app = await launch()
      await app.signIn()
      return app
    },
    /** As when the account is deleted elsewhere, and the next sign-in makes a new one. */
    replaceAccount: () => {
      user = newUser()
      server.sync = createMemorySyncApi()
    }
  }
}
