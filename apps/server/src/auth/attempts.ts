import {
  ApiError,
  countOf,
  InputError,
  type CodeExchange,
  type SignedIn,
  type SignInStart
} from '@cuepin/core'
import { fromNow, NOW, type Database } from '../database/database.ts'
import { hashOf, newSecret } from '../secrets.ts'
import type { ServerSettings } from '../settings.ts'
import { MAILED_CODE } from './mailedCode.ts'
import { openSession } from './sessions.ts'
import { maySignIn } from './signUps.ts'

// A sign-in has two codes. The mailed code proves to the page who owns an address. The return code
// carries that proof to the app, and is of use only with the PKCE verifier that the app kept.

const PAGE_MINUTES = 60
const RETURN_CODE_MINUTES = 5

const PHONE_APP = 'cuepin://sign-in-return'
// A browser derives each of these from the extension's id, and hands it to no other extension.
const CHROMIUM_EXTENSION = 'https://dnnbgomkhbnldkkbplkmkaojfigpapmk.chromiumapp.org/'
const FIREFOX_EXTENSION = 'https://99b2c2b3a535ae92f8ac6da8859e15f16d9a6085.extensions.allizom.org/'

/** A sign-in that has begun and not ended. */
export interface Attempt {
  /** The secret in the page's address. */
  id: string
  /** Where the latest code was mailed. */
  email: string | null
}

/** The only addresses to which the sign-in page hands a code. Each must match exactly. */
export function returnAddresses(settings: ServerSettings): string[] {
  return [PHONE_APP, CHROMIUM_EXTENSION, FIREFOX_EXTENSION, ...settings.EXTRA_RETURN_ADDRESSES]
}

/** Gives the new attempt's id. */
export async function startAttempt(db: Database, start: SignInStart): Promise<string> {
  const id = newSecret()
  await db
    .insertInto('sign_in_attempts')
    .values({
      id_hash: hashOf(id),
      return_address: start.redirectUri,
      state: start.state,
      code_challenge: start.codeChallenge,
      expires_at: fromNow(PAGE_MINUTES, 'minutes')
    })
    .execute()
  return id
}

export async function findAttempt(db: Database, id: string): Promise<Attempt> {
  const { email } = await db
    .selectFrom('sign_in_attempts')
    .select('email')
    .where('id_hash', '=', hashOf(id))
    .where('expires_at', '>', NOW)
    .executeTakeFirstOrThrow(attemptEnded)
  return { id, email }
}

/** Stores a newly mailed code. It voids any earlier return code, which proved another address. */
export async function storeMailedCode(
  db: Database,
  id: string,
  email: string,
  code: string
): Promise<void> {
  await db
    .updateTable('sign_in_attempts')
    .set({
      email,
      mailed_code_hash: hashOfMailedCode(id, code),
      mailed_code_expires_at: fromNow(MAILED_CODE.minutes, 'minutes'),
      tries_left: MAILED_CODE.tries,
      return_code_hash: null,
      expires_at: fromNow(PAGE_MINUTES, 'minutes')
    })
    .where('id_hash', '=', hashOf(id))
    .execute()
}

/** If `code` is the one that was mailed, gives the address that it proves and the link to the app. */
export async function tryMailedCode(
  db: Database,
  id: string,
  code: string
): Promise<{ email: string; returnLink: string }> {
  // The try is spent before the code is compared, so guesses that arrive together gain nothing.
  const { tries_left: triesLeft } = await db
    .updateTable('sign_in_attempts')
    .set((eb) => ({ tries_left: eb('tries_left', '-', 1) }))
    .where('id_hash', '=', hashOf(id))
    .where('tries_left', '>', 0)
    .where('mailed_code_expires_at', '>', NOW)
    .returning('tries_left')
    .executeTakeFirstOrThrow(
      () => new InputError('code-expired', 'That code has expired. Send a new one.')
    )

  const returnCode = newSecret()
  const attempt = await db
    .updateTable('sign_in_attempts')
    .set({
      return_code_hash: hashOf(returnCode),
      expires_at: fromNow(RETURN_CODE_MINUTES, 'minutes')
    })
    .where('id_hash', '=', hashOf(id))
    .where('mailed_code_hash', '=', hashOfMailedCode(id, code))
    .returning(['email', 'return_address', 'state'])
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow(() => wrongCode(triesLeft))

  const link = new URL(attempt.return_address)
  link.searchParams.set('code', returnCode)
  link.searchParams.set('state', attempt.state)
  return { email: attempt.email, returnLink: link.href }
}

/** Ends the attempt, which uses up both of its codes, and signs the device in. */
export function exchangeReturnCode(
  db: Database,
  exchange: CodeExchange,
  allowedSignUps: string[]
): Promise<SignedIn> {
  return db.transaction().execute(async (tx) => {
    const attempt = await tx
      .deleteFrom('sign_in_attempts')
      .where('return_code_hash', '=', hashOf(exchange.code))
      .where('code_challenge', '=', hashOf(exchange.codeVerifier))
      .where('expires_at', '>', NOW)
      .returning('email')
      .executeTakeFirst()
    if (!attempt?.email) throw attemptEnded()
    // The page has checked this too, but the account may have been deleted since.
    if (!(await maySignIn(tx, allowedSignUps, attempt.email))) throw attemptEnded()
    return openSession(tx, attempt.email)
  })
}

/**
 * Anyone who could read the database could try every code against a plain hash. So the code is
 * salted with the attempt's id, which the database does not hold.
 */
function hashOfMailedCode(id: string, code: string): string {
  return hashOf(`${id}:${code}`)
}

function attemptEnded(): ApiError {
  return new ApiError(
    400,
    'sign-in-ended',
    'This sign-in has expired or was already used. Please sign in again from Cuepin.'
  )
}

function wrongCode(triesLeft: number): InputError {
  const advice = triesLeft > 0 ? `${countOf(triesLeft, 'try', 'tries')} left.` : 'Send a new one.'
  return new InputError('wrong-code', `That is not the code in the newest email. ${advice}`)
}
