import { networkInterfaces } from 'node:os'
import { listen } from '@cuepin/server/http/listen'
import { runUntilStopped } from '@cuepin/server/process'
import { openServer } from '@cuepin/server/server'
import { readSettings, serverSettingsSchema } from '@cuepin/server/settings'
import express from 'express'
import { pino } from 'pino'
import { standInSummarizer } from './standInSummarizer.ts'
import { createDevPages } from './devPages.ts'
import { createInbox } from './inbox.ts'
import { createDatabaseIfMissing, localDatabaseUrl } from './localDatabase.ts'
import { seedTestLogin, TEST_LOGIN } from './testLogin.ts'

const previewUrl = process.env.PREVIEW_URL ?? 'http://localhost:8082'
const previewReturn = `${previewUrl}/sign-in-return`

await runUntilStopped(async () => {
  const settings = readSettings(serverSettingsSchema, {
    ALLOWED_SIGN_UPS: 'everyone',
    EXTRA_RETURN_ADDRESSES: `${previewReturn}, ${previewReturn.replace('localhost', '127.0.0.1')}`,
    // No mail is sent, and a developer signs in all day.
    MAILS_PER_ADDRESS_PER_HOUR: '10000',
    MAILS_PER_CLIENT_PER_HOUR: '10000',
    ...process.env,
    DATABASE_URL: localDatabaseUrl()
  })
  await createDatabaseIfMissing(settings.DATABASE_URL)

  const inbox = createInbox(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`))
  const server = await openServer({
    settings,
    log: pino({ level: 'warn' }),
    mailer: inbox,
    summarizer: standInSummarizer,
    youtube: null
  })
  await seedTestLogin(server)

  const listener = await listen(express().use(createDevPages(inbox), server.app), settings)
  console.log(greeting(listener.port))
  return () => server.close(listener)
})

function greeting(port: number): string {
  const addresses = Object.values(networkInterfaces()).flat()
  const onNetwork = addresses.find((address) => address?.family === 'IPv4' && !address.internal)
  const host = onNetwork?.address ?? 'localhost'

  return `
Phone       Open Cuepin’s development build on this network, and enter http://${host}:8081
            It then finds the server at http://${host}:${port} by itself.
Preview     ${previewUrl}
Test login  ${TEST_LOGIN}
            Its code shows here, and at http://localhost:${port}/dev/inbox
`
}
