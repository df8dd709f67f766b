import { Mutex } from 'async-mutex'

export type SqlValue = string | number | null

/** One connection to a SQLite with FTS5: expo-sqlite, wa-sqlite or node:sqlite. */
export interface Sqlite {
  /** Runs one or more statements that take no parameters. */
  exec: (sql: string) => Promise<void>
  /** Runs one statement and gives its rows, if it has any. */
  query: <Result>(sql: string, params?: SqlValue[]) => Promise<Result[]>
  close: () => Promise<void>
}

/**
 * For a connection to a file. Each page of sync adds to many places in the indexes: a larger cache
 * and rarer checkpoints keep those from being written several times.
 * Mapping the file keeps reads quick in a library that is larger than that cache.
 */
export const FILE_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -16000;
  PRAGMA mmap_size = 268435456;
  PRAGMA wal_autocheckpoint = 8000;
  PRAGMA temp_store = MEMORY`

export type Work<Result> = (sqlite: Sqlite) => Promise<Result>

export interface Database {
  read: <Result>(work: Work<Result>) => Promise<Result>
  /** Runs the work in a transaction. */
  write: <Result>(work: Work<Result>) => Promise<Result>
  close: () => Promise<void>
}

/** Queues all work, since any call on the connection would otherwise join an open transaction. */
export function createDatabase(sqlite: Sqlite): Database {
  const queue = new Mutex()

  async function inTransaction<Result>(work: Work<Result>): Promise<Result> {
    await sqlite.exec('BEGIN IMMEDIATE')
    try {
      const result = await work(sqlite)
      await sqlite.exec('COMMIT')
      return result
    } catch (error) {
      // On a full disk SQLite has rolled back already, and the first error is the one to report.
      await sqlite.exec('ROLLBACK').catch(() => {})
      throw error
    }
  }

  return {
    read: (work) => queue.runExclusive(() => work(sqlite)),
    write: (work) => queue.runExclusive(() => inTransaction(work)),
    close: () => queue.runExclusive(() => sqlite.close())
  }
}

/** For `id IN ${LIST}`: a list of any length, bound as one parameter of JSON. */
export const LIST = '(SELECT value FROM json_each(?))'
