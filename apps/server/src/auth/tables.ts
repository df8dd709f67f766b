import type { Generated } from 'kysely'

export interface AuthTables {
  users: {
    id: Generated<string>
    email: string
    created_at: Generated<Date>
    /** The latest stamp that sync gave to a change of this user's. */
    last_stamp: Generated<number>
  }
  sessions: {
    token_hash: string
    /** Null once the account is deleted, which is how its other devices come to be told. */
    user_id: string | null
    expires_at: Date
  }
  /** One visit to the sign-in page, from the app's request until the app has its token. */
  sign_in_attempts: {
    id_hash: string
    return_address: string
    state: string
    code_challenge: string
    email: string | null
    mailed_code_hash: string | null
    mailed_code_expires_at: Date | null
    tries_left: Generated<number>
    return_code_hash: string | null
    expires_at: Date
  }
}
