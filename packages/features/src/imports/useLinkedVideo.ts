import {
  describeError,
  parseVideoLink,
  UNKNOWN_VIDEO,
  type LookUpTitle,
  type VideoFacts,
  type VideoLink
} from '@cuepin/core'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { findFacts } from '../links/findFacts.ts'

export interface LinkedVideo {
  link: VideoLink | null
  /** Why the text is not a video's link. */
  problem: string | null
  isLookingUp: boolean
  /** What the library or YouTube knows of the video. */
  facts: VideoFacts
}

export function useLinkedVideo(text: string, lookUpTitle: LookUpTitle): LinkedVideo {
  const { library } = useAccount()
  const { link, problem } = readLink(text)

  const lookUp = useQuery({
    queryKey: ['videoFacts', link?.videoId],
    queryFn: link ? () => findFacts(link.videoId, library, lookUpTitle) : skipToken,
    staleTime: Infinity
  })

  return {
    link,
    problem,
    isLookingUp: lookUp.isLoading,
    facts: lookUp.data ?? UNKNOWN_VIDEO
  }
}

function readLink(text: string): Pick<LinkedVideo, 'link' | 'problem'> {
  try {
    return { link: parseVideoLink(text), problem: null }
  } catch (error) {
    return { link: null, problem: describeError(error) }
  }
}
