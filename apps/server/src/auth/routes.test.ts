import { expect, test } from 'vitest'
import { allRows, passTime } from '../../test/databaseState.ts'
import { awaitingCode, beginSignIn } from '../../test/signInVisit.ts'
import { call, serverForFile, serverForTest } from '../../test/serverFixtures.ts'

const server = await serverForFile()
const ENDED = { status: 400, code: 'sign-in-ended' }

async function backInApp(email?) {
  const visit = await awaitingCode(server, email)
  return { ...visit, returnCode: (await visit.enterCode(visit.code)).returnCode }
}

test('trades the return code for a token that works', async () => {
  const visit = await backInApp()

  const { token } = await visit.exchange(visit.returnCode)

  expect((await call(server, 'GET', '/sync/pull?since=0', { token })).status).toBe(200)
})

test('signs a known address in to the account that it has', async () => {
  const { user } = await server.signIn()
  const visit = await backInApp(user.email)

  expect((await visit.exchange(visit.returnCode)).user).toEqual(user)
})

test.each([
  'https://elsewhere.example/sign-in-return',
  'cuepin://sign-in-return.elsewhere.example',
  'cuepin://sign-in-return?next=https://elsewhere.example',
  'https://aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaa.chromiumapp.org/',
  'http://localhost:8082/sign-in-return'
])('refuses to return to %s', async (redirectUri) => {
  await expect(beginSignIn(server, { redirectUri })).rejects.toMatchObject({
    status: 400,
    message: `This server does not allow a sign-in to return to ${redirectUri}`
  })
})

test('returns to an address that the operator has added', async () => {
  const redirectUri = 'https://fork.example/return'
  const forked = await serverForTest({ env: { EXTRA_RETURN_ADDRESSES: redirectUri } })
  const visit = await beginSignIn(forked, { redirectUri })
  await visit.enterAddress('ada@example.org')

  const { link } = await visit.enterCode(forked.lastCode('ada@example.org'))

  expect(link.origin + link.pathname).toBe(redirectUri)
})

test('offers the page under the public address, path and all', async () => {
  const proxied = await serverForTest({ env: { PUBLIC_URL: 'https://example.org/cuepin/' } })

  expect((await beginSignIn(proxied)).url).toMatch('https://example.org/cuepin/sign-in/email?')
})

test('refuses a return code without the verifier', async () => {
  const visit = await backInApp()

  await expect(visit.exchange(visit.returnCode, 'x'.repeat(43))).rejects.toMatchObject(ENDED)
})

test('keeps a return code for its app after someone tries it with a wrong verifier', async () => {
  const visit = await backInApp()
  await visit.exchange(visit.returnCode, 'x'.repeat(43)).catch(() => {})

  await expect(visit.exchange(visit.returnCode)).resolves.toHaveProperty('token')
})

test('does not take the mailed code for the return code', async () => {
  const visit = await backInApp()

  await expect(visit.exchange(visit.code)).rejects.toMatchObject(ENDED)
})

test('gives one token for a return code that is sent several times at once', async () => {
  const visit = await backInApp()

  const results = await Promise.allSettled([1, 2, 3].map(() => visit.exchange(visit.returnCode)))

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected'])
})

test('refuses a return code after five minutes', async () => {
  const visit = await backInApp()
  await passTime(server.db, '5 minutes')

  await expect(visit.exchange(visit.returnCode)).rejects.toMatchObject(ENDED)
})

test('keeps every secret of a sign-in out of the database and the log', async () => {
  const visit = await backInApp()
  const rowsMeanwhile = await allRows(server.db)
  const { token } = await visit.exchange(visit.returnCode)

  const kept = [...rowsMeanwhile, ...(await allRows(server.db)), ...server.logs].join()
  const secrets = [
    new URL(visit.url).searchParams.get('attempt'),
    visit.code,
    visit.returnCode,
    token
  ]
  expect(secrets.filter((secret) => kept.includes(secret))).toEqual([])
})
