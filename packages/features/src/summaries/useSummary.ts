import {
  describeError,
  describeFailure,
  fitsClip,
  formatRange,
  formatTimeOfDay,
  isSummaryOutOfDate,
  needsTranscript,
  SUMMARIES_PER_DAY,
  SUMMARY_LIMIT,
  wordsOfClip,
  type FullClip,
  type Summary
} from '@cuepin/core'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useAccount, useIsOnline } from '../account/AccountProvider.tsx'
import { ADD_LINK_FIRST } from '../links/linkWording.ts'
import { useTranscriptStatus } from '../transcripts/useTranscript.ts'
import { useYouTubeConsent, type ConsentQuestion } from '../youtube/useYouTubeConsent.ts'
import { useSummaryRequest, type SummaryRequest } from './useSummaryRequest.ts'

export const WHAT_A_SUMMARY_SENDS =
  'The server sends the spoken words to its AI model, and never your note.'

const LABELS = {
  none: { statusLabel: null, buttonLabel: 'Summarize' },
  requested: { statusLabel: 'Requested', buttonLabel: 'Summarizing…' },
  ready: { statusLabel: 'Ready', buttonLabel: 'Regenerate' },
  outOfDate: { statusLabel: 'Out of date', buttonLabel: 'Regenerate' },
  failed: { statusLabel: 'Failed', buttonLabel: 'Retry' }
}

export type SummaryStatus = keyof typeof LABELS

export interface SummaryView {
  /** The one line to show in place of all of this, when there is no summary and no model. */
  notSetUp: string | null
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
  /** The clip has no words and none can come, so the person is offered to paste them. */
  needsPastedWords: boolean
  /** Beside the button: why it is disabled, or else how many summaries are left today. */
  hint: string | null
  summarize: () => void
  /** `summarize` opens this first, if the words must come from YouTube and nobody has been asked. */
  question: ConsentQuestion
}

export function useSummary(clip: FullClip, hasUnsavedTimes = false): SummaryView {
  const isOnline = useIsOnline()
  const hasModel = useHasModel()
  const { consent } = useYouTubeConsent()
  const { mayBeFetched, notice, question } = useTranscriptStatus(clip.video.youtubeVideoId)
  const request = useSummaryRequest(clip)
  const { summary, remainingToday } = request
  const isOutOfDate = useMemo(
    () => summary !== null && isSummaryOutOfDate(summary, clip),
    [summary, clip]
  )
  const lacksWords = needsTranscript(clip) && !wordsOfClip(clip)
  const needsPastedWords = lacksWords && !mayBeFetched && !request.isSending

  function findStatus(): SummaryStatus {
    if (request.isSending) return 'requested'
    if (request.error || (request.foundNoWords && lacksWords)) return 'failed'
    if (summary?.status !== 'ready') return summary?.status ?? 'none'
    return isOutOfDate ? 'outOfDate' : 'ready'
  }

  function findObstacle(): string | null {
    if (!clip.video.youtubeVideoId) return ADD_LINK_FIRST
    if (needsPastedWords) return 'A summary needs the spoken words'
    if (!isOnline) return 'Summaries need a connection'
    if (!hasModel) return 'Not set up on this server'
    if (remainingToday === 0) return describeLimit()
    if (hasUnsavedTimes) return 'Save the new times first'
    return null
  }

  function summarize(): void {
    if (consent === 'unasked' && mayBeFetched && needsTranscript(clip)) question.open(request.send)
    else request.send()
  }

  const status = findStatus()
  const obstacle = findObstacle()
  const allowance = remainingToday ? `${remainingToday} of ${SUMMARIES_PER_DAY} left today` : null

  return {
    notSetUp: hasModel || summary?.text ? null : describeFailure('model-off'),
    status,
    ...LABELS[status],
    text: summary?.text ?? null,
    byline: summary?.text ? bylineOf(summary, clip, isOutOfDate) : null,
    problem: status === 'failed' ? problemOf(request, lacksWords ? notice : null) : null,
    canSummarize: obstacle === null && status !== 'requested' && consent !== undefined,
    needsPastedWords,
    hint: obstacle ?? allowance,
    summarize,
    question
  }
}

/** A server counts as having a model until it says otherwise. */
function useHasModel(): boolean {
  const { backend } = useAccount()
  const isOnline = useIsOnline()
  const features = useQuery({
    queryKey: ['serverFeatures'],
    queryFn: () => backend.summaries.features(),
    enabled: isOnline,
    // The answer outlives the screen, or each clip would offer Summarize until it came again.
    gcTime: Infinity
  })
  return features.data?.summaries ?? true
}

/** The server counts summaries by the UTC day. */
function describeLimit(): string {
  const nextMidnightUtc = new Date().setUTCHours(24, 0, 0, 0)
  return `${SUMMARY_LIMIT.message}. It resets at ${formatTimeOfDay(nextMidnightUtc)}.`
}

function bylineOf(summary: Summary, clip: FullClip, isOutOfDate: boolean): string {
  const isSameVideo = summary.youtubeVideoId === clip.video.youtubeVideoId
  const passage = isSameVideo ? formatRange(summary) : 'another video'
  const words = isOutOfDate && fitsClip(summary, clip) ? 'earlier words' : 'the words'
  return `Written by ${summary.model} from ${words} of ${passage}`
}

function problemOf(
  { summary, error, foundNoWords }: SummaryRequest,
  whyNoWords: string | null
): string {
  if (error) return describeError(error)
  if (foundNoWords) return whyNoWords ?? describeFailure('no-words')
  return describeFailure(summary?.errorCode ?? null)
}
