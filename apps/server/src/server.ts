import type { RequestListener } from 'node:http'
import type { YouTube } from '@cuepin/core'
import { createApp } from './app.ts'
import type { Mailer } from './auth/mailer.ts'
import { checkSomebodyCanSignIn } from './auth/signUps.ts'
import { startCleanUp } from './cleanUp.ts'
import { migrate, openDatabase, type Database } from './database/database.ts'
import type { Listener } from './http/listen.ts'
import type { Log } from './log.ts'
import type { ServerSettings } from './settings.ts'
import { startSummaries } from './summaries/summaries.ts'
import type { Summarizer } from './summaries/summarizer.ts'
import { openChangeFeed } from './sync/changeFeed.ts'

export interface ServerServices {
  settings: ServerSettings
  log: Log
  mailer: Mailer
  /** Null switches summaries off. */
  summarizer: Summarizer | null
  /** Null switches captions and video search off. */
  youtube: YouTube | null
}

export interface Server {
  app: RequestListener
  db: Database
  /** Lets the listener's requests finish, and then stops everything. */
  close: (listener: Listener) => Promise<void>
}

/** Migrates the database, starts the background work, and gives the app that answers requests. */
export async function openServer(services: ServerServices): Promise<Server> {
  const { settings, log, mailer, summarizer, youtube } = services
  const db = openDatabase(settings, log)
  await migrate(db)
  await checkSomebodyCanSignIn(db, settings.ALLOWED_SIGN_UPS)
  const summaries = await startSummaries({ settings, db, log, summarizer })
  const feed = openChangeFeed(settings, log)
  const cleanUp = await startCleanUp(db, log)

  return {
    app: createApp({ settings, db, log, mailer, summaries, youtube, feed }),
    db,
    close: async (listener) => {
      // Closing the feed answers the long polls, which the listener would otherwise wait for.
      await Promise.all([listener.close(), feed.close()])
      cleanUp.stop()
      await summaries.stop()
      await db.destroy()
    }
  }
}
