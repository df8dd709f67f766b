import { join } from 'node:path'
import { runEntry } from '@cuepin/server/test/serverProcess'
import { createTestDatabase } from '@cuepin/server/test/testDatabase'
import { beginSignIn } from '@cuepin/server/test/signInVisit'
import { call } from '@cuepin/server/test/serverFixtures'
import { expect, onTestFinished, test } from 'vitest'
import { TEST_LOGIN } from './testLogin.ts'

async function missingDatabase() {
  const { url, drop } = await createTestDatabase()
  await drop()
  onTestFinished(drop)
  return url
}

async function startDevServer(DATABASE_URL) {
  const env = { ...process.env, DATABASE_URL, PORT: '0' }
  const server = await runEntry(join(import.meta.dirname, 'index.ts'), /(\d+)\/dev\/inbox/, env)
  onTestFinished(() => server.stop())
  return server
}

async function clipsOfTestLogin(server) {
  const visit = await beginSignIn(server, { redirectUri: 'http://localhost:8082/sign-in-return' })
  await visit.enterAddress(TEST_LOGIN)
  const [{ code }] = (await call(server, 'GET', '/dev/inbox.json')).body
  const { token } = await visit.exchange((await visit.enterCode(code)).returnCode)
  const { changes } = (await call(server, 'GET', '/sync/pull?since=0', { token })).body
  return changes.filter(({ table }) => table === 'clips')
}

test('a first start gives the test login a sample library', async () => {
  const server = await startDevServer(await missingDatabase())

  expect(await clipsOfTestLogin(server)).not.toEqual([])
})

test('a second start leaves that library as it is', async () => {
  const databaseUrl = await missingDatabase()

  const atFirstStart = await clipsOfTestLogin(await startDevServer(databaseUrl))
  const atSecondStart = await clipsOfTestLogin(await startDevServer(databaseUrl))

  expect(atSecondStart).toEqual(atFirstStart)
})
