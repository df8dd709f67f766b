import { tagKey, tagsOf } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'

// Tags are read from notes as part of the search index, so they are never synced or backed up.

/** Replaces the tags of these clips. One with no text here has been deleted. */
export async function indexTags(
  sqlite: Sqlite,
  searchIds: number[],
  noteTexts: Map<number, string>
): Promise<void> {
  const rows = searchIds.flatMap((searchId) =>
    tagsOf(noteTexts.get(searchId) ?? '').map((name) => [tagKey(name), searchId, name])
  )
  await sqlite.query(`DELETE FROM clipTags WHERE searchId IN ${LIST}`, [JSON.stringify(searchIds)])
  await sqlite.query(
    `INSERT INTO clipTags (key, searchId, name)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(rows)]
  )
}

export async function listTags(sqlite: Sqlite): Promise<string[]> {
  // Beside min(), SQLite takes the name from that row, so a tag is spelt as in its oldest clip.
  const rows = await sqlite.query<{ name: string }>(
    `SELECT name, min(createdAt) FROM clipTags CROSS JOIN clips USING (searchId)
     WHERE deletedAt IS NULL GROUP BY key ORDER BY count(*) DESC, key`
  )
  return rows.map(({ name }) => name)
}
