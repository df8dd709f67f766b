import {
  describeError,
  describeFailure,
  formatRange,
  isSamePassage,
  pastedText,
  SUMMARIES_PER_DAY,
  SUMMARY_LIMIT,
  type FullClip,
  type Summary
} from '@cuepin/core'
import { useIsOnline } from '../account/useIsOnline.ts'
import { useServerFeatures } from './useServerFeatures.ts'
import { useSummaryRequest, type SummaryRequest } from './useSummaryRequest.ts'

const LABELS = {
  none: { statusLabel: null, buttonLabel: 'Summarize' },
  requested: { statusLabel: 'Requested', buttonLabel: 'Summarizing…' },
  ready: { statusLabel: 'Ready', buttonLabel: 'Regenerate' },
  outOfDate: { statusLabel: 'Out of date', buttonLabel: 'Regenerate' },
  failed: { statusLabel: 'Failed', buttonLabel: 'Retry' }
}

const CURED_BY_PASTING = /^(no-captions|no-speech|video-unavailable|youtube-.+)$/

export type SummaryStatus = keyof typeof LABELS

export interface SummaryView {
  status: SummaryStatus
  statusLabel: string | null
  /** Plain text. The last one stays while another is requested, and if that one fails. */
  text: string | null
  /** Which model wrote the text, and from which words. */
  byline: string | null
  /** Why the last request failed. */
  problem: string | null
  buttonLabel: string
  canSummarize: boolean
  /** Beside the button: why it is disabled, or else how many summaries are left today. */
  hint: string | null
  summarize: () => void
}

export function useSummary(clip: FullClip, hasUnsavedTimes = false): SummaryView {
  const isOnline = useIsOnline()
  const features = useServerFeatures()
  const request = useSummaryRequest(clip)
  const { summary, remainingToday } = request

  function findObstacle(): string | null {
    if (!clip.video.youtubeVideoId) return 'Add link first'
    if (!isOnline) return 'Summaries need a connection'
    if (!features.summaries) return 'Not set up on this server'
    if (remainingToday === 0) return SUMMARY_LIMIT.message
    if (hasUnsavedTimes) return 'Save the new times first'
    if (!features.youtube && !pastedText(clip.spokenWords)) return 'Paste the spoken words first'
    return null
  }

  const status = statusOf(request, clip)
  const obstacle = findObstacle()
  const allowance = remainingToday ? `${remainingToday} of ${SUMMARIES_PER_DAY} left today` : null

  return {
    status,
    ...LABELS[status],
    text: summary?.text ?? null,
    byline: summary?.text ? bylineOf(summary, clip) : null,
    problem: status === 'failed' ? problemOf(request) : null,
    canSummarize: obstacle === null && status !== 'requested',
    hint: obstacle ?? allowance,
    summarize: request.send
  }
}

function statusOf({ summary, isSending, error }: SummaryRequest, clip: FullClip): SummaryStatus {
  if (isSending) return 'requested'
  if (error) return 'failed'
  if (summary?.status !== 'ready') return summary?.status ?? 'none'
  return isSamePassage(summary, { ...clip.video, ...clip }) ? 'ready' : 'outOfDate'
}

function bylineOf(summary: Summary, { video }: FullClip): string {
  const isSameVideo = summary.youtubeVideoId === video.youtubeVideoId
  const passage = isSameVideo ? formatRange(summary) : 'another video'
  return `Written by ${summary.model} from the words of ${passage}`
}

function problemOf({ summary, error }: SummaryRequest): string {
  if (error) return describeError(error)
  const code = summary?.errorCode ?? ''
  const advice = CURED_BY_PASTING.test(code) ? ' Paste the spoken words, then retry.' : ''
  return describeFailure(code) + advice
}
