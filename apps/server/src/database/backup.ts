import { execFile } from 'node:child_process'
import { rename, rm } from 'node:fs/promises'
import { resolve } from 'node:path'
import { promisify } from 'node:util'
import { InputError } from '@cuepin/core'
import { runCommand } from '../process.ts'
import { databaseSettingsSchema, readSettings } from '../settings.ts'

const run = promisify(execFile)

await runCommand(async () => {
  const { DATABASE_URL } = readSettings(databaseSettingsSchema)
  const name = process.argv[2]
  if (!name) throw new InputError('no-file', 'Name the file to write, such as cuepin.dump.')
  // npm runs a script in its workspace, and keeps the folder that it was called from in INIT_CWD.
  const file = resolve(process.env.INIT_CWD ?? '', name)

  // The dump holds everybody's notes, and replaces an earlier one only once it is known to be good.
  process.umask(0o077)
  const unfinished = `${file}.unfinished`
  try {
    await dump(DATABASE_URL, unfinished)
    await checkDump(unfinished)
    await rename(unfinished, file)
  } catch (error) {
    await rm(unfinished, { force: true })
    throw new InputError('no-backup', `No backup was made. ${(error as Error).message.trim()}`)
  }
  console.log(`Backed up to ${file}`)
})

async function dump(databaseUrl: string, file: string): Promise<void> {
  // Other users of the machine can read a command's arguments, so the password is not among them.
  const url = new URL(databaseUrl)
  const PGPASSWORD = decodeURIComponent(url.password) || process.env.PGPASSWORD
  url.password = ''
  await run('pg_dump', ['--no-password', '--format=custom', `--file=${file}`, url.href], {
    env: { ...process.env, PGPASSWORD }
  })
}

async function checkDump(file: string): Promise<void> {
  const { stdout: contents } = await run('pg_restore', ['--list', file])
  if (!contents.includes(' library_rows ')) {
    throw new Error('The database at DATABASE_URL holds no Cuepin tables.')
  }
}
