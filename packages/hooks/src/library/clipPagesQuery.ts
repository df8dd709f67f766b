import type { ClipCursor, ClipPage, ClipQuery, Library } from '@cuepin/library'
import type { InfiniteData, InfiniteQueryObserverOptions, QueryKey } from '@tanstack/react-query'

/** Pages further off than this are let go, and read again when the person scrolls back. */
const PAGES_HELD = 8

export interface AnsweredPage extends ClipPage {
  query: ClipQuery
}

export function clipPagesQuery(
  library: Library,
  query: ClipQuery
): InfiniteQueryObserverOptions<
  AnsweredPage,
  Error,
  InfiniteData<AnsweredPage>,
  QueryKey,
  ClipCursor | undefined
> {
  return {
    queryKey: ['library', 'clips', query],
    queryFn: async ({ pageParam }) => ({ ...(await library.clips.page(query, pageParam)), query }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    getPreviousPageParam: (page) => page.previous,
    maxPages: PAGES_HELD,
    staleTime: Infinity
  }
}
