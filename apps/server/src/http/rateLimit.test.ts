import { expect, test } from 'vitest'
import { passTime } from '../../test/databaseState.ts'
import { beginSignIn } from '../../test/signInVisit.ts'
import { call, serverForFile, serverForTest } from '../../test/serverFixtures.ts'

const env = { REQUESTS_PER_MINUTE: '3', SIGN_IN_REQUESTS_PER_MINUTE: '1' }
const server = await serverForFile({ env })

const pull = ({ token }, from = server) => call(from, 'GET', '/sync/pull?since=0', { token })

async function deviceAtItsLimit() {
  const device = await server.signIn()
  await Promise.all([pull(device), pull(device), pull(device)])
  return device
}

test('throttles sync with 503, and says when to come back', async () => {
  const { status, headers } = await pull(await deviceAtItsLimit())

  expect(status).toBe(503)
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0)
})

test('serves a throttled device again after a minute', async () => {
  const device = await deviceAtItsLimit()
  await passTime(server.db, '1 minute')

  expect((await pull(device)).status).toBe(200)
})

test('serves other devices at the network address of a throttled one', async () => {
  await deviceAtItsLimit()

  expect((await pull(await server.signIn())).status).toBe(200)
})

test('shares one count between two copies of the server', async () => {
  const copy = await serverForTest({ env, databaseUrl: server.databaseUrl })
  const device = await server.signIn()

  const replies = await Promise.all([1, 2, 3, 4].flatMap(() => [pull(device), pull(device, copy)]))

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(3)
})

test('limits how many sign-ins one client begins', async () => {
  await beginSignIn(server)

  await expect(beginSignIn(server)).rejects.toMatchObject({
    status: 429,
    message: 'Too many requests. Try again in a minute.'
  })
})
