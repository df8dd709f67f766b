import { randomUUID } from 'node:crypto'
import { SYNC_LIMITS } from '@cuepin/core'
import { expect, test } from 'vitest'
import { beginSignIn } from '../test/signInVisit.ts'
import { call, serverForFile } from '../test/serverFixtures.ts'

const server = await serverForFile()
const { token } = await server.signIn()
const refusal = (status, message) => ({
  status,
  body: { error: { message: expect.stringContaining(message) } }
})

test('refuses an unknown address in the same form as everything else', async () => {
  expect(await call(server, 'GET', '/dev/inbox')).toMatchObject(
    refusal(404, 'nothing at this address')
  )
})

test('names the field that is wrong', async () => {
  const reply = await call(server, 'POST', '/auth/exchange', { body: { code: 5 } })

  expect(reply).toMatchObject(refusal(400, 'body.code'))
})

test('refuses a body that is not JSON', async () => {
  const reply = await call(server, 'POST', '/auth/start', { body: '{"state":' })

  expect(reply).toMatchObject(refusal(400, 'could not be read'))
})

test('refuses an address with a broken escape', async () => {
  const reply = await call(server, 'GET', '/clips/%E0%A4/note-versions', { token })

  expect(reply).toMatchObject(refusal(400, 'could not be read'))
})

test.each([
  ['/auth/start', 16_384],
  ['/sync/push', SYNC_LIMITS.pushBytes]
])('states the limit to a body that is too large for %s', async (path, limit) => {
  const reply = await call(server, 'POST', path, { token, body: { padding: 'x'.repeat(limit) } })

  expect(reply).toMatchObject(refusal(413, `${limit.toLocaleString('en-US')} bytes`))
})

test('refuses a row that is nested 100,000 deep', async () => {
  const note = '['.repeat(100_000) + ']'.repeat(100_000)
  const body = `{"changes":[{"table":"clips","rowId":"${randomUUID()}","op":"upsert","payload":{"note":${note}}}]}`

  const reply = await call(server, 'POST', '/sync/push', { token, body })

  expect(reply.body.results).toMatchObject([{ outcome: 'refused' }])
})

const preflightFromExtension = () =>
  call(server, 'OPTIONS', '/account', {
    headers: {
      Origin: `moz-extension://${randomUUID()}`,
      'Access-Control-Request-Method': 'DELETE',
      'Access-Control-Request-Headers': 'authorization'
    }
  })

test('lets an extension call with a token', async () => {
  const { headers } = await preflightFromExtension()

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-allow-headers': 'authorization'
  })
})

test('lets no other origin call with cookies', async () => {
  const { headers } = await preflightFromExtension()

  expect(headers.has('Access-Control-Allow-Credentials')).toBe(false)
})

test('lets no cache keep a library', async () => {
  const { headers } = await call(server, 'GET', '/sync/pull?since=0', { token })

  expect(headers.get('Cache-Control')).toBe('no-store')
})

test.each([
  ['runs no script', 'Content-Security-Policy', "default-src 'none'"],
  ['cannot be framed', 'Content-Security-Policy', "frame-ancestors 'none'"],
  ['may return to the phone app', 'Content-Security-Policy', "form-action 'self' cuepin: "],
  ['passes its address to nobody', 'Referrer-Policy', 'no-referrer']
])('the sign-in page %s', async (_promise, header, value) => {
  const { headers } = await fetch((await beginSignIn(server)).url)

  expect(headers.get(header)).toContain(value)
})
