import { execFile } from 'node:child_process'
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { withDatabaseName } from '@cuepin/dev/server/localDatabase'
import { expect, onTestFinished, test } from 'vitest'
import { createTestDatabase } from '../../test/testDatabase.ts'
import { call, serverForFile, serverForTest } from '../../test/serverFixtures.ts'

const run = promisify(execFile)
const server = await serverForFile()

/** A folder whose `.env` is the only place that names the database. */
async function folderFor(databaseUrl) {
  const cwd = await mkdtemp(join(tmpdir(), 'cuepin-backup-'))
  onTestFinished(() => rm(cwd, { recursive: true }))
  await writeFile(join(cwd, '.env'), `DATABASE_URL=${databaseUrl}`)

  const command = ['--env-file=.env', join(import.meta.dirname, 'backup.ts'), 'cuepin.dump']
  const env = { ...process.env, DATABASE_URL: undefined, INIT_CWD: cwd }
  const backUp = () => run(process.execPath, command, { cwd, env })
  return { cwd, file: join(cwd, 'cuepin.dump'), backUp }
}

async function emptyDatabase() {
  const { url, drop } = await createTestDatabase()
  onTestFinished(drop)
  return url
}

test('a server that is restored from a backup knows its devices', async () => {
  const { token } = await server.signIn()
  const { file, backUp } = await folderFor(server.databaseUrl)
  const databaseUrl = await emptyDatabase()

  await backUp()
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${databaseUrl}`, file])

  const restored = await serverForTest({ databaseUrl })
  expect((await call(restored, 'GET', '/sync/pull', { token })).status).toBe(200)
})

test('only its owner can read a backup', async () => {
  const { file, backUp } = await folderFor(server.databaseUrl)

  await backUp()

  expect((await stat(file)).mode & 0o777).toBe(0o600)
})

test('a backup with no database named is an error', async () => {
  const { backUp } = await folderFor('')

  await expect(backUp()).rejects.toThrow('DATABASE_URL is not set.')
})

test('a backup of some other database is an error, and leaves no file', async () => {
  const { cwd, backUp } = await folderFor(await emptyDatabase())

  await expect(backUp()).rejects.toThrow('holds no Cuepin tables')
  expect(await readdir(cwd)).toEqual(['.env'])
})

test('a backup that fails leaves the earlier one', async () => {
  const { file, backUp } = await folderFor(withDatabaseName(server.databaseUrl, 'cuepin_missing'))
  await writeFile(file, 'Yesterday’s backup')

  await expect(backUp()).rejects.toThrow('No backup was made.')
  expect(await readFile(file, 'utf8')).toBe('Yesterday’s backup')
})
