import { userInfo } from 'node:os'
import { InputError } from '@cuepin/core'
import pg from 'pg'

/** DATABASE_URL, or else a database on this machine, entered as the person who runs the command. */
export function localDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1/cuepin_dev')
  // pg would take the name from USER, which containers and CI often leave unset.
  url.username ||= process.env.PGUSER || userInfo().username
  return url.href
}

export function withDatabaseName(url: string, name: string): string {
  const changed = new URL(url)
  changed.pathname = `/${name}`
  return changed.href
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return withAdminConnection(url, async (client, name) => {
    if (await hasDatabase(client, name)) return
    await client.query(`create database ${pg.escapeIdentifier(name)}`)
  })
}

/**
 * Ends the database's connections by hand. `drop database … with (force)` would also try to end
 * autovacuum's, which only a superuser may do.
 */
export function dropDatabase(url: string): Promise<void> {
  return withAdminConnection(url, async (client, name) => {
    if (!(await hasDatabase(client, name))) return
    await client.query(`alter database ${pg.escapeIdentifier(name)} allow_connections false`)
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name]
    )
    await client.query(`drop database ${pg.escapeIdentifier(name)}`)
  })
}

async function hasDatabase(client: pg.Client, name: string): Promise<boolean> {
  const { rows } = await client.query('select from pg_database where datname = $1', [name])
  return rows.length > 0
}

/** A database is made and dropped from a connection to another one on the same server. */
async function withAdminConnection(
  url: string,
  work: (client: pg.Client, name: string) => Promise<void>
): Promise<void> {
  const client = new pg.Client(withDatabaseName(url, 'postgres'))
  try {
    await client.connect()
    await work(client, decodeURIComponent(new URL(url).pathname.slice(1)))
  } catch (error) {
    throw withAdvice(error as NodeJS.ErrnoException, `${client.host}:${client.port}`)
  } finally {
    await client.end()
  }
}

function withAdvice({ code, message }: NodeJS.ErrnoException, address: string): InputError {
  if (code === 'ECONNREFUSED') {
    return new InputError(
      'no-database',
      `PostgreSQL is not running at ${address}. Start it, or set DATABASE_URL to where it runs.`
    )
  }
  return new InputError(
    'no-database',
    `PostgreSQL at ${address} cannot be used (${message}). Set DATABASE_URL to ` +
      `postgres://USER:PASSWORD@${address}/cuepin_dev, with a user who may create databases.`
  )
}
