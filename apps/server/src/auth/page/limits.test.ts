import { expect, test, vi } from 'vitest'
import { passTime } from '../../../test/databaseState.ts'
import { awaitingCode, beginSignIn, newAddress } from '../../../test/signInVisit.ts'
import { serverForFile, serverForTest } from '../../../test/serverFixtures.ts'

const oneMailEach = await serverForFile({ env: { MAILS_PER_ADDRESS_PER_HOUR: '1' } })

async function askForCode(server, { email = newAddress(), from = '203.0.113.1' }) {
  const visit = await beginSignIn(server, { headers: { 'X-Forwarded-For': from } })
  return visit.enterAddress(email)
}

test('limits the mails to one address, whoever asks and however it is spelt', async () => {
  const { email } = await awaitingCode(oneMailEach)

  expect(await askForCode(oneMailEach, { email: email.toUpperCase() })).toMatchObject({
    status: 429,
    problem: 'Too many codes were sent to this address. Try again in an hour.'
  })
})

test('mails a person although someone elsewhere has used up their own share of the address', async () => {
  const server = await serverForTest()
  const email = newAddress()
  for (let asked = 0; asked < 25; asked++) await askForCode(server, { email, from: '203.0.113.1' })

  expect((await askForCode(server, { email, from: '203.0.113.2' })).status).toBe(200)
})

test('does not count a mail that could not be sent against its address', async () => {
  const send = vi.fn(async () => {}).mockRejectedValueOnce(new Error('The mail server is down'))
  const server = await serverForTest({ env: { MAILS_PER_ADDRESS_PER_HOUR: '1' }, mailer: { send } })
  const email = newAddress()
  await askForCode(server, { email })

  expect((await askForCode(server, { email })).status).toBe(200)
})

test('mails an address again after an hour', async () => {
  const { email } = await awaitingCode(oneMailEach)
  await passTime(oneMailEach.db, '1 hour')

  expect((await askForCode(oneMailEach, { email })).status).toBe(200)
})

test('keeps the last code working when a new one is refused', async () => {
  const visit = await awaitingCode(oneMailEach)

  expect((await visit.resend(visit.email)).status).toBe(429)
  expect((await visit.enterCode(visit.code)).status).toBe(303)
})

test('counts each client behind a trusted proxy by itself', async () => {
  const server = await serverForTest({ env: { MAILS_PER_CLIENT_PER_HOUR: '1' } })
  await askForCode(server, { from: '203.0.113.1' })

  expect((await askForCode(server, { from: '203.0.113.1' })).problem).toMatch('from your network')
  expect((await askForCode(server, { from: '203.0.113.2' })).status).toBe(200)
})

test('ignores the client address that an untrusted caller claims', async () => {
  const env = { MAILS_PER_CLIENT_PER_HOUR: '1', TRUSTED_PROXIES: '10.0.0.0/8' }
  const server = await serverForTest({ env })
  await askForCode(server, { from: '203.0.113.1' })

  expect((await askForCode(server, { from: '203.0.113.2' })).status).toBe(429)
})
