import type { ClipQuery, LibraryClip } from '@cuepin/library'
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { uniqBy } from 'es-toolkit'
import { useAccount } from '../account/AccountProvider.tsx'
import { clipPagesQuery, type AnsweredPage } from './clipPagesQuery.ts'

export interface ClipList {
  /** Undefined until the first page is read. A new search shows the old rows until it has its own. */
  clips: LibraryClip[] | undefined
  /** The query that `clips` answers, which is the old one for that moment. */
  query: ClipQuery
  error: Error | null
  hasPrevious: boolean
  retry: () => void
  loadNext: () => void
  loadPrevious: () => void
}

export function useClipList(query: ClipQuery): ClipList {
  const { library } = useAccount()
  const pages = useInfiniteQuery({
    ...clipPagesQuery(library, query),
    select: joinPages,
    placeholderData: keepPreviousData
  })

  // Without `cancelRefetch: false`, scrolling would cancel the re-read that follows a change.
  return {
    clips: pages.data?.clips,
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

function joinPages({ pages }: { pages: AnsweredPage[] }): Partial<ClipList> {
  const clips = pages.flatMap((page) => page.clips)
  // An edit between the reads of two pages can put one clip on both.
  return { clips: uniqBy(clips, (clip) => clip.id), query: pages[0]?.query }
}
