import { expect, test } from 'vitest'
import { awaitingCode, beginSignIn } from '../../test/signInVisit.ts'
import { serverForFile, serverForTest } from '../../test/serverFixtures.ts'

const server = await serverForFile({ env: { ALLOWED_SIGN_UPS: 'ada@example.org, uni.example' } })

async function enterMailedCode(email, at = server) {
  const visit = await awaitingCode(at, email)
  return { visit, ...(await visit.enterCode(visit.code)) }
}

test.each(['ada@example.org', 'grace@uni.example'])('lets %s make an account', async (email) => {
  const { visit, returnCode } = await enterMailedCode(email)

  expect((await visit.exchange(returnCode)).user.email).toBe(email)
})

test.each([
  'eve@example.org',
  'eve@notuni.example',
  'eve@uni.example.net',
  'eve@alumni.uni.example',
  'eve%elsewhere.example@uni.example'
])('turns %s away, and says why', async (email) => {
  expect(await enterMailedCode(email)).toMatchObject({
    status: 403,
    link: null,
    html: expect.stringContaining('Ask whoever runs the server')
  })
})

test('answers a stranger as it answers a member, until the code is entered', async () => {
  await server.signIn('member@example.net')
  const visit = await beginSignIn(server)

  const member = await visit.enterAddress('member@example.net')
  const stranger = await visit.enterAddress('stranger@example.net')

  expect(stranger).toEqual({ ...member, html: member.html.replaceAll('member@', 'stranger@') })
})

test('does not bring back an account that was deleted during its sign-in', async () => {
  const { backend, user } = await server.signIn()
  const { visit, returnCode } = await enterMailedCode(user.email)

  await backend.account.remove()

  await expect(visit.exchange(returnCode)).rejects.toMatchObject({ code: 'sign-in-ended' })
})

test('with the setting unset, lets in only those who have an account', async () => {
  const { user } = await server.signIn()
  const env = { ALLOWED_SIGN_UPS: '' }
  const closed = await serverForTest({ databaseUrl: server.databaseUrl, env })

  expect((await enterMailedCode(user.email, closed)).status).toBe(303)
  expect((await enterMailedCode('alan@uni.example', closed)).status).toBe(403)
})
