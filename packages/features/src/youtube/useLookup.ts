import { describeError, describeFailure, formatTimeOfDay, type VideoMatch } from '@cuepin/core'
import type { LookupPause } from '@cuepin/library'
import type { YouTubeStatus } from '@cuepin/session'
import { useMutation } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

/** How far asking YouTube for a video's link, or for its captions, has come. */
export interface Lookup {
  /** Undefined until all of this has been read. */
  consent: YouTubeStatus['consent'] | undefined
  /** Cuepin will not ask again by itself. */
  isDone: boolean
  /** Neither done nor paused: the video waits for its turn, or is being asked for. */
  isWaiting: boolean
  matches: VideoMatch[] | null
  /** Why YouTube has given nothing, and when Cuepin asks again. */
  problem: string | null
  isLookingUp: boolean
  lookUpNow: () => void
}

export function useLookup(videoId: string): Lookup {
  const { youtube } = useAccount()
  const { data, refetch } = useLibraryQuery(['youtubeLookup', videoId], async (library) => ({
    ...(await youtube.status()),
    ...(await library.youtubeLookups.get(videoId))
  }))
  const request = useMutation({
    mutationFn: () => youtube.lookUpNow(videoId),
    onSuccess: () => refetch()
  })
  const { consent, isDone = false, matches = null, errorCode } = data ?? {}
  const pause = isDone ? null : data?.pause

  function findProblem(): string | null {
    if (request.error) return describeError(request.error)
    if (pause) return describePause(pause)
    return isDone && errorCode ? describeFailure(errorCode) : null
  }

  return {
    consent,
    isDone,
    isWaiting: !isDone && !pause,
    matches,
    problem: request.isPending ? null : findProblem(),
    isLookingUp: request.isPending,
    lookUpNow: request.mutate
  }
}

function describePause({ errorCode, until }: LookupPause): string {
  const next =
    errorCode === 'youtube-no-tab'
      ? 'Open one to go on.'
      : `Cuepin tries again at ${formatTimeOfDay(until)}.`
  return `${describeFailure(errorCode)} ${next}`
}
