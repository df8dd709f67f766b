import { DatabaseSync } from 'node:sqlite'
import type { Sqlite, SqlValue } from '@cuepin/library'

/** Node's SQLite behind the library's interface, for tests, benchmarks and sample data. */
export function openNodeSqlite(path = ':memory:'): Sqlite {
  const database = new DatabaseSync(path)
  database.exec('PRAGMA journal_mode = WAL')
  const later = <Result>(call: () => Result): Promise<Result> => Promise.resolve().then(call)

  return {
    exec: (sql) => later(() => database.exec(sql)),
    query: <Result>(sql: string, params: SqlValue[] = []) =>
      later(() => database.prepare(sql).all(...params) as Result[]),
    close: () => later(() => database.close())
  }
}
