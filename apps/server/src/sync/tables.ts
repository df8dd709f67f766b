import type { StoredRow, Table } from '@cuepin/core'
import type { Generated, GeneratedAlways } from 'kysely'

export interface SyncTables {
  users: {
    row_count: Generated<number>
    /** The size of the user's rows and earlier notes. */
    byte_count: Generated<number>
  }
  library_rows: {
    user_id: string
    id: string
    table_name: Table
    /** When the server stored this version. It rises with each change of the user's. */
    stamp: number
    payload: StoredRow['row']
    tombstone: StoredRow['tombstone']
    deleted_at: StoredRow['deletedAt']
    future_times: StoredRow['futureTimes'] | null
    /** The payload's size, so that a page can be measured without reading it. */
    bytes: GeneratedAlways<number>
  }
  earlier_notes: {
    user_id: string
    clip_id: string
    note_hash: Buffer
    note: string
    written_at: number
    arrival: Generated<number>
  }
  /** Has one row. */
  sync_epoch: { epoch: string }
}
