import { overlaps, type TimedLine } from '@cuepin/core'
import { useState } from 'react'
import { useStore } from 'zustand'
import type { PositionStore } from './timeline.ts'
import type { LineSelection } from './useLineSelection.ts'
import { useTranscriptSearch, type TranscriptSearch } from './useTranscriptSearch.ts'
import type { VideoWithClips } from './useVideoPage.ts'

export interface TranscriptOptions extends Pick<VideoWithClips, 'clips'> {
  lines: TimedLine[]
  position: PositionStore
  selection: LineSelection
  onSeek: (positionMs: number) => void
}

export interface LineState {
  isSpoken: boolean
  isClipped: boolean
  isSelected: boolean
  /** It holds the search's present match. */
  isFound: boolean
}

export interface TranscriptView {
  search: TranscriptSearch
  /** The index of the line to scroll to whenever it changes. */
  indexInView: number | undefined
  stateOf: (line: TimedLine, index: number) => LineState
  /** Seeks to the line, or selects it while lines are being selected. */
  press: (line: TimedLine) => void
  /** For when the person scrolls by hand. */
  stopFollowing: () => void
  /** Goes back to following the player. Null while there is no need to offer that. */
  follow: (() => void) | null
}

export function useTranscriptView(options: TranscriptOptions): TranscriptView {
  const { lines, clips, position, selection, onSeek } = options
  const search = useTranscriptSearch(lines)
  const [hasScrolledAway, setHasScrolledAway] = useState(false)
  const spokenIndex = useStore(position, ({ positionMs }) =>
    positionMs === null ? -1 : lines.findLastIndex(({ startMs }) => startMs <= positionMs)
  )
  // The lines must stay still while the person selects them or reads a match.
  const canFollow = spokenIndex >= 0 && !selection.isActive && search.foundIndex === undefined

  return {
    search,
    indexInView: canFollow && !hasScrolledAway ? spokenIndex : search.foundIndex,
    stateOf: (line, index) => ({
      isSpoken: index === spokenIndex,
      isClipped: clips.some((clip) => overlaps(line, clip)),
      isSelected: selection.range !== null && overlaps(line, selection.range),
      isFound: index === search.foundIndex
    }),
    press: (line) => {
      // After a selection the lines stay where they are, with the new clip in view.
      setHasScrolledAway(selection.isActive)
      if (selection.isActive) selection.select(line)
      else onSeek(line.startMs)
    },
    stopFollowing: () => setHasScrolledAway(true),
    follow: canFollow && hasScrolledAway ? () => setHasScrolledAway(false) : null
  }
}
