import {
  describeError,
  describeFailure,
  searchLink,
  sharedFacts,
  type ShownVideo,
  type VideoMatch
} from '@cuepin/core'
import { useQuery } from '@tanstack/react-query'
import { pick } from 'es-toolkit'
import { useAccount } from '../account/AccountProvider.tsx'
import { useIsOnline } from '../account/useIsOnline.ts'
import { useSetLink } from '../links/useSetLink.ts'
import type { Toasts } from '../selection/useClipActions.ts'
import { useServerFeatures } from './useServerFeatures.ts'

export interface LinkMatch extends VideoMatch {
  /** What speaks for the match, such as "Same title and length". */
  likeness: string | null
}

export interface LinkSearch {
  isSearching: boolean
  /** The likeliest first. */
  matches: LinkMatch[]
  /** Why there are no matches. */
  notice: string | null
  /** Null unless the search failed. */
  retry: (() => void) | null
  /** The same search on YouTube itself, from where the person can share the video back. */
  youtubeLink: string
  /** Gives the match's link to every clip of the video. */
  attach: (match: VideoMatch) => Promise<void>
}

/** When this is false, "Find link" opens `searchLink(video)` and asks the server nothing. */
export function useCanSearch(): boolean {
  return useServerFeatures().youtube
}

/** Searches as soon as it is mounted, so mount it only once the person has asked. */
export function useFindLink(video: ShownVideo, toasts: Toasts): LinkSearch {
  const { backend, library } = useAccount()
  const setLink = useSetLink(toasts)
  const isOnline = useIsOnline()
  const canSearch = useCanSearch()
  const facts = pick(video, ['title', 'channel', 'durationMs'])
  const search = useQuery({
    queryKey: ['videoSearch', facts],
    queryFn: () => backend.videos.search(facts),
    enabled: isOnline && canSearch,
    staleTime: Infinity
  })
  const matches = search.data ?? []

  function findNotice(): string | null {
    if (search.isFetching || matches.length > 0) return null
    if (!isOnline) return 'Finding a link needs a connection.'
    if (!canSearch) return describeFailure('youtube-off')
    return search.error ? describeError(search.error) : 'YouTube found no video like this one.'
  }

  return {
    isSearching: search.isFetching,
    matches: matches.map((match) => ({ ...match, likeness: likenessOf(video, match) })),
    notice: findNotice(),
    retry: search.error && isOnline && canSearch ? () => void search.refetch() : null,
    youtubeLink: searchLink(video),
    attach: async (match) => {
      const [clipId] = await library.clips.ids({ videoId: video.id })
      if (clipId) await setLink(clipId, match)
    }
  }
}

function likenessOf(video: ShownVideo, match: VideoMatch): string | null {
  const facts = sharedFacts(video, match)
  const last = facts.pop()
  if (!last) return null
  return facts.length > 0 ? `Same ${facts.join(', ')} and ${last}` : `Same ${last}`
}
