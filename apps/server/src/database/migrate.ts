import fs from 'node:fs/promises'
import path from 'node:path'
import { FileMigrationProvider, Migrator } from 'kysely/migration'
import type { Database } from './database.ts'

/** Runs the migrations that are due. Kysely holds a lock meanwhile, so copies can start together. */
export async function migrate(db: Database): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations')
  const provider = new FileMigrationProvider({ fs, path, migrationFolder })
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) throw new Error('The database at DATABASE_URL could not be migrated', { cause: error })
}
