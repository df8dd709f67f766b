import { ApiError, type YouTube } from '@cuepin/core'
import cors from 'cors'
import express, { type Express } from 'express'
import { accountRoutes } from './account/routes.ts'
import { createApiRouter } from './apiRouter.ts'
import type { Mailer } from './auth/mailer.ts'
import { createSignInPage } from './auth/page/router.ts'
import { authRoutes } from './auth/routes.ts'
import type { Database } from './database/database.ts'
import { describeApi } from './http/openApi.ts'
import { refuseInJson } from './http/refusals.ts'
import { logRequests, type Log } from './log.ts'
import { forbidCaching, securityHeaders } from './securityHeaders.ts'
import type { ServerSettings } from './settings.ts'
import { statusRoutes } from './statusRoutes.ts'
import type { Summaries } from './summaries/summaries.ts'
import type { ChangeFeed } from './sync/changeFeed.ts'
import { syncRoutes } from './sync/routes.ts'
import { youtubeRoutes } from './youtube/routes.ts'

interface AppServices {
  settings: ServerSettings
  db: Database
  log: Log
  mailer: Mailer
  summaries: Summaries
  youtube: YouTube | null
  feed: ChangeFeed
}

export function createApp(services: AppServices): Express {
  const { settings, db, log, mailer, summaries, youtube, feed } = services
  const routes = [
    ...statusRoutes(db, log, { summaries: summaries.hasModel, youtube: youtube !== null }),
    ...authRoutes(db, settings),
    ...accountRoutes(db, summaries.eraseJobsOf),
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
