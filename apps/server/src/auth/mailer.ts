import { createTransport } from 'nodemailer'
import { z } from 'zod'

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]']

export const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'Expected an email address')
})

export interface Mail {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>
}

export function createSmtpMailer(settings: z.infer<typeof mailSettingsSchema>): Mailer {
  const transport = createTransport({
    url: requiringTls(settings.SMTP_URL),
    // Someone is waiting on the page, so a silent mail server is given up in seconds, not minutes.
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000
  })
  return {
    send: async (mail) => {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM })
    }
  }
}

/** Neither a code nor the mail password crosses a network in the clear, unless the address says so. */
function requiringTls(address: string): string {
  const url = new URL(address)
  if (!THIS_MACHINE.includes(url.hostname) && !url.searchParams.has('requireTLS')) {
    url.searchParams.set('requireTLS', 'true')
  }
  return url.href
}
