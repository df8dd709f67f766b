import { randomUUID } from 'node:crypto'
import { connectBackend, type Backend } from '@cuepin/backend-client'
import type { SignedIn } from '@cuepin/core'
import { createInbox } from '@cuepin/dev/server/inbox'
import { openSession } from '../src/auth/sessions.ts'
import type { Database } from '../src/database/database.ts'
import { listen } from '../src/http/listen.ts'
import { createLog } from '../src/log.ts'
import { openServer, type ServerServices } from '../src/server.ts'
import { readSettings, serverSettingsSchema } from '../src/settings.ts'
import { createTestDatabase } from './testDatabase.ts'

interface Options extends Partial<Omit<ServerServices, 'settings' | 'log'>> {
  env?: Record<string, string>
  /** An existing database, which is then left in place. */
  databaseUrl?: string
}

export interface TestUser extends SignedIn {
  backend: Backend
}

export interface TestServer {
  url: string
  db: Database
  databaseUrl: string
  /** Every line that the server has logged. */
  logs: string[]
  /** Signs a device in without the page. With no address, it is a new user's. */
  signIn: (email?: string) => Promise<TestUser>
  lastCode: (email: string) => string | undefined
  close: () => Promise<void>
}

/** The real server in this process, on a free port and a fresh database. */
export async function startTestServer({
  env,
  databaseUrl,
  ...services
}: Options = {}): Promise<TestServer> {
  const database = databaseUrl
    ? { url: databaseUrl, drop: async () => {} }
    : await createTestDatabase()
  const settings = readSettings(serverSettingsSchema, {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    ALLOWED_SIGN_UPS: 'everyone',
    ...env
  })
  const logs: string[] = []
  const inbox = createInbox()
  const server = await openServer({
    settings,
    log: createLog({ write: (line) => logs.push(line) }),
    mailer: inbox,
    summarizer: null,
    youtube: null,
    ...services
  })
  const listener = await listen(server.app, settings)
  const url = `http://127.0.0.1:${listener.port}`

  return {
    url,
    db: server.db,
    databaseUrl: database.url,
    logs,
    signIn: async (email = `${randomUUID()}@example.org`) => {
      const signedIn = await openSession(server.db, email)
      return { ...signedIn, backend: connectBackend({ serverUrl: url, token: signedIn.token }) }
    },
    lastCode: (email) => inbox.codes.find(({ to }) => to === email)?.code,
    close: async () => {
      await server.close(listener)
      await database.drop()
    }
  }
}
