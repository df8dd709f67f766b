import { expect, test, vi } from 'vitest'
import { serverAnswering } from '../test/localServer.ts'
import { connectBackend } from './backend.ts'

const emptyPull = { epoch: 'one', serverTime: 1, changes: [], since: 0, hasMore: false }
const pull = (connection) => connectBackend(connection).sync.pull({ since: 0 })

test('the token travels as a bearer header', async () => {
  const { serverUrl, requests } = await serverAnswering(200, emptyPull)
  await pull({ serverUrl, token: 'secret' })

  expect(requests[0].headers.authorization).toBe('Bearer secret')
})

test("a refusal keeps the server's code and words", async () => {
  const error = { code: 'daily-limit', message: 'Daily summary limit reached' }

  await expect(pull(await serverAnswering(429, { error }))).rejects.toMatchObject({
    status: 429,
    ...error
  })
})

test('a server that has no Recently deleted is said to need an update', async () => {
  const error = { code: 'no-such-route', message: 'There is nothing at this address.' }
  const { sync } = connectBackend(await serverAnswering(404, { error }))

  await expect(sync.listDeletedClips(0)).rejects.toMatchObject({ code: 'server-too-old' })
})

test("a proxy's error page is an unavailable server", async () => {
  const server = await serverAnswering(502, '<h1>Bad Gateway</h1>')

  await expect(pull(server)).rejects.toMatchObject({ status: 502, code: 'unavailable' })
})

test('a dropped connection counts as no answer', async () => {
  await expect(pull(await serverAnswering('hang up'))).rejects.toMatchObject({
    status: null,
    code: 'unreachable'
  })
})

test.each([200, 401, 403, 404])(
  'a Wi-Fi sign-in page that answers %i counts as no answer',
  async (status) => {
    const server = await serverAnswering(status, '<h1>Welcome to the library Wi-Fi</h1>')

    await expect(pull(server)).rejects.toMatchObject({ status: null, code: 'not-cuepin' })
  }
)

test('a Wi-Fi sign-in page does not pass for a deleted account', async () => {
  const server = await serverAnswering(200, '<h1>Welcome to the library Wi-Fi</h1>')

  await expect(connectBackend(server).account.remove()).rejects.toMatchObject({ status: null })
})

test('an empty 200 does not pass for a call that is done', async () => {
  const server = await serverAnswering(200, '')

  await expect(connectBackend(server).auth.signOut()).rejects.toMatchObject({ code: 'not-cuepin' })
})

test('a 401 is told to whoever signed in', async () => {
  const { serverUrl } = await serverAnswering(401, {
    error: { code: 'signed-out', message: 'Sign in again' }
  })
  const onUnauthorized = vi.fn()
  await pull({ serverUrl, onUnauthorized }).catch(() => {})

  expect(onUnauthorized).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ code: 'signed-out' })
  )
})
