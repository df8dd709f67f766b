import { countOf, sectionStartOf, TRANSCRIPT_SECTION_MS } from '@cuepin/core'
import { useMemo } from 'react'
import { useTranscriptLines } from '../transcripts/useTranscript.ts'
import { edgeLines, type EdgeLine, type EdgeLines } from './edgeLines.ts'
import type { ClipForm } from './useClipForm.ts'

export const TRIM_BY_WORDS = {
  title: 'Trim by words',
  cut: 'Cut',
  between: (count: number): string => `… ${countOf(count, 'more line')} …`
}

/** What a tap on a line does, as its label says it. */
export const EDGE_LINE_ACTIONS: Record<EdgeLine['state'], string> = {
  outside: 'Take in',
  cut: 'Take in all of',
  inside: 'Leave out'
}

/** The lines at the edges of the range in the form. Null while the video has no transcript. */
export function useEdgeLines({ clip, rangeFields }: ClipForm): EdgeLines | null {
  const { youtubeVideoId, durationMs } = clip.video
  const { startMs, endMs } = rangeFields.range ?? clip
  // Whole sections are read, so that a small trim needs no new read.
  const { data: lines } = useTranscriptLines(youtubeVideoId, {
    startMs: sectionStartOf(startMs) - TRANSCRIPT_SECTION_MS,
    endMs: sectionStartOf(endMs) + 2 * TRANSCRIPT_SECTION_MS
  })

  return useMemo(
    () => (lines?.length ? edgeLines(lines, { startMs, endMs }, durationMs) : null),
    [lines, startMs, endMs, durationMs]
  )
}
