import { createTransport } from 'nodemailer'
import { z } from 'zod'

export const mailSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@')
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
  const transport = createTransport(
    // Someone is waiting on the page, so a silent mail server is given up in seconds, not minutes.
    {
      url: settings.SMTP_URL,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 20_000
    },
    { from: settings.MAIL_FROM }
  )
  return {
    send: async (mail) => {
      await transport.sendMail(mail)
    }
  }
}
