import type { RequestListener } from 'node:http'
import { createApp } from './app.ts'
import type { Mailer } from './auth/mailer.ts'
import { clearExpired } from './database/clearExpired.ts'
import { openDatabase, type Database } from './database/database.ts'
import { migrate } from './database/migrate.ts'
import type { Log } from './log.ts'
import type { ServerSettings } from './settings.ts'

const CLEAR_EXPIRED_EVERY_MS = 10 * 60_000

export interface ServerParts {
  settings: ServerSettings
  log: Log
  mailer: Mailer
}

export interface Server {
  app: RequestListener
  db: Database
  close: () => Promise<void>
}

/** Migrates the database, starts the background work, and gives the app that answers requests. */
export async function openServer({ settings, log, mailer }: ServerParts): Promise<Server> {
  const db = openDatabase(settings, log)
  await migrate(db)
  await clearExpired(db)
  const clearing = setInterval(() => {
    clearExpired(db).catch((err: unknown) => log.warn({ err }, 'Expired rows were not cleared'))
  }, CLEAR_EXPIRED_EVERY_MS)

  return {
    app: createApp({ settings, db, log, mailer }),
    db,
    close: async () => {
      clearInterval(clearing)
      await db.destroy()
    }
  }
}
