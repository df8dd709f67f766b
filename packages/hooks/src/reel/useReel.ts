import { formatRange, videoTitle } from '@cuepin/core'
import type { ClipQuery, LibraryClip } from '@cuepin/library'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useReducer } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { useClip, useLibraryQuery } from '../library/useLibraryQuery.ts'
import {
  advanceReel,
  REEL_START,
  type ReelAction,
  type ReelState,
  type SkippedClip
} from './reelState.ts'

const UP_NEXT_SHOWN = 5

export const REEL_ENDINGS = {
  empty: { title: 'No clips to play', message: 'Add clips here, then play them as one reel.' },
  finished: {
    title: 'That was the last clip',
    message: 'Play the reel again, or go back to your clips.'
  },
  unplayable: { title: 'Nothing here can play', message: 'Every clip was skipped. Here is why.' }
}

export interface Reel {
  /** The clip to play. Null between two clips, and at an ending. */
  clip: (LibraryClip & { youtubeVideoId: string }) | null
  /** Play `clip` from its start whenever this changes, even if it is the same clip. */
  turn: number
  /** "2 of 12", or '' when no clip is on. */
  place: string
  /** Set when nothing is left to play. */
  ending: keyof typeof REEL_ENDINGS | null
  error: Error | null
  upNext: LibraryClip[]
  skipped: SkippedClip[]
  isRepeating: boolean
  toggleRepeat: () => void
  /** For the Next button, and for when the clip reaches its end. */
  next: () => void
  previous: () => void
  jumpTo: (clipId: string) => void
  /** For when the player cannot play the clip. One with no link is skipped without being asked. */
  skip: (reason: string) => void
  restart: () => void
}

/** Plays through the clips of a query, video by video, and within a video by their starts. */
export function useReel(query: ClipQuery): Reel {
  const { library } = useAccount()
  // Read once, so that a sync cannot reorder the queue while it plays.
  const queue = useQuery({
    queryKey: ['reel', query],
    queryFn: () => library.clips.ids({ ...query, sort: 'title' }),
    staleTime: Infinity
  })
  const ids = queue.data ?? []
  const [{ index, turn, skipped, isRepeating }, dispatch] = useReducer(
    (state: ReelState, action: ReelAction) => advanceReel(ids, state, action),
    REEL_START
  )

  const [id = '', ...laterIds] = index === null ? [] : ids.slice(index, index + 1 + UP_NEXT_SHOWN)
  const { data: clip, error } = useClip(id)
  const later = useLibraryQuery(['upNext', laterIds], ({ clips }) =>
    clips.list({ ids: laterIds, sort: 'title' })
  )

  const obstacle = id && clip !== undefined ? obstacleOf(clip) : null
  useEffect(() => {
    if (obstacle) dispatch({ type: 'skip', clip: { id, name: nameOf(clip), reason: obstacle } })
  }, [id, clip, obstacle])

  const youtubeVideoId = clip?.video.youtubeVideoId
  return {
    clip: youtubeVideoId && !obstacle ? { ...clip, youtubeVideoId } : null,
    turn,
    place: id && index !== null ? `${index + 1} of ${ids.length}` : '',
    ending: queue.data && !id ? endingOf(ids, skipped) : null,
    error: queue.error ?? error,
    upNext: (later.data ?? []).filter((next) => !skipped.some((gone) => gone.id === next.id)),
    skipped,
    isRepeating,
    toggleRepeat: () => dispatch({ type: 'toggleRepeat' }),
    next: () => dispatch({ type: 'next' }),
    previous: () => dispatch({ type: 'previous' }),
    jumpTo: (clipId) => dispatch({ type: 'jump', id: clipId }),
    skip: (reason) => dispatch({ type: 'skip', clip: { id, name: nameOf(clip), reason } }),
    restart: () => {
      if (queue.isError) void queue.refetch()
      dispatch({ type: 'restart' })
    }
  }
}

function obstacleOf(clip: LibraryClip | null): string | null {
  if (!clip) return 'It has been deleted'
  return clip.video.youtubeVideoId ? null : 'Its link is missing'
}

function nameOf(clip: LibraryClip | null | undefined): string {
  // Without the left-to-right mark, an Arabic title would swap the start and the end.
  return clip ? `\u200e${formatRange(clip)} · ${videoTitle(clip.video)}` : 'A clip'
}

function endingOf(ids: string[], skipped: SkippedClip[]): Reel['ending'] {
  if (ids.length === 0) return 'empty'
  return skipped.length === ids.length ? 'unplayable' : 'finished'
}
