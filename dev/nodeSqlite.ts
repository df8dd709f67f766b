import { DatabaseSync, type StatementSync } from 'node:sqlite'
import { FILE_PRAGMAS, type Sqlite, type SqlValue } from '@cuepin/library'
import { memoize } from 'es-toolkit'

interface NodeSqliteOptions {
  /**
   * For benchmarks. Node frees unused statements when it collects garbage, thousands in one pause.
   * A phone has no such pause, because it frees each statement at once and on another thread.
   */
  reusesStatements?: boolean
}

/** Node's SQLite behind the library's interface, for tests, benchmarks and sample data. */
export function openNodeSqlite(path = ':memory:', options: NodeSqliteOptions = {}): Sqlite {
  const database = new DatabaseSync(path)
  database.exec(FILE_PRAGMAS)
  const prepareAnew = (sql: string): StatementSync => database.prepare(sql)
  const prepare = options.reusesStatements ? memoize(prepareAnew) : prepareAnew
  // node:sqlite is synchronous, but callers expect a failure as a rejected promise.
  const asPromise = <Result>(call: () => Result): Promise<Result> => Promise.resolve().then(call)

  return {
    exec: (sql) => asPromise(() => database.exec(sql)),
    query: <Result>(sql: string, params: SqlValue[] = []) =>
      asPromise(() => prepare(sql).all(...params) as Result[]),
    close: () => asPromise(() => database.close())
  }
}
