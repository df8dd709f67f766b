import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'
import { createFakeSummarizer } from '../test/fakeSummarizer.ts'
import { createTestDatabase } from '../test/testDatabase.ts'
import { call, serverForTest } from '../test/serverFixtures.ts'

/** A server whose PostgreSQL keeps its connections open, but answers nothing until `thaw`. */
async function serverWithFrozenDatabase() {
  const database = await createTestDatabase()
  onTestFinished(database.drop)
  const { host, port } = new pg.Client(database.url)

  let thawed = Promise.resolve()
  const relay = createServer((client) => {
    const postgres = connect(port, host)
    client.pipe(postgres)
    postgres.on('data', (answer) => thawed.then(() => client.write(answer)))
    client.on('error', () => postgres.destroy())
    postgres.on('error', () => client.destroy())
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void relay.close())

  const url = new URL(database.url)
  url.host = `127.0.0.1:${relay.address().port}`
  const server = await serverForTest({ databaseUrl: url.href })

  const { promise, resolve: thaw } = Promise.withResolvers()
  thawed = promise
  onTestFinished(() => thaw())
  return { server, thaw }
}

test('the health check answers 503 while PostgreSQL is frozen', async () => {
  const { server } = await serverWithFrozenDatabase()

  expect((await call(server, 'GET', '/health')).status).toBe(503)
})

test('the health check answers 200 again once PostgreSQL does', async () => {
  const { server, thaw } = await serverWithFrozenDatabase()
  await call(server, 'GET', '/health')

  thaw()

  expect((await call(server, 'GET', '/health')).status).toBe(200)
})

test('a server with nothing set up offers no feature', async () => {
  const server = await serverForTest()
  const { backend } = await server.signIn()

  expect(await backend.summaries.features()).toEqual({ summaries: false, youtube: false })
})

test('a server with a model offers summaries', async () => {
  const server = await serverForTest({ summarizer: createFakeSummarizer() })
  const { backend } = await server.signIn()

  expect(await backend.summaries.features()).toEqual({ summaries: true, youtube: false })
})
