import { countOf, type ShownVideo, type TimeRange } from '@cuepin/core'
import { useTranscriptLines } from '../transcripts/index.ts'
import { edgeLines, type EdgeLine, type EdgeLines } from './edgeLines.ts'

export const TRIM_BY_WORDS = {
  title: 'Trim by words',
  between: (count: number): string => `… ${countOf(count, 'more line')} …`
}

/** What a tap on a line does, as its label says it. */
export const EDGE_LINE_ACTIONS: Record<EdgeLine['state'], string> = {
  outside: 'Take in',
  cut: 'Take in all of',
  inside: 'Leave out'
}

/** Null while the video has no transcript. */
export function useEdgeLines(video: ShownVideo, range: TimeRange): EdgeLines | null {
  const { data: lines = [] } = useTranscriptLines(video.youtubeVideoId)
  return lines.length > 0 ? edgeLines(lines, range, video.durationMs) : null
}
