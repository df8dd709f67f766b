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
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

export interface LinkedVideo {
  link: VideoLink | null
  /** Why the text is not a video's link. */
  problem: string | null
  isLookingUp: boolean
  /** What to show of the video. It has the title and channel that the Library shows. */
  facts: VideoFacts
  /** What to save with a clip. It leaves out the person's edits, so that those can be undone. */
  youtubeFacts: VideoFacts
}

export function useLinkedVideo(text: string, lookUpTitle: LookUpTitle): LinkedVideo {
  const { library } = useAccount()
  const { link, problem } = readLink(text)

  const lookUp = useQuery({
    queryKey: ['videoFacts', link?.videoId],
    queryFn: link ? () => findFacts(link.videoId, library, lookUpTitle) : skipToken,
    staleTime: Infinity
  })
  const { data: inLibrary } = useLibraryQuery(['video', link?.videoId], async ({ videos }) =>
    link ? videos.get(link.videoId) : null
  )

  const youtubeFacts = lookUp.data ?? UNKNOWN_VIDEO
  const { title, channel } = youtubeFacts.title && inLibrary?.title ? inLibrary : youtubeFacts

  return {
    link,
    problem,
    isLookingUp: lookUp.isLoading,
    facts: { ...youtubeFacts, title, channel },
    youtubeFacts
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
