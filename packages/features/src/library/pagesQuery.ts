import type { ClipCursor, ClipQuery, PageEnds } from '@cuepin/library'
import type { InfiniteData, InfiniteQueryObserverOptions, QueryKey } from '@tanstack/react-query'

/** Pages further off than this are let go, and read again when the person scrolls back. */
const PAGES_HELD = 8

export type ReadPage<Item> = (cursor?: ClipCursor) => Promise<PageEnds & { items: Item[] }>

export interface ListPage<Item> extends PageEnds {
  items: Item[]
  query: ClipQuery
}

/** The query behind `usePagedList`. It is free of React so that the benchmarks can run it. */
export function pagesQuery<Item>(
  name: string,
  query: ClipQuery,
  readPage: ReadPage<Item>
): InfiniteQueryObserverOptions<
  ListPage<Item>,
  Error,
  InfiniteData<ListPage<Item>>,
  QueryKey,
  ClipCursor | undefined
> {
  return {
    queryKey: ['library', name, query],
    queryFn: async ({ pageParam }) => ({ ...(await readPage(pageParam)), query }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    getPreviousPageParam: (page) => page.previous,
    maxPages: PAGES_HELD,
    staleTime: Infinity
  }
}
