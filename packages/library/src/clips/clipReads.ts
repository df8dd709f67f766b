import type { SqlValue } from '../database/database.ts'
import { catchUpIndex } from '../search/searchIndex.ts'
import type { Store } from '../store.ts'
import { selectClips, type ClipCursor, type ClipQuery } from './clipQuery.ts'
import { loadClips, type LibraryClip } from './loadClips.ts'

export const CLIPS_PER_PAGE = 30

export interface ClipPage {
  clips: LibraryClip[]
  previous: ClipCursor | null
  next: ClipCursor | null
}

export interface ClipReads {
  get: (id: string) => Promise<LibraryClip | null>
  page: (query: ClipQuery, cursor?: ClipCursor) => Promise<ClipPage>
  /** Every match at once, for an export. A screen uses `page`. */
  list: (query: ClipQuery) => Promise<LibraryClip[]>
  /** The id of every match, in order. */
  ids: (query: ClipQuery) => Promise<string[]>
}

interface Match {
  id: string
  key: string
}

export function createClipReads({ database }: Store): ClipReads {
  const load = (ids: string[]): Promise<LibraryClip[]> =>
    database.read((sqlite) => loadClips(sqlite, ids))

  async function find(query: ClipQuery, cursor?: ClipCursor, limit = -1): Promise<Match[]> {
    if (query.search) await catchUpIndex(database)
    const { sql, params } = selectClips(query, cursor)
    return database.read((sqlite) => sqlite.query<Match>(`${sql} LIMIT ${limit}`, params))
  }

  async function ids(query: ClipQuery): Promise<string[]> {
    return (await find(query)).map(({ id }) => id)
  }

  async function page(query: ClipQuery, cursor?: ClipCursor): Promise<ClipPage> {
    const found = await find(query, cursor, CLIPS_PER_PAGE + 1)
    const goesOn = found.length > CLIPS_PER_PAGE
    const isBackwards = cursor?.side === 'before'
    const matches = found.slice(0, CLIPS_PER_PAGE)
    if (isBackwards) matches.reverse()

    const hasPrevious = isBackwards ? goesOn : cursor !== undefined
    return {
      clips: await load(matches.map(({ id }) => id)),
      previous: hasPrevious ? cursorAt('before', matches[0]) : null,
      next: isBackwards || goesOn ? cursorAt('after', matches.at(-1)) : null
    }
  }

  return {
    ids,
    get: async (id) => (await load([id]))[0] ?? null,
    list: async (query) => load(await ids(query)),
    page: async (query, cursor) => {
      const found = await page(query, cursor)
      // Everything beyond the cursor has been deleted since, so the list starts over.
      return cursor && found.clips.length === 0 ? page(query) : found
    }
  }
}

function cursorAt(side: ClipCursor['side'], match: Match | undefined): ClipCursor | null {
  return match ? { side, key: JSON.parse(match.key) as SqlValue[] } : null
}
