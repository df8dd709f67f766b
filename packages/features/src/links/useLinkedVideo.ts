import {
  describeError,
  parseVideoLink,
  UNKNOWN_VIDEO,
  type LookUpTitle,
  type VideoFacts,
  type VideoLink,
  type YouTubeFacts
} from '@cuepin/core'
import type { Library } from '@cuepin/library'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'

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

/** What the library knows of a YouTube video, or else what a look-up says. The rest is blank. */
export async function findFacts(
  youtubeVideoId: string,
  library: Library,
  lookUpTitle: LookUpTitle
): Promise<Required<YouTubeFacts>> {
  const known = await library.videos.knownFacts(youtubeVideoId)
  const lookedUp = known.title ? null : await lookUpTitle(youtubeVideoId)
  return { ...known, ...lookedUp, youtubeVideoId }
}
