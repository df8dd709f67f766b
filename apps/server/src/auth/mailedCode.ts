import { randomInt } from 'node:crypto'
import { InputError } from '@cuepin/core'
import type { Mail } from './mailer.ts'

// Six digits would be too few: someone who guessed at many addresses at once would in time get in.
export const MAILED_CODE = { digits: 8, minutes: 10, tries: 5 }

export function newMailedCode(): string {
  return String(randomInt(10 ** MAILED_CODE.digits)).padStart(MAILED_CODE.digits, '0')
}

/** Reads a code as people type or paste it: with spaces, or with the words around it. */
export function parseMailedCode(typed: string): string {
  const code = typed.normalize('NFKC').replace(/\D/g, '')
  if (code.length === MAILED_CODE.digits) return code
  throw new InputError('not-a-code', `Enter the ${MAILED_CODE.digits} digits from the email.`)
}

export function mailWithCode(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Cuepin sign-in code`,
    text: [
      'Your Cuepin sign-in code is:',
      code,
      `It works once, for ${MAILED_CODE.minutes} minutes. Give it to nobody.`,
      'If you did not ask for it, you can ignore this email.'
    ].join('\n\n')
  }
}
