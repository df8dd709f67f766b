import type { TimedLine, TimeRange, WordsSource } from '@cuepin/core'
import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useIsOnline } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import { useLookup } from '../youtube/useLookup.ts'
import { useConsentQuestion, type ConsentQuestion } from '../youtube/useYouTubeConsent.ts'

const BYLINES: Record<WordsSource, string> = {
  captions: 'From YouTube’s captions',
  pasted: 'Added by you'
}

const NOTICES = {
  loading: null,
  stored: null,
  unlinked: 'Add the link to get the video’s words.',
  leftOut: 'This video has no transcript yet.',
  removed: 'This video’s transcript was removed.',
  unasked: 'Cuepin can get the words from the video’s captions.',
  refused: 'Getting words from YouTube is off in Settings.',
  offline: 'The words come once you are online.',
  fetching: 'Getting the words from YouTube…'
}

type Stage = keyof typeof NOTICES | 'paused' | 'failed'

/** The stages in which YouTube's captions may still arrive. */
const PENDING_STAGES: Stage[] = ['loading', 'unasked', 'offline', 'fetching', 'paused']

export interface WordsStatus {
  /** That the words are on their way, or why they are not. */
  notice: string | null
  isFetching: boolean
  /** The step that would bring the captions. */
  action: { label: string; run: () => void } | null
  /** The action may open this. */
  question: ConsentQuestion
}

export interface TranscriptStatus extends WordsStatus {
  /** Null while the video has no transcript. */
  source: WordsSource | null
  byline: string | null
  /** There is no transcript yet, and asking YouTube may still bring one. */
  mayBeFetched: boolean
}

/** The lines that are at least partly in the range, or else all of them. */
export function useTranscriptLines(
  youtubeVideoId: string | null,
  range?: TimeRange
): UseQueryResult<TimedLine[]> {
  return useLibraryQuery(
    ['transcript', youtubeVideoId, range?.startMs, range?.endMs],
    async (library) => (youtubeVideoId ? library.transcripts.lines(youtubeVideoId, range) : [])
  )
}

/** Besides reading the status, it moves the video to the front of the queue for captions. */
export function useTranscriptStatus(youtubeVideoId: string | null): TranscriptStatus {
  const isOnline = useIsOnline()
  const question = useConsentQuestion()
  const { consent, isDone, isWaiting, isLookingUp, problem, lookUpNow } = useLookup(
    youtubeVideoId ?? ''
  )
  const { data: source } = useLibraryQuery(['transcriptSource', youtubeVideoId], (library) =>
    library.transcripts.source(youtubeVideoId ?? '')
  )

  function findStage(): Stage {
    if (!youtubeVideoId) return 'unlinked'
    if (source) return 'stored'
    if (source === undefined || consent === undefined) return 'loading'
    if (consent !== 'given') return consent
    if (isLookingUp) return 'fetching'
    if (isDone) return problem ? 'failed' : 'removed'
    if (!isOnline) return 'offline'
    return problem ? 'paused' : 'fetching'
  }

  const stage = findStage()
  const hasProblem = stage === 'failed' || stage === 'paused'
  const isFetching = stage === 'fetching'
  const canLookUp = youtubeVideoId !== null && consent === 'given' && isOnline
  const isDue = canLookUp && source === null && isWaiting
  useEffect(() => {
    if (isDue) lookUpNow()
  }, [isDue, youtubeVideoId, lookUpNow])

  function findAction(): TranscriptStatus['action'] {
    if (stage === 'unasked') return { label: 'Get words', run: () => question.open() }
    if (stage === 'refused') return { label: 'Turn on', run: () => question.open() }
    if (stage === 'removed' && isOnline) return { label: 'Get words', run: () => lookUpNow() }
    return hasProblem && isOnline ? { label: 'Try again', run: () => lookUpNow() } : null
  }

  return {
    source: source ?? null,
    byline: source ? BYLINES[source] : null,
    notice: hasProblem ? problem : NOTICES[stage],
    isFetching,
    mayBeFetched: PENDING_STAGES.includes(stage),
    action: findAction(),
    question
  }
}
