import { describeError, parseVideoLink, type VideoFacts, type VideoLink } from '@cuepin/core'
import { useAccount } from '@cuepin/hooks'
import { skipToken, useQuery } from '@tanstack/react-query'
import { attempt } from 'es-toolkit'
import { useServices } from '@/services/services'

export interface LinkedVideo {
  link: VideoLink | null
  /** Why the text is not a video's link. */
  problem: string | null
  isLookingUp: boolean
  /** What the library or YouTube knows of the video. Null if neither has its title. */
  facts: (Partial<VideoFacts> & Pick<VideoFacts, 'title' | 'channel'>) | null
}

export function useLinkedVideo(text: string): LinkedVideo {
  const { library } = useAccount()
  const { lookUpTitle } = useServices()
  const [error, link] = attempt(() => parseVideoLink(text))

  async function findFacts(youtubeVideoId: string): Promise<LinkedVideo['facts']> {
    const stored = (await library.clips.page({ youtubeVideoId })).clips[0]?.video
    return stored?.title ? stored : lookUpTitle(youtubeVideoId)
  }

  const lookUp = useQuery({
    queryKey: ['videoFacts', link?.videoId],
    queryFn: link ? () => findFacts(link.videoId) : skipToken,
    staleTime: Infinity
  })

  return {
    link,
    problem: link ? null : describeError(error),
    isLookingUp: lookUp.isLoading,
    facts: lookUp.data ?? null
  }
}
