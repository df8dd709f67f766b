import type { ClipQuery, Library, LibraryClip } from '@cuepin/library'
import { useQuery } from '@tanstack/react-query'
import { sortBy } from 'es-toolkit'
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
const LINK_MISSING = 'Its link is missing'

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
  playCount: number
  /** "2 of 12", or '' when no clip is on. */
  position: string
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
  /** For when the player cannot play the clip. */
  skip: (reason: string) => void
  restart: () => void
}

interface ReelQueue {
  /** The clips to play, in order. */
  ids: string[]
  /** The clips with no link, which count as skipped from the start. */
  unlinked: SkippedClip[]
}

/** Plays the clips of a query, in that query's order. */
export function useReel(query: ClipQuery): Reel {
  const { library } = useAccount()
  // Read once, so that a sync cannot reorder the queue while it plays.
  const queue = useQuery({
    queryKey: ['reel', query],
    queryFn: () => readQueue(library, query),
    staleTime: Infinity
  })
  const { ids = [], unlinked = [] } = queue.data ?? {}
  const [{ index, playCount, skipped, isRepeating }, dispatch] = useReducer(
    (state: ReelState, action: ReelAction) => advanceReel(ids, state, action),
    REEL_START
  )

  const shownIds = index === null ? [] : ids.slice(index, index + 1 + UP_NEXT_SHOWN)
  // The id is blank while the queue is being read, and once the reel is over.
  const [id = '', ...laterIds] = shownIds
  const { data: clip, error } = useClip(id)
  const later = useLibraryQuery(['upNext', laterIds], async ({ clips }) =>
    sortBy(await clips.list({ ids: laterIds }), [(next) => laterIds.indexOf(next.id)])
  )

  const skipReason = id && clip !== undefined ? whyUnplayable(clip) : null
  useEffect(() => {
    if (skipReason) dispatch({ type: 'skip', clip: { id, reason: skipReason } })
  }, [id, skipReason])

  const youtubeVideoId = clip?.video.youtubeVideoId
  return {
    clip: youtubeVideoId ? { ...clip, youtubeVideoId } : null,
    playCount,
    position: id && index !== null ? `${index + 1} of ${ids.length}` : '',
    ending: queue.data && !id ? endingOf(queue.data, skipped) : null,
    error: queue.error ?? error,
    upNext: (later.data ?? []).filter((next) => !skipped.some((gone) => gone.id === next.id)),
    skipped: [...unlinked, ...skipped],
    isRepeating,
    toggleRepeat: () => dispatch({ type: 'toggleRepeat' }),
    next: () => dispatch({ type: 'next' }),
    previous: () => dispatch({ type: 'previous' }),
    jumpTo: (clipId) => dispatch({ type: 'jump', id: clipId }),
    skip: (reason) => {
      if (clip) dispatch({ type: 'skip', clip: { id, reason } })
    },
    // Read afresh, so that a clip which was linked meanwhile plays too.
    restart: () => void queue.refetch().then(() => dispatch({ type: 'restart' }))
  }
}

async function readQueue({ clips }: Library, query: ClipQuery): Promise<ReelQueue> {
  const unlinkedIds = await clips.ids({ ...query, hasLink: false })
  return {
    ids: await clips.ids({ ...query, hasLink: true }),
    unlinked: unlinkedIds.map((id) => ({ id, reason: LINK_MISSING }))
  }
}

/** A clip can be deleted, or lose its link, after the queue was read. */
function whyUnplayable(clip: LibraryClip | null): string | null {
  if (!clip) return 'It has been deleted'
  return clip.video.youtubeVideoId ? null : LINK_MISSING
}

function endingOf({ ids, unlinked }: ReelQueue, skipped: SkippedClip[]): Reel['ending'] {
  if (ids.length + unlinked.length === 0) return 'empty'
  return skipped.length === ids.length ? 'unplayable' : 'finished'
}
