import { catchUpIndex } from '../search/searchIndex.ts'
import { listTags } from '../search/tags.ts'
import type { LibraryContext } from '../context.ts'
import type { ClipCursor, ClipQuery } from './clipQuery.ts'
import { countClips, findClipIds, findPage, type PageEnds } from './findClips.ts'
import { loadClips, type LibraryClip } from './loadClips.ts'

export const CLIPS_PER_PAGE = 30

export interface ClipPage extends PageEnds {
  clips: LibraryClip[]
}

export interface ClipReads {
  get: (id: string) => Promise<LibraryClip | null>
  page: (query: ClipQuery, cursor?: ClipCursor) => Promise<ClipPage>
  /** Every match at once. A list of any length uses `page`. */
  list: (query: ClipQuery) => Promise<LibraryClip[]>
  /** The id of every match, in order. */
  ids: (query: ClipQuery) => Promise<string[]>
  count: (query: ClipQuery) => Promise<number>
  /** Every tag in the clips' notes, the most used first. */
  tags: () => Promise<string[]>
}

export function createClipReads({ database }: LibraryContext): ClipReads {
  const load = (ids: string[]): Promise<LibraryClip[]> =>
    database.read((sqlite) => loadClips(sqlite, ids))

  return {
    get: async (id) => (await load([id]))[0] ?? null,
    page: async (query, cursor) => {
      const { ids, ...ends } = await findPage(database, query, CLIPS_PER_PAGE, cursor)
      return { clips: await load(ids), ...ends }
    },
    list: async (query) => load(await findClipIds(database, query)),
    ids: (query) => findClipIds(database, query),
    count: (query) => countClips(database, query),
    tags: async () => {
      await catchUpIndex(database)
      return database.read(listTags)
    }
  }
}
