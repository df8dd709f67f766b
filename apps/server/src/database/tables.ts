import type { StoredRow, Table } from '@cuepin/core'
import type { Generated, GeneratedAlways } from 'kysely'

/** The database as the last migration leaves it. */
export interface Tables {
  users: {
    id: Generated<string>
    email: string
    created_at: Generated<Date>
    /** The latest stamp that sync gave to a change of this user's. */
    last_stamp: Generated<number>
    row_count: Generated<number>
    /** The size of the user's rows and earlier notes. */
    byte_count: Generated<number>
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
  rate_limits: {
    /** What is counted: a UTC day, or hashes of a token, a user, a mail address or a client. */
    subject: string
    rule: string
    hits: number
    expires_at: Date
  }
  library_rows: {
    user_id: string
    id: string
    table_name: Table
    /** When the server stored this version. It rises with each change of the user's. */
    stamp: number
    payload: StoredRow['row']
    tombstone: StoredRow['tombstone']
    deleted_at: StoredRow['deletedAt']
    future_times: StoredRow['futureTimes'] | null
    /** The payload's size, so that a page can be measured without reading it. */
    bytes: GeneratedAlways<number>
  }
  earlier_notes: {
    user_id: string
    clip_id: string
    note_hash: Buffer
    note: string
    written_at: number
    arrival: Generated<number>
  }
  /** Has one row. */
  sync_epoch: { epoch: string }
  summary_counts: {
    user_id: string
    /** A UTC day, as YYYY-MM-DD. */
    day: string
    count: number
  }
}
