import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

const run = promisify(execFile)

/** Everything that a database holds, as the SQL of a backup. */
export async function dumpOf(databaseUrl: string) {
  return (await run('pg_dump', [databaseUrl], { maxBuffer: Infinity })).stdout
}

export async function restoreDump(databaseUrl: string, dump: string) {
  const restoring = run('psql', ['--quiet', '--set=ON_ERROR_STOP=1', databaseUrl])
  restoring.child.stdin.end(dump)
  await restoring
}
