import type { Database } from '../database/database.ts'
import type { Log } from '../log.ts'
import type { DatabaseSettings } from '../settings.ts'
import type { Jobs } from './jobs.ts'
import type { SummaryLimits } from './settings.ts'
import type { Summarizer } from './summarizer.ts'

/** What the modules of this folder work with. */
export interface SummaryContext {
  settings: DatabaseSettings & SummaryLimits
  db: Database
  log: Log
  jobs: Jobs
  /** Null if the operator has set up no model. */
  summarizer: Summarizer | null
}
