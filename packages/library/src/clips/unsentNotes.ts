import type { Clip, NoteVersion } from '@cuepin/core'
import type { Database, Sqlite } from '../database/database.ts'

const MOST_PER_CLIP = 50

/**
 * The server keeps each note that reaches it as an earlier version. A note that was saved and then
 * replaced before it was sent never does, so this device keeps it.
 */
export interface UnsentNotes {
  list: (clipId: string) => Promise<NoteVersion[]>
  clear: (clipId: string) => Promise<void>
}

export function createUnsentNotes(database: Database): UnsentNotes {
  return {
    list: (clipId) =>
      database.read((sqlite) =>
        sqlite.query('SELECT note, writtenAt FROM unsentNotes WHERE clipId = ?', [clipId])
      ),
    clear: async (clipId) => {
      await database.write((sqlite) =>
        sqlite.query('DELETE FROM unsentNotes WHERE clipId = ?', [clipId])
      )
    }
  }
}

/** Call it before a clip's note is replaced. It does nothing for a clip that has synced. */
export async function keepNoteIfUnsent(sqlite: Sqlite, { id }: Clip): Promise<void> {
  await sqlite.query(
    `INSERT INTO unsentNotes (clipId, note, writtenAt)
     SELECT id, note, noteUpdatedAt FROM clips
     WHERE id = ? AND note != ''
       AND EXISTS (SELECT 1 FROM outbox WHERE outbox.rowId = clips.id AND "table" = 'clips')`,
    [id]
  )
  await sqlite.query(
    `DELETE FROM unsentNotes WHERE rowid IN (
       SELECT rowid FROM unsentNotes WHERE clipId = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?
     )`,
    [id, MOST_PER_CLIP]
  )
}
