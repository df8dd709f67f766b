import type { Mailer } from '@cuepin/server/auth/mailer'

export interface MailedCode {
  to: string
  code: string
}

export interface Inbox extends Mailer {
  /** Newest first. */
  codes: MailedCode[]
}

/** A mailer that keeps each sign-in code in place of sending it. */
export function createInbox(onCode?: (mailed: MailedCode) => void): Inbox {
  const codes: MailedCode[] = []
  return {
    codes,
    send: ({ to, subject }) => {
      const mailed = { to, code: subject.replace(/\D/g, '') }
      codes.unshift(mailed)
      onCode?.(mailed)
      return Promise.resolve()
    }
  }
}
