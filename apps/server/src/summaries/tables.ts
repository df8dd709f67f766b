import type { Generated } from 'kysely'

export interface SummaryTables {
  users: {
    /** No change up to this stamp has left a clip waiting for its captions. */
    captioned_stamp: Generated<number>
  }
  summary_counts: {
    user_id: string
    /** A UTC day, as YYYY-MM-DD. */
    day: string
    count: number
  }
}
