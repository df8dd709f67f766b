import { createTransport } from 'nodemailer'
import { z } from 'zod'

const THIS_MACHINE = /^(localhost|127(\.\d+){3}|\[::1\])$/i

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
    url: withTlsDefaults(settings.SMTP_URL),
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

/**
 * Mail that crosses a network needs TLS with a trusted certificate. Mail to this machine needs
 * neither, and a stock Postfix offers only a self-signed one. Options in the address override both.
 */
function withTlsDefaults(address: string): string {
  const url = new URL(address)
  const setDefault = (option: string, value: string): void => {
    if (!url.searchParams.has(option)) url.searchParams.set(option, value)
  }
  if (THIS_MACHINE.test(url.hostname)) setDefault('tls.rejectUnauthorized', 'false')
  else setDefault('requireTLS', 'true')
  return url.href
}
