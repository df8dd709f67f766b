import { expect, test } from 'vitest'
import { passTime } from '../../test/databaseState.ts'
import { call, serverForFile } from '../../test/serverFixtures.ts'

const server = await serverForFile()
const pull = ({ token }) => call(server, 'GET', '/sync/pull?since=0', { token })
const ENDED = {
  status: 401,
  body: {
    error: { code: 'session-ended', message: 'Your sign-in has ended. Please sign in again.' }
  }
}

test('ends a session that was not used for 90 days', async () => {
  const phone = await server.signIn()
  await passTime(server.db, '90 days')

  expect(await pull(phone)).toMatchObject(ENDED)
})

test('extends a session that is in use', async () => {
  const phone = await server.signIn()
  await passTime(server.db, '80 days')
  await pull(phone)
  await passTime(server.db, '80 days')

  expect((await pull(phone)).status).toBe(200)
})

test('signs out only the device that asks', async () => {
  const phone = await server.signIn()
  const desktop = await server.signIn(phone.user.email)

  await phone.backend.auth.signOut()

  expect(await pull(phone)).toMatchObject(ENDED)
  expect((await pull(desktop)).status).toBe(200)
})

test('does not take an unknown token for a deleted account', async () => {
  expect(await pull({ token: 'from-another-server' })).toMatchObject(ENDED)
})
