import { ApiError, type YouTube } from '@cuepin/core'
import cors from 'cors'
import express, { type Express } from 'express'
import { accountRoutes } from './account/routes.ts'
import type { Mailer } from './auth/mailer.ts'
import { createSignInPage } from './auth/page/router.ts'
import { authRoutes } from './auth/routes.ts'
import type { Database } from './database/database.ts'
import { createApiRouter } from './http/apiRouter.ts'
import { healthRoute } from './http/health.ts'
import { describeApi } from './http/openApi.ts'
import { refuseInJson } from './http/refusals.ts'
import { logRequests } from './http/requestLog.ts'
import { forbidCaching, securityHeaders } from './http/securityHeaders.ts'
import type { Log } from './log.ts'
import type { ServerSettings } from './settings.ts'
import type { Summaries } from './summaries/summaries.ts'
import type { ChangeFeed } from './sync/changeFeed.ts'
import { syncRoutes } from './sync/routes.ts'
import { forgetLookUps, youtubeRoutes } from './youtube/routes.ts'

interface AppParts {
  settings: ServerSettings
  db: Database
  log: Log
  mailer: Mailer
  summaries: Summaries
  youtube: YouTube | null
  feed: ChangeFeed
}

export function createApp({
  settings,
  db,
  log,
  mailer,
  summaries,
  youtube,
  feed
}: AppParts): Express {
  /** Erases what no foreign key reaches, in the transaction that deletes the account. */
  async function forgetUser(tx: Database, userId: string): Promise<void> {
    await summaries.eraseJobsOf(tx, userId)
    await forgetLookUps(tx, userId)
  }

  const routes = [
    healthRoute(db, log),
    ...authRoutes(db, settings),
    ...accountRoutes(db, forgetUser),
    ...syncRoutes(db, feed),
    ...summaries.routes,
    ...youtubeRoutes(db, youtube)
  ]
  const apiDocument = describeApi(routes)

  const app = express()
  app.set('trust proxy', settings.TRUSTED_PROXIES)
  // No reply may be cached, so hashing each one would be wasted work.
  app.set('etag', false)
  app.use(logRequests(log))
  app.use(securityHeaders(settings), forbidCaching)
  app.use(createSignInPage({ settings, db, log, mailer }))

  // Any origin may call: there are no cookies, so a page can act only with a token that it holds.
  app.use(cors({ maxAge: 86_400 }))
  app.use(createApiRouter(db, settings, routes))
  app.get('/openapi.json', (_request, response) => response.json(apiDocument))
  app.use(() => {
    throw new ApiError(404, 'no-such-route', 'There is nothing at this address.')
  })
  app.use(refuseInJson(log))
  return app
}
