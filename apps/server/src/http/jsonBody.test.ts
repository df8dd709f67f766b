import { range } from 'es-toolkit'
import { expect, onTestFinished, test } from 'vitest'
import { startServerProcess } from '../../test/serverProcess.ts'
import { call, serverForFile } from '../../test/serverFixtures.ts'

const server = await serverForFile()
const { token } = await server.signIn()
const nestedArrays = (depth) => '['.repeat(depth) + ']'.repeat(depth)

test('30 pushes at once, each 4 MB of nested arrays, are all refused on a small heap', async () => {
  const small = await startServerProcess({
    DATABASE_URL: server.databaseUrl,
    NODE_OPTIONS: '--max-old-space-size=192'
  })
  onTestFinished(() => small.stop())
  const body = `{"changes":${nestedArrays(2_000_000)}}`

  const replies = await Promise.all(
    range(30).map(() => call(small, 'POST', '/sync/push', { token, body }))
  )

  expect(replies.map(({ status }) => status)).toEqual(Array(30).fill(413))
})

test('nested arrays inside notes are refused before they are parsed', async () => {
  const changes = range(30).map(() => ({ payload: { note: nestedArrays(50_000) } }))

  expect((await call(server, 'POST', '/sync/push', { token, body: { changes } })).status).toBe(413)
})

test('a charset that could hide its brackets is refused', async () => {
  const headers = { 'Content-Type': 'application/json; charset=utf-7' }

  const reply = await call(server, 'POST', '/sync/push', { token, headers, body: { changes: [] } })

  expect(reply.status).toBe(415)
})
