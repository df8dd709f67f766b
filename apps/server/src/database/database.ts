import fs from 'node:fs/promises'
import path from 'node:path'
import { Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely'
import { FileMigrationProvider, Migrator } from 'kysely/migration'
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
  // An error event that has no listener ends the process. Nothing more needs doing here, because
  // the pool replaces the connection by itself, and a query that was using it rejects.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was cut'))
  pool.on('connect', (connection) => connection.on('error', () => {}))

  return new Kysely({ dialect: new PostgresDialect({ pool }) })
}

/** Runs the migrations that are due. Kysely holds a lock meanwhile, so copies can start together. */
export async function migrate(db: Database): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations')
  const provider = new FileMigrationProvider({ fs, path, migrationFolder })
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) throw new Error('The database at DATABASE_URL could not be migrated', { cause: error })
}

/** Expiry goes by the database's clock, on which all copies of the server agree. */
export const NOW = sql<Date>`now()`

export function fromNow(
  amount: number,
  unit: 'milliseconds' | 'minutes' | 'days'
): RawBuilder<Date> {
  return sql<Date>`now() + ${`${amount} ${unit}`}::interval`
}
