import { DatabaseSync } from 'node:sqlite'
import { FILE_PRAGMAS, type Sqlite, type SqlValue } from '@cuepin/library'

/** Node's SQLite behind the library's interface, for tests, benchmarks and sample data. */
export function openNodeSqlite(path = ':memory:'): Sqlite {
  const database = new DatabaseSync(path)
  database.exec(FILE_PRAGMAS)
  const later = <Result>(call: () => Result): Promise<Result> => Promise.resolve().then(call)

  return {
    exec: (sql) => later(() => database.exec(sql)),
    query: <Result>(sql: string, params: SqlValue[] = []) =>
      later(() => database.prepare(sql).all(...params) as Result[]),
    close: () => later(() => database.close())
  }
}
