import { describeError } from '@cuepin/core'
import type { Reel } from '@cuepin/features/reel'
import { useEffect, useEffectEvent, useState } from 'react'
import type { PlayOutcome } from '@/messages/messages'
import { createPlayerTab } from '@/services/playerTab'

const WHY_STOPPED = {
  closed: 'The reel stopped because its YouTube tab was closed.',
  soughtPastEnd: 'The reel stopped because you skipped past the end of this clip.',
  left: 'The reel stopped because YouTube is showing something else.'
}

/**
 * Plays each of the reel's clips in a YouTube tab, and moves the reel on when one is over. Gives the
 * reason if the reel has stopped partway.
 */
export function useReelPlayback({ clip, playCount, next, skip }: Reel): string | null {
  const [player] = useState(createPlayerTab)
  const [stop, setStop] = useState<{ playCount: number; reason: string }>()

  const moveOn = useEffectEvent((outcome: PlayOutcome) => {
    if (outcome.type === 'ended') next()
    else if (outcome.type === 'unplayable') skip(outcome.reason)
    else setStop({ playCount, reason: WHY_STOPPED[outcome.type] })
  })

  const playCurrentClip = useEffectEvent((signal: AbortSignal) => {
    if (!clip) return
    void player
      .play(clip, signal)
      .catch((error): PlayOutcome => ({ type: 'unplayable', reason: describeError(error) }))
      .then((outcome) => {
        if (!signal.aborted) moveOn(outcome)
      })
  })

  useEffect(() => {
    const playing = new AbortController()
    playCurrentClip(playing.signal)
    return () => playing.abort()
  }, [playCount, clip?.id])

  return stop?.playCount === playCount ? stop.reason : null
}
