import type { Sqlite, SqlValue } from '@cuepin/library'
import type { SessionServices } from '@cuepin/session'
import { Factory, SQLITE_ROW } from '@journeyapps/wa-sqlite'
import loadEngine from '@journeyapps/wa-sqlite/dist/wa-sqlite-async.mjs'
import { IDBBatchAtomicVFS } from '@journeyapps/wa-sqlite/src/examples/IDBBatchAtomicVFS.js'
import { zipObject } from 'es-toolkit'
import { deleteDB } from 'idb'

// The package's types lack the factory that its documentation uses.
const FileSystem = IDBBatchAtomicVFS as unknown as {
  create: (name: string, engine: unknown) => Promise<IDBBatchAtomicVFS>
}

// Each page that misses the cache costs a trip to IndexedDB, so both are large.
const PAGE_BYTES = 32 * 1024
const CACHE_KIB = 64 * 1024

/** SQLite in a browser, with each file in an IndexedDB database of the same name. */
export function browserDatabases(wasmUrl: string): SessionServices['databases'] {
  return { open: (name) => openSqlite(name, wasmUrl), remove: (name) => deleteDB(name) }
}

async function openSqlite(name: string, wasmUrl: string): Promise<Sqlite> {
  const engine: unknown = await loadEngine({ locateFile: () => wasmUrl })
  const sqlite = Factory(engine)
  const files = await FileSystem.create(name, engine)
  sqlite.vfs_register(files, true)
  const connection = await sqlite.open_v2(name)

  async function exec(sql: string): Promise<void> {
    await sqlite.exec(connection, sql)
  }

  async function query<Result>(sql: string, params: SqlValue[] = []): Promise<Result[]> {
    const rows: Result[] = []
    for await (const statement of sqlite.statements(connection, sql)) {
      sqlite.bind_collection(statement, params)
      const columns = sqlite.column_names(statement)
      while ((await sqlite.step(statement)) === SQLITE_ROW) {
        rows.push(zipObject(columns, sqlite.row(statement)) as Result)
      }
    }
    return rows
  }

  async function close(): Promise<void> {
    await sqlite.close(connection)
    await files.close()
  }

  const opened = { exec, query, close }
  try {
    await configure(opened)
  } catch (error) {
    await close()
    throw error
  }
  return opened
}

async function configure({ exec, query }: Sqlite): Promise<void> {
  await exec(`PRAGMA cache_size = -${CACHE_KIB}; PRAGMA temp_store = MEMORY`)
  // This file system refuses a page size, even the same one, once the file has pages.
  const [file] = await query<{ page_count: number }>('PRAGMA page_count')
  if (file?.page_count === 0) await exec(`PRAGMA page_size = ${PAGE_BYTES}`)
  // The one connection keeps its lock, which spares each read a trip to IndexedDB. With no
  // unlocking to wait for, only FULL makes a commit wait for its writes.
  await exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA synchronous = FULL')
}
