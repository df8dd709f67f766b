import {
  awaitsCaptions,
  describeFailure,
  formatRange,
  pastedText,
  quoteClip,
  withoutTranscriptTimes,
  type FullClip
} from '@cuepin/core'
import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { useIsOnline } from '../account/useIsOnline.ts'
import { useCitationStyle } from '../exports/useCitationStyle.ts'
import { useServerFeatures } from './useServerFeatures.ts'

const FIRST_POLL_MS = 2000
const SLOWEST_POLL_MS = 30_000

export interface SpokenWordsView {
  /** Blank when there are none. */
  text: string
  /** Where the text came from and which range it covers. */
  byline: string | null
  /** Why there are no words, or none yet for the clip's current range. */
  notice: string | null
  /** The server is fetching the captions. */
  isFetching: boolean
  /** The text in quotation marks, with its citation. */
  quote: () => string
  /** Saves the person's own text, or throws an `InputError`. Blank text goes back to captions. */
  paste: (text: string) => Promise<void>
}

export function useSpokenWords(clip: FullClip): SpokenWordsView {
  const { library } = useAccount()
  const { style } = useCitationStyle()
  const isOnline = useIsOnline()
  const features = useServerFeatures()
  const canSync = useStore(library.sync.status, ({ problem }) => isOnline && problem === null)

  const { video, spokenWords } = clip
  const isPasted = pastedText(spokenWords) !== ''
  // Captions of the video that the clip was linked to before are not shown at all.
  const words =
    isPasted || spokenWords?.youtubeVideoId === video.youtubeVideoId ? spokenWords : null
  const { startMs, endMs } = words ?? clip
  const isTrimmedSince = startMs !== clip.startMs || endMs !== clip.endMs

  const isAwaited = video.youtubeVideoId !== null && awaitsCaptions(words, { ...video, ...clip })
  const isFetching = isAwaited && features.youtube && canSync
  useSyncWhile(isFetching, [clip.id, clip.updatedAt])

  function findNotice(): string | null {
    if (isPasted) return isTrimmedSince ? 'The clip’s times have changed since.' : null
    if (!video.youtubeVideoId) return 'Add the link to get the captions, or paste the words.'
    if (!isAwaited) return words?.errorCode ? describeFailure(words.errorCode) : null
    if (!features.youtube) return describeFailure('youtube-off')
    return canSync ? 'Getting the captions…' : 'The captions come once this clip can sync.'
  }

  const origin = isPasted ? 'Pasted by you for' : 'From the captions of'
  return {
    text: words?.text ?? '',
    byline: words?.text ? `${origin} ${formatRange(words)}` : null,
    notice: findNotice(),
    isFetching,
    // The citation names the range that the words are from, even if the clip was trimmed since.
    quote: () => quoteClip({ ...clip, startMs, endMs }, style),
    paste: (text) => library.clips.pasteSpokenWords(clip.id, withoutTranscriptTimes(text))
  }
}

/** Pulls again and again, ever more slowly, for a row that the server is still making. */
function useSyncWhile(isWaiting: boolean, key: readonly unknown[]): void {
  const { library } = useAccount()
  useQuery({
    queryKey: ['syncWhile', ...key],
    queryFn: () => library.sync.runDue().then(() => null),
    enabled: isWaiting,
    refetchInterval: ({ state }) => Math.min(FIRST_POLL_MS * state.dataUpdateCount, SLOWEST_POLL_MS)
  })
}
