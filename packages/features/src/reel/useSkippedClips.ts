import { countOf, formatRange, videoTitle } from '@cuepin/core'
import type { LibraryClip } from '@cuepin/library'
import { keepPreviousData } from '@tanstack/react-query'
import { keyBy } from 'es-toolkit'
import { useState } from 'react'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import type { SkippedClip } from './reelState.ts'

const CLIPS_PER_STEP = 50

export interface SkippedClips {
  /** "13 clips skipped". */
  title: string
  /** A name is such as "12:04–13:30 · Entropy, part 2". */
  rows: (SkippedClip & { name: string })[]
  /** Null once every one is listed. */
  showMore: (() => void) | null
}

/** A whole library can be without links, so a long list is read and drawn a step at a time. */
export function useSkippedClips(skipped: SkippedClip[]): SkippedClips {
  const [count, setCount] = useState(CLIPS_PER_STEP)
  const shown = skipped.slice(0, count)

  const { data: rows = [] } = useLibraryQuery(
    ['skipped', shown],
    async ({ clips }) => {
      const byId = keyBy(await clips.list({ ids: shown.map(({ id }) => id) }), ({ id }) => id)
      return shown.map((clip) => ({ ...clip, name: nameOf(byId[clip.id]) }))
    },
    { placeholderData: keepPreviousData }
  )

  return {
    title: `${countOf(skipped.length, 'clip')} skipped`,
    rows,
    showMore: count < skipped.length ? () => setCount(count + CLIPS_PER_STEP) : null
  }
}

function nameOf(clip: LibraryClip | undefined): string {
  // Without the left-to-right mark, an Arabic title would swap the start and the end.
  return clip ? `\u200e${formatRange(clip)} · ${videoTitle(clip.video)}` : 'A clip'
}
