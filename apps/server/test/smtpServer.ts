import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { onTestFinished } from 'vitest'

/** A real mail server for one test. It wants a password, and keeps what it receives. */
export async function startSmtpServer() {
  const received = []
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onData: async (stream, _session, done) => {
      received.push(await simpleParser(stream))
      done()
    }
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)))
  return { url: `smtp://cuepin:secret@127.0.0.1:${smtp.server.address().port}`, received }
}
