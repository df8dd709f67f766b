import type { Database, SqlValue } from '../database/database.ts'
import { catchUpIndex } from '../search/searchIndex.ts'
import { selectClips, type ClipCursor, type ClipQuery } from './clipQuery.ts'

interface Match {
  id: string
  key: string
}

/** Where a list goes on, at each end of a page. */
export interface PageEnds {
  previous: ClipCursor | null
  next: ClipCursor | null
}

export async function findClipIds(database: Database, query: ClipQuery): Promise<string[]> {
  return (await selectMatches(database, query)).map(({ id }) => id)
}

export async function countClips(database: Database, query: ClipQuery): Promise<number> {
  await prepareIndex(database, query)
  const { sql, params } = selectClips(query)
  const [row] = await database.read((sqlite) =>
    sqlite.query<{ count: number }>(`SELECT count(*) AS count FROM (${sql})`, params)
  )
  return row?.count ?? 0
}

/** The ids of up to `size` clips beyond the cursor, in the list's order. */
export async function findPage(
  database: Database,
  query: ClipQuery,
  size: number,
  cursor?: ClipCursor
): Promise<PageEnds & { ids: string[] }> {
  const found = await selectMatches(database, query, cursor, size + 1)
  // Everything beyond the cursor has been deleted since, so the list starts over.
  if (cursor && found.length === 0) return findPage(database, query, size)

  const goesOn = found.length > size
  const isBackwards = cursor?.side === 'before'
  const matches = found.slice(0, size)
  if (isBackwards) matches.reverse()

  const hasPrevious = isBackwards ? goesOn : cursor !== undefined
  return {
    ids: matches.map(({ id }) => id),
    previous: hasPrevious ? cursorAt('before', matches[0]) : null,
    next: isBackwards || goesOn ? cursorAt('after', matches.at(-1)) : null
  }
}

async function selectMatches(
  database: Database,
  query: ClipQuery,
  cursor?: ClipCursor,
  limit = -1
): Promise<Match[]> {
  await prepareIndex(database, query)
  const { sql, params } = selectClips(query, cursor)
  return database.read((sqlite) => sqlite.query<Match>(`${sql} LIMIT ${limit}`, params))
}

async function prepareIndex(database: Database, { search, tag }: ClipQuery): Promise<void> {
  if (search || tag) await catchUpIndex(database)
}

function cursorAt(side: ClipCursor['side'], match: Match | undefined): ClipCursor | null {
  return match ? { side, key: JSON.parse(match.key) as SqlValue[] } : null
}
