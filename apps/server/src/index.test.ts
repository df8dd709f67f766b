import { randomUUID } from 'node:crypto'
import { deletionOf } from '@cuepin/core'
import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'
import { stallWrites, untilStalled } from '../test/databaseState.ts'
import { startServerProcess } from '../test/serverProcess.ts'
import { beginSignIn } from '../test/signInVisit.ts'
import { startSmtpServer } from '../test/smtpServer.ts'
import { createTestDatabase } from '../test/testDatabase.ts'
import { call, serverForFile } from '../test/serverFixtures.ts'

// A second copy on the same database, through which the tests sign in and take locks.
const copy = await serverForFile()

async function start(env?) {
  const server = await startServerProcess({ DATABASE_URL: copy.databaseUrl, ...env })
  onTestFinished(() => server.stop())
  return server
}

async function stalledPush(server) {
  const { token, user } = await copy.signIn()
  const body = { changes: [deletionOf('clips', randomUUID(), { updatedAt: 1 })] }
  const push = () => call(server, 'POST', '/sync/push', { token, body })
  const release = await stallWrites(copy.db, user.id)
  const reply = push()
  await untilStalled(copy.db, 1)
  return { reply, release, repeat: push }
}

test('names every missing setting, and does not start', async () => {
  await expect(start({ DATABASE_URL: '', PUBLIC_URL: '', SMTP_URL: '' })).rejects.toThrow(
    /^DATABASE_URL is not set.\nPUBLIC_URL is not set.\nSMTP_URL is not set.\n$/
  )
})

test('does not start if it has no accounts and nobody may make one', async () => {
  const { url: DATABASE_URL, drop } = await createTestDatabase()
  onTestFinished(drop)

  await expect(start({ DATABASE_URL, ALLOWED_SIGN_UPS: '' })).rejects.toThrow(
    /^ALLOWED_SIGN_UPS is not set, and this server has no accounts/
  )
})

test('says in one line that its port is in use', async () => {
  const { port } = new URL(copy.url)

  await expect(start({ PORT: port })).rejects.toThrow(
    new Error(`Port ${port} is in use. Stop what holds it, or set PORT.\n`)
  )
})

test('signs someone in with a code that it sends by SMTP', async () => {
  const smtp = await startSmtpServer()
  const visit = await beginSignIn(await start({ SMTP_URL: smtp.url }))

  await visit.enterAddress('Ada@Example.org')
  const { returnCode } = await visit.enterCode(/^\d+$/m.exec(smtp.received[0].text)[0])

  expect((await visit.exchange(returnCode)).user.email).toBe('ada@example.org')
})

test('starts two copies at once on an empty database', async () => {
  const { url: DATABASE_URL, drop } = await createTestDatabase()
  onTestFinished(drop)

  const servers = await Promise.all([start({ DATABASE_URL }), start({ DATABASE_URL })])

  for (const server of servers)
    expect((await call(server, 'GET', '/health')).body).toEqual({ status: 'ok' })
})

test('finishes a request that is under way when it is told to stop', async () => {
  const server = await start()
  const push = await stalledPush(server)

  const exitCode = server.stop('SIGTERM')
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 5000)
  await push.release()

  expect((await push.reply).status).toBe(200)
  expect(await exitCode).toBe(0)
})

test('carries on when its database connections are cut in the middle of a request', async () => {
  const server = await start({ PGAPPNAME: 'to-be-cut' })
  const push = await stalledPush(server)

  await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and application_name = 'to-be-cut'`.execute(copy.db)
  await push.release()

  expect((await push.reply).status).toBe(500)
  expect((await push.repeat()).status).toBe(200)
})
