import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { onTestFinished } from 'vitest'

/**
 * A real mail server for one test. It wants a password, and keeps what it receives. Like a stock
 * Postfix, it offers STARTTLS with a self-signed certificate.
 */
export async function startSmtpServer(options?) {
  const received = []
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onData: async (stream, _session, done) => {
      received.push(await simpleParser(stream))
      done()
    },
    ...options
  })
  // A client that refuses the certificate hangs up, which is an error here.
  smtp.on('error', () => {})
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)))
  return { url: `smtp://cuepin:secret@127.0.0.1:${smtp.server.address().port}`, received }
}
