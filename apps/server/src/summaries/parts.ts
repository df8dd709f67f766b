import type { Database } from '../database/database.ts'
import type { Log } from '../log.ts'
import type { DatabaseSettings } from '../settings.ts'
import type { Jobs } from './jobs.ts'
import type { SummaryTiming } from './settings.ts'
import type { Summarizer } from './summarizer.ts'

/** What the modules of this folder work with. A service that is switched off is null. */
export interface SummaryParts {
  settings: DatabaseSettings & SummaryTiming
  db: Database
  log: Log
  jobs: Jobs
  summarizer: Summarizer | null
}
