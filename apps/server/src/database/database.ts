import { Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Log } from '../log.ts'
import type { DatabaseSettings } from '../settings.ts'
import type { Tables } from './tables.ts'

/** The database, or a transaction in it. */
export type Database = Kysely<Tables>

export function openDatabase(settings: DatabaseSettings, log: Log): Database {
  const types = new pg.TypeOverrides()
  // Stamps and instants are bigints, and all of them fit a JavaScript number.
  types.setTypeParser(pg.types.builtins.INT8, Number)

  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_CONNECTIONS,
    connectionTimeoutMillis: 20_000,
    // A copy of the server that vanishes mid-transaction must not keep a user's lock.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    types
  })
  // Unheard, either event would end the process. The pool replaces the connection by itself, and
  // a query that was using it rejects.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was cut'))
  pool.on('connect', (connection) => connection.on('error', () => {}))

  return new Kysely({ dialect: new PostgresDialect({ pool }) })
}
