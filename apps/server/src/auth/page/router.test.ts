import { expect, test } from 'vitest'
import { passTime } from '../../../test/databaseState.ts'
import { awaitingCode, beginSignIn, newAddress } from '../../../test/signInVisit.ts'
import { serverForFile } from '../../../test/serverFixtures.ts'

const server = await serverForFile()

test('returns to the app with a code and the app’s own state', async () => {
  const visit = await awaitingCode(server)

  const { link, returnCode } = await visit.enterCode(visit.code)

  expect(link.href).toBe(`cuepin://sign-in-return?code=${returnCode}&state=${visit.state}`)
})

test('takes a code that is pasted with spaces', async () => {
  const { code, enterCode } = await awaitingCode(server)

  expect((await enterCode(` ${code.slice(0, 4)} ${code.slice(4)}\n`)).status).toBe(303)
})

test('answers the same for an address with an account and one without', async () => {
  const { user } = await server.signIn()
  async function pageFor(email) {
    const { status, html } = await (await beginSignIn(server)).enterAddress(email)
    return { status, html: html.replaceAll(email, '').replace(/attempt=[\w-]+/g, '') }
  }

  expect(await pageFor(user.email)).toEqual(await pageFor(newAddress()))
})

test('shows a refused address again, as text', async () => {
  const visit = await beginSignIn(server)

  const { html, problem } = await visit.enterAddress('"><b>ada')

  expect(problem).toMatch('Enter an email address')
  expect(html).toContain('value="&quot;&gt;&lt;b&gt;ada"')
})

test('says how many tries a wrong code leaves', async () => {
  const visit = await awaitingCode(server)

  expect(await visit.enterCode(visit.wrongCode)).toMatchObject({
    link: null,
    problem: 'That is not the code in the newest email. 4 tries left.'
  })
})

test('spends no try on a code that lacks a digit', async () => {
  const visit = await awaitingCode(server)

  expect((await visit.enterCode(visit.code.slice(1))).problem).toMatch('Enter the 8 digits')
  expect((await visit.enterCode(visit.wrongCode)).problem).toMatch('4 tries left')
})

test('refuses the right code after five wrong ones', async () => {
  const visit = await awaitingCode(server)
  for (let tries = 0; tries < 5; tries++) await visit.enterCode(visit.wrongCode)

  expect((await visit.enterCode(visit.code)).problem).toBe('That code has expired. Send a new one.')
})

test('checks only five of the guesses that arrive together', async () => {
  const visit = await awaitingCode(server)

  const pages = await Promise.all(
    Array.from({ length: 20 }, () => visit.enterCode(visit.wrongCode))
  )

  expect(pages.filter(({ problem }) => problem.includes('not the code'))).toHaveLength(5)
})

test('refuses a code after ten minutes', async () => {
  const visit = await awaitingCode(server)
  await passTime(server.db, '10 minutes')

  expect((await visit.enterCode(visit.code)).problem).toBe('That code has expired. Send a new one.')
})

test('refuses a code that has signed a device in', async () => {
  const visit = await awaitingCode(server)
  await visit.exchange((await visit.enterCode(visit.code)).returnCode)

  expect((await visit.enterCode(visit.code)).problem).toMatch('already used')
})

test('signs in someone who taps the button twice', async () => {
  const visit = await awaitingCode(server)
  await visit.enterCode(visit.code)

  const { returnCode } = await visit.enterCode(visit.code)

  expect((await visit.exchange(returnCode)).user.email).toBe(visit.email)
})

test('gives only one sign-in for a code that is entered twice', async () => {
  const visit = await awaitingCode(server)
  const first = await visit.enterCode(visit.code)
  await visit.exchange((await visit.enterCode(visit.code)).returnCode)

  await expect(visit.exchange(first.returnCode)).rejects.toMatchObject({ code: 'sign-in-ended' })
})

test('refuses a code that was mailed for another visit', async () => {
  const first = await awaitingCode(server)
  const second = await awaitingCode(server, first.email)

  expect((await second.enterCode(first.code)).problem).toMatch('not the code')
})

test('says that a new code was sent', async () => {
  const visit = await awaitingCode(server)

  expect((await visit.resend(visit.email)).html).toContain('We sent a new code')
})

test('replaces the code when a new one is sent', async () => {
  const visit = await awaitingCode(server)
  await visit.resend(visit.email)

  expect((await visit.enterCode(visit.code)).status).toBe(400)
  expect((await visit.enterCode(server.lastCode(visit.email))).status).toBe(303)
})

test('does not carry the proof of one address over to the next', async () => {
  const visit = await awaitingCode(server)
  const { returnCode } = await visit.enterCode(visit.code)

  await visit.enterAddress(newAddress())

  await expect(visit.exchange(returnCode)).rejects.toMatchObject({ code: 'sign-in-ended' })
})

test('says to start again on a page that was left open for an hour', async () => {
  const visit = await beginSignIn(server)
  await passTime(server.db, '1 hour')

  expect((await visit.enterAddress(newAddress())).problem).toMatch('sign in again from Cuepin')
})
