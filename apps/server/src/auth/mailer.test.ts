import { expect, test } from 'vitest'
import { beginSignIn } from '../../test/signInVisit.ts'
import { startSmtpServer } from '../../test/smtpServer.ts'
import { serverForTest } from '../../test/serverFixtures.ts'
import { createSmtpMailer } from './mailer.ts'

const MAIL_FROM = 'Cuepin <cuepin@example.org>'

test.each([
  ['a self-signed certificate', {}],
  ['no TLS', { disabledCommands: ['STARTTLS'] }]
])('delivers through a mail server on this machine that has %s', async (_kind, options) => {
  const smtp = await startSmtpServer(options)
  const mailer = createSmtpMailer({ SMTP_URL: smtp.url, MAIL_FROM })

  await mailer.send({ to: 'ada@example.org', subject: 'A subject', text: 'Some text\n' })

  expect(smtp.received).toMatchObject([
    {
      from: { value: [{ name: 'Cuepin', address: 'cuepin@example.org' }] },
      to: { text: 'ada@example.org' },
      subject: 'A subject',
      text: 'Some text\n'
    }
  ])
})

async function askForCodeWithWrongPassword() {
  const smtp = await startSmtpServer()
  const mailer = createSmtpMailer({ SMTP_URL: smtp.url.replace('secret', 'wrong'), MAIL_FROM })
  const server = await serverForTest({ mailer })
  const visit = await beginSignIn(server)
  return { page: await visit.enterAddress('ada@example.org'), logs: server.logs }
}

test('tells the person when the mail server refuses', async () => {
  const { page } = await askForCodeWithWrongPassword()

  expect(page.problem).toMatch('The email could not be sent')
})

test('logs why the mail server refused', async () => {
  const { logs } = await askForCodeWithWrongPassword()

  expect(logs.join()).toContain('"code":"EAUTH"')
})

test('logs why a certificate was refused', async () => {
  const smtp = await startSmtpServer()
  const SMTP_URL = `${smtp.url}?tls.rejectUnauthorized=true`
  const server = await serverForTest({ mailer: createSmtpMailer({ SMTP_URL, MAIL_FROM }) })

  await (await beginSignIn(server)).enterAddress('ada@example.org')

  expect(server.logs.join()).toMatch(/"code":"ESOCKET","message":"[^"]*certificate/)
})
