import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { stallWrites } from '../../test/databaseState.ts'
import { call, serverForFile } from '../../test/serverFixtures.ts'

const server = await serverForFile()

/** Gives the first reply to a hundred pushes that one user sends while their writes are stalled. */
async function flood() {
  const { token, user } = await server.signIn()
  const release = await stallWrites(server.db, user.id)
  const pushes = range(100).map(() =>
    call(server, 'POST', '/sync/push', { token, body: { changes: [] } })
  )
  async function end() {
    await release()
    await Promise.all(pushes)
  }
  return { first: await Promise.race(pushes), end }
}

test('serves others while one user’s writes pile up', async () => {
  const { end } = await flood()

  const { token } = await server.signIn()

  expect((await call(server, 'GET', '/sync/pull', { token }).finally(end)).status).toBe(200)
})

test('refuses requests once a user’s queue is full, with a status that sync retries', async () => {
  const { first, end } = await flood()
  await end()

  expect(first.status).toBe(503)
})
