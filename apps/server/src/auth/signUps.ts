import { InputError } from '@cuepin/core'
import { z } from 'zod'
import type { Database } from '../database/database.ts'
import { parseEmailAddress } from './emailAddress.ts'

const EVERYONE = 'everyone'

/** One entry of `ALLOWED_SIGN_UPS`. It becomes "everyone", an address, or a domain after an "@". */
export const signUpEntrySchema = z.string().transform((typed, context) => {
  try {
    return parseEntry(typed)
  } catch {
    context.addIssue(`Expected addresses, domains or "${EVERYONE}", and found "${typed}"`)
    return z.NEVER
  }
})

function parseEntry(typed: string): string {
  if (typed.toLowerCase() === EVERYONE) return EVERYONE

  // People write a domain as example.org, @example.org or *@example.org.
  const domain = /^(?:\*?@)?([^@]+)$/.exec(typed)?.[1]
  return domain ? domainOf(parseEmailAddress(`anyone@${domain}`)) : parseEmailAddress(typed)
}

function domainOf(email: string): string {
  return email.slice(email.indexOf('@'))
}

function maySignUp(allowed: string[], email: string): boolean {
  if (allowed.includes(EVERYONE) || allowed.includes(email)) return true
  // Mail servers pass eve%elsewhere.net@example.org and its "!" form on to the other domain.
  return allowed.includes(domainOf(email)) && !/[%!]/.test(email)
}

/** Whether the address has an account, or may make one. Tell only the address's proven owner. */
export async function maySignIn(db: Database, allowed: string[], email: string): Promise<boolean> {
  if (maySignUp(allowed, email)) return true
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst()
  return user !== undefined
}

export async function checkSomebodyCanSignIn(db: Database, allowed: string[]): Promise<void> {
  if (allowed.length > 0) return
  const anyUser = await db.selectFrom('users').select('id').limit(1).executeTakeFirst()
  if (anyUser) return
  throw new InputError(
    'settings',
    'ALLOWED_SIGN_UPS is not set, and this server has no accounts, so nobody could sign in. ' +
      `Set it to email addresses, domains or "${EVERYONE}".`
  )
}
