import { connectBackend } from '@cuepin/backend-client'
import { openSession } from '@cuepin/server/auth/sessions'
import { openDatabase } from '@cuepin/server/database/database'
import { createLog } from '@cuepin/server/log'
import { startServerProcess } from '@cuepin/server/test/serverProcess'
import { createTestDatabase } from '@cuepin/server/test/testDatabase'
import { sql } from 'kysely'
import { onTestFinished, vi } from 'vitest'
import { openDevice, type Device } from './device.ts'
import { restoreDump } from './dump.ts'

const SERVER_NAME = 'cuepin under test'

/** A database of the test's own, empty or restored from a dump, for real server processes to share. */
export async function createDeployment(dump?: string) {
  const { url: databaseUrl, drop } = await createTestDatabase()
  const db = openDatabase({ DATABASE_URL: databaseUrl, DATABASE_CONNECTIONS: 2 }, createLog())
  onTestFinished(() => db.destroy().then(drop))
  if (dump) await restoreDump(databaseUrl, dump)
  const serverConnections = sql`pg_stat_activity
    where datname = current_database() and application_name = ${SERVER_NAME}`

  async function startServer() {
    const server = await startServerProcess({ DATABASE_URL: databaseUrl, PGAPPNAME: SERVER_NAME })
    onTestFinished(() => server.stop('SIGKILL'))
    return server
  }

  /** Every device of a deployment belongs to the same person. */
  async function signIn(server) {
    const { token, user } = await openSession(db, 'ada@example.org')
    const backendAt = ({ url }) => connectBackend({ serverUrl: url, token })
    const backend = backendAt(server)
    const device = await openDevice(backend.sync)
    const connectTo = (other) => Object.assign(device.api, backendAt(other).sync)
    return Object.assign(device, { user, backend, connectTo })
  }

  async function untilWaiting(count: number) {
    const waiting = sql`select from ${serverConnections} and wait_event_type = 'Lock'`
    await vi.waitUntil(async () => (await waiting.execute(db)).rows.length >= count, 60_000)
  }

  /** Holds a push after it has written its rows and before it commits, while something happens. */
  async function duringPush(device: Device, happen: () => Promise<unknown>) {
    let syncing
    await db.transaction().execute(async (tx) => {
      // Reading the epoch is the last thing that a push does.
      await sql`lock table sync_epoch`.execute(tx)
      syncing = device.sync()
      await untilWaiting(1)
      await happen()
    })
    await syncing
  }

  const cutConnections = () =>
    sql`select pg_terminate_backend(pid, 30000) from ${serverConnections}`.execute(db)

  return { db, databaseUrl, startServer, signIn, untilWaiting, duringPush, cutConnections }
}
