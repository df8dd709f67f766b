export interface SummaryTables {
  summary_counts: {
    user_id: string
    /** A UTC day, as YYYY-MM-DD. */
    day: string
    count: number
  }
}
