import { InputError } from '@cuepin/core'
import { once } from 'es-toolkit'
import { createSmtpMailer, mailSettingsSchema } from './auth/mailer.ts'
import { listen } from './http/listen.ts'
import { createLog } from './log.ts'
import { openServer } from './server.ts'
import { readSettings, serverSettingsSchema } from './settings.ts'

const settingsSchema = serverSettingsSchema.required({ PUBLIC_URL: true }).and(mailSettingsSchema)

try {
  const settings = readSettings(settingsSchema)
  const log = createLog()
  const server = await openServer({ settings, log, mailer: createSmtpMailer(settings) })
  const listener = await listen(server.app, settings)

  const stop = once(() => void listener.close().then(server.close))
  process.on('SIGTERM', stop).on('SIGINT', stop)
  log.info({ port: listener.port }, 'Listening')
} catch (error) {
  console.error(error instanceof InputError ? error.message : error)
  process.exit(1)
}
