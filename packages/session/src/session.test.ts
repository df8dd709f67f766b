import { hash } from 'node:crypto'
import { ApiError } from '@cuepin/core'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createTestDevice } from '../test/testDevice.ts'

const unavailable = new ApiError(503, 'unavailable', 'Not available')
let device, server

beforeEach(() => {
  device = createTestDevice()
  server = device.server
})
afterEach(() => vi.useRealTimers())

describe('signing in', () => {
  test('sends the verifier whose hash it began with', async () => {
    await device.signedIn()
    const { codeVerifier } = server.auth.exchange.mock.lastCall[0]

    expect(server.auth.start.mock.lastCall[0].codeChallenge).toBe(
      hash('sha256', codeVerifier, 'base64url')
    )
  })

  test('can finish after the process was ended', async () => {
    const link = await (await device.launch()).returnLink()
    const app = await device.launch()
    await app.finishSignIn(link)

    expect(app.phase()).toBe('signedIn')
  })

  test("finishes an earlier attempt with that attempt's verifier", async () => {
    const app = await device.launch()
    const first = await app.returnLink()
    await app.returnLink()
    await app.finishSignIn(first)
    const { codeVerifier } = server.auth.exchange.mock.lastCall[0]

    expect(server.auth.start.mock.calls[0][0].codeChallenge).toBe(
      hash('sha256', codeVerifier, 'base64url')
    )
  })

  test('forgets an attempt after five newer ones', async () => {
    const app = await device.launch()
    const first = await app.returnLink()
    for (let newer = 0; newer < 5; newer++) await app.returnLink()

    await expect(app.finishSignIn(first)).rejects.toThrow('not started here')
  })

  test('forgets the other attempts once one has succeeded', async () => {
    const app = await device.launch()
    const first = await app.returnLink()
    await app.signIn()
    await app.signOut()

    await expect(app.finishSignIn(first)).rejects.toThrow('not started here')
  })

  test('forgets the attempts at one server when one begins at another', async () => {
    const app = await device.launch()
    const first = await app.returnLink()
    await app.chooseServer('other.example.org')
    await app.returnLink()

    await expect(app.finishSignIn(first)).rejects.toThrow('not started here')
  })

  test('exchanges a link that arrives twice only once', async () => {
    const app = await device.launch()
    const link = await app.returnLink()
    await Promise.all([app.finishSignIn(link), app.finishSignIn(link)])

    expect(server.auth.exchange).toHaveBeenCalledOnce()
  })

  test('refuses a link from a sign-in that began elsewhere', async () => {
    const app = await device.launch()
    const link = { ...(await app.returnLink()), state: 'another' }

    await expect(app.finishSignIn(link)).rejects.toThrow('not started here')
  })

  test('lasts over a restart', async () => {
    await device.signedIn()

    expect((await device.launch()).phase()).toBe('signedIn')
  })
})

test('a token goes only to the server that gave it, whichever is chosen since', async () => {
  await (await device.signedIn()).chooseServer('other.example.org')
  await device.launch()

  expect(device.connect.mock.lastCall[0]).toMatchObject({
    token: expect.any(String),
    serverUrl: 'https://example.org'
  })
})

test('signing out removes the library even when the server is out of reach', async () => {
  server.auth.signOut.mockRejectedValue(unavailable)
  await (await device.signedIn()).signOut()

  expect(device.files.size).toBe(0)
})

describe('a library whose sign-in has ended', () => {
  let app
  beforeEach(async () => {
    app = await device.signedIn()
    await app.addBoard('Thesis')
    await app.endSignIn()
  })

  test('is not opened for the same person on another server', async () => {
    await app.chooseServer('other.example.org')
    await app.signIn()

    expect(device.files.size).toBe(2)
  })

  test('can be erased without signing in, also after a restart', async () => {
    const later = await device.launch()
    await later.eraseKeptLibrary(later.state().keptLibraries[0])

    expect(device.files.size).toBe(0)
  })

  test('sends nothing to a new account with the same address, also after a restart', async () => {
    device.replaceAccount()
    const push = vi.spyOn(server.sync, 'push')
    await app.signIn()
    const later = await device.launch()
    await later.resume()

    expect(later.phase()).toBe('otherAccount')
    expect(push).not.toHaveBeenCalled()
  })

  test('is known as an earlier account’s even if 0.1.0 left it, with no record', async () => {
    await device.secrets.remove('libraries')
    device.replaceAccount()
    await app.signIn()

    expect(app.phase()).toBe('otherAccount')
  })

  test.each([
    ['add', ['Thesis']],
    ['erase', []]
  ])('joins a new account or not, when the person says %s', async (choice, boards) => {
    device.replaceAccount()
    await app.signIn()
    await app.settleEarlierLibrary(choice)

    expect(await app.boardNames()).toEqual(boards)
  })
})

test('a deletion that the server has confirmed is said to be done', async () => {
  const app = await device.signedIn()
  await app.deleteAccount()

  expect(app.state()).toMatchObject({
    notice: 'This account has been deleted.',
    offersRetry: false
  })
})

describe('a deletion that the server has not confirmed', () => {
  async function waitingToDelete() {
    const app = await device.signedIn()
    server.account.remove.mockRejectedValue(unavailable)
    await app.deleteAccount()
    return app
  }

  test('still waits after a restart', async () => {
    await waitingToDelete()

    expect((await device.launch()).phase()).toBe('deleting')
  })

  test('is tried again by itself until it goes through', async () => {
    vi.useFakeTimers({ shouldAdvanceTime: true })
    const app = await waitingToDelete()
    await vi.advanceTimersByTimeAsync(60_000)
    server.account.remove.mockResolvedValue()
    await vi.advanceTimersByTimeAsync(10_000)

    expect(app.phase()).toBe('signedOut')
  })

  test('erases the library once the network is back', async () => {
    const app = await waitingToDelete()
    app.network.setOnline(false)
    server.account.remove.mockResolvedValue()
    app.network.setOnline(true)

    await expect.poll(() => device.files.size).toBe(0)
  })

  test('lets this device be erased while a try hangs', async () => {
    const app = await waitingToDelete()
    server.account.remove.mockReturnValue(new Promise(() => {}))
    void app.resume()
    await app.signOut()

    expect(device.files.size).toBe(0)
  })

  test('says that nothing was deleted if the sign-in ends first', async () => {
    const app = await waitingToDelete()
    await app.endSignIn()

    expect(app.state().notice).toMatch('was not deleted')
  })
})
