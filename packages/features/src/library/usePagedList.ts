import type { ClipQuery, LibraryClip, ListedVideo } from '@cuepin/library'
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { uniqBy } from 'es-toolkit'
import { useAccount } from '../account/AccountProvider.tsx'
import { pagesQuery, type ListPage, type ReadPage } from './pagesQuery.ts'

export interface PagedList<Item> {
  /** Undefined until the first page is read. A new search shows the old rows until it has its own. */
  items: Item[] | undefined
  /** The query that `items` came from. It is the previous one while a new search is being read. */
  query: ClipQuery
  error: Error | null
  hasPrevious: boolean
  retry: () => void
  loadNext: () => void
  loadPrevious: () => void
}

export function useClipList(query: ClipQuery): PagedList<LibraryClip> {
  const { library } = useAccount()
  return usePagedList('clips', query, async (cursor) => {
    const { clips, ...ends } = await library.clips.page(query, cursor)
    return { items: clips, ...ends }
  })
}

export function useVideoList(query: ClipQuery): PagedList<ListedVideo> {
  const { library } = useAccount()
  return usePagedList('videos', query, async (cursor) => {
    const { videos, ...ends } = await library.videos.page(query, cursor)
    return { items: videos, ...ends }
  })
}

function usePagedList<Item extends { id: string }>(
  name: string,
  query: ClipQuery,
  readPage: ReadPage<Item>
): PagedList<Item> {
  const pages = useInfiniteQuery({
    ...pagesQuery(name, query, readPage),
    select: joinPages<Item>,
    placeholderData: keepPreviousData
  })

  // Without `cancelRefetch: false`, scrolling would cancel the re-read that follows a change.
  return {
    items: pages.data?.items,
    query: pages.data?.query ?? query,
    error: pages.error,
    hasPrevious: pages.hasPreviousPage,
    retry: () => void pages.refetch(),
    loadNext: () => {
      if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false })
    },
    loadPrevious: () => {
      if (pages.hasPreviousPage) void pages.fetchPreviousPage({ cancelRefetch: false })
    }
  }
}

function joinPages<Item extends { id: string }>(data: {
  pages: ListPage<Item>[]
}): Partial<PagedList<Item>> {
  const items = data.pages.flatMap((page) => page.items)
  // An edit between the reads of two pages can put one item on both.
  return { items: uniqBy(items, (item) => item.id), query: data.pages[0]?.query }
}
