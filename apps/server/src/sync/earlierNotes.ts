import { SYNC_LIMITS, type EarlierNote, type NoteVersion } from '@cuepin/core'
import { sql } from 'kysely'
import type { Database } from '../database/database.ts'
import { addToByteCount, readRows, totalBytes, type Size } from './libraryRows.ts'

const SIZE = sql<number>`octet_length(note)`

/** Past the limit, the note that arrived first goes: one written long ago may have only just lost. */
export async function keepEarlierNotes(
  tx: Database,
  userId: string,
  notes: EarlierNote[]
): Promise<void> {
  if (notes.length === 0) return
  const added = await sql<Size>`
    insert into earlier_notes (user_id, clip_id, note_hash, note, written_at)
    select ${userId}, "clipId", sha256(convert_to(note, 'UTF8')), note, "writtenAt"
    from json_to_recordset(${JSON.stringify(notes)})
      as ("clipId" uuid, note text, "writtenAt" bigint)
    on conflict (user_id, clip_id, note_hash) do update
    set written_at = excluded.written_at, arrival = excluded.arrival
    returning case when xmax = 0 then ${SIZE} else 0 end as bytes
  `.execute(tx)

  const dropped = await sql<Size>`
    delete from earlier_notes using (
      select clip_id, note_hash, rank() over (partition by clip_id order by arrival desc)
      from earlier_notes
      where user_id = ${userId} and clip_id = any(${notes.map(({ clipId }) => clipId)})
    ) as ranked
    where user_id = ${userId} and rank > ${SYNC_LIMITS.noteVersionsPerClip}
      and (earlier_notes.clip_id, earlier_notes.note_hash) = (ranked.clip_id, ranked.note_hash)
    returning ${SIZE} as bytes
  `.execute(tx)
  await addToByteCount(tx, userId, totalBytes(added.rows) - totalBytes(dropped.rows))
}

export async function eraseEarlierNotes(
  tx: Database,
  userId: string,
  clipIds: string[]
): Promise<void> {
  if (clipIds.length === 0) return
  const erased = await tx
    .deleteFrom('earlier_notes')
    .where('user_id', '=', userId)
    .where('clip_id', '=', sql<string>`any(${clipIds})`)
    .returning(SIZE.as('bytes'))
    .execute()
  await addToByteCount(tx, userId, -totalBytes(erased))
}

export async function listEarlierNotes(
  db: Database,
  userId: string,
  clipId: string
): Promise<NoteVersion[]> {
  const [clip] = await readRows(db, userId, 'clips', [clipId])
  if (!clip) return []
  return db
    .selectFrom('earlier_notes')
    .select(['note', 'written_at as writtenAt'])
    .where((eb) => eb.and({ user_id: userId, clip_id: clipId }))
    .where('note', '!=', clip.note)
    .orderBy('written_at', 'desc')
    .orderBy('arrival', 'desc')
    .execute()
}
