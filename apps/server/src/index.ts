// This speeds up checking a push. It comes first, because zod compiles only schemas made after it.
import 'zod/compile'
import { createSmtpMailer, mailSettingsSchema } from './auth/mailer.ts'
import { listen } from './http/listen.ts'
import { createLog } from './log.ts'
import { runUntilStopped } from './process.ts'
import { openServer } from './server.ts'
import { readSettings, serverSettingsSchema } from './settings.ts'
import { createSummarizer, summarySettingsSchema } from './summaries/settings.ts'
import { loadYouTube, youtubeSettingsSchema } from './youtube/settings.ts'

const settingsSchema = serverSettingsSchema
  .required({ PUBLIC_URL: true })
  .and(mailSettingsSchema)
  .and(summarySettingsSchema)
  .and(youtubeSettingsSchema)

await runUntilStopped(async () => {
  const settings = readSettings(settingsSchema)
  const log = createLog()
  const server = await openServer({
    settings,
    log,
    mailer: createSmtpMailer(settings),
    summarizer: createSummarizer(settings),
    youtube: await loadYouTube(settings)
  })
  const listener = await listen(server.app, settings)
  log.info({ port: listener.port }, 'Listening')
  return () => server.close(listener)
})
