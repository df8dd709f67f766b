import { openDatabase } from '../database/database.ts'
import { createLog } from '../log.ts'
import { runCommand } from '../process.ts'
import { databaseSettingsSchema, readSettings } from '../settings.ts'
import { beginNewEpoch } from './epoch.ts'

await runCommand(async () => {
  const db = openDatabase(readSettings(databaseSettingsSchema), createLog())
  await beginNewEpoch(db)
  await db.destroy()
  console.log('A new epoch has begun. Each device sends its library again at its next sync.')
})
