import { describeError } from '@cuepin/core'
import type { Reel } from '@cuepin/hooks/reel'
import { useEffect, useEffectEvent, useState } from 'react'
import type { PlayOutcome } from '@/messages/messages'
import { createPlayerTab } from '@/services/playerTab'

/** Plays each of the reel's clips in a YouTube tab, and moves the reel on when one is over. */
export function useReelPlayback({ clip, turn, next, skip }: Reel): void {
  const [player] = useState(createPlayerTab)

  const playTurn = useEffectEvent(async (signal: AbortSignal) => {
    if (!clip) return
    const outcome = await player
      .play(clip, signal)
      .catch((error): PlayOutcome => ({ type: 'unplayable', reason: describeError(error) }))
    if (signal.aborted) return
    if (outcome.type === 'ended') next()
    if (outcome.type === 'unplayable') skip(outcome.reason)
  })

  useEffect(() => {
    const playing = new AbortController()
    void playTurn(playing.signal)
    return () => playing.abort()
  }, [turn, clip?.id])
}
