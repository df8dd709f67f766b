import {
  describeFailure,
  fitsClip,
  formatRange,
  needsTranscript,
  quoteClip,
  wordsOfClip,
  type FullClip,
  type SpokenWords,
  type WordsSource
} from '@cuepin/core'
import { useAccount, useIsOnline } from '../account/AccountProvider.tsx'
import { useCitationStyle } from '../exports/useCitationStyle.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import { useLookup } from '../youtube/useLookup.ts'
import { useConsentQuestion } from '../youtube/useYouTubeConsent.ts'
import { useTranscriptStatus, type WordsStatus } from './useTranscript.ts'

export const PASTE_WORDS = 'Paste words'

/** The label of the button that calls `keep`. */
export const WORDS_STILL_FIT = 'They still fit'

export interface SpokenWordsView extends WordsStatus {
  /** Blank when there are none. */
  text: string
  /** Where the text came from and which range it covers. */
  byline: string | null
  /** The text is of another range or video than the clip now has. */
  isOutOfDate: boolean
  editLabel: string
  /** The text in quotation marks, with its citation. Null if there is none that can be cited. */
  quote: (() => string) | null
  /** Says that pasted words still fit the clip. Null unless they are out of date. */
  keep: (() => Promise<void>) | null
  /** The video that could be given a transcript, if it has none and none is on its way. */
  videoToTranscribe: string | null
}

export function useSpokenWords(clip: FullClip): SpokenWordsView {
  const { library } = useAccount()
  const { style } = useCitationStyle()
  const { youtubeVideoId } = clip.video
  const transcript = useTranscriptStatus(youtubeVideoId)
  const link = useLinkProgress(clip.video.id)

  const words = wordsOfClip(clip)
  const isPasted = words?.source === 'pasted'
  const isOutOfDate = words !== null && !fitsClip(words, clip)
  const isOfThisVideo = words?.youtubeVideoId === youtubeVideoId
  const awaitsTranscript = needsTranscript(clip) && transcript.notice !== null

  /** What the words wait for, if anything. */
  function findAwaited(): WordsStatus | null {
    if (awaitsTranscript) return transcript
    return youtubeVideoId || isPasted ? null : link
  }
  const awaited = findAwaited()

  function findNotice(): string | null {
    if (isPasted && !isOfThisVideo) return 'These words were pasted when the clip had another link.'
    if (isPasted) return isOutOfDate ? 'The clip’s times have changed since.' : null
    if (awaited) return awaited.notice
    const errorCode = transcript.source && clip.spokenWords?.errorCode
    return errorCode ? describeFailure(errorCode) : null
  }

  // The citation names the range that the words are from, even if the clip was trimmed since.
  const quote = ({ startMs, endMs }: SpokenWords): string =>
    quoteClip({ ...clip, startMs, endMs }, style)

  return {
    text: words?.text ?? '',
    byline: words && bylineOf(words, transcript.source),
    isOutOfDate,
    editLabel: words ? 'Edit words' : PASTE_WORDS,
    notice: findNotice(),
    isFetching: awaited?.isFetching ?? false,
    action: awaited?.action ?? null,
    question: (awaited ?? transcript).question,
    quote: words && isOfThisVideo ? () => quote(words) : null,
    keep:
      isPasted && isOutOfDate ? () => library.clips.pasteSpokenWords(clip.id, words.text) : null,
    videoToTranscribe: awaitsTranscript && !transcript.isFetching ? youtubeVideoId : null
  }
}

function bylineOf(words: SpokenWords, transcriptSource: WordsSource | null): string {
  const range = formatRange(words)
  if (words.source === 'pasted') return `Pasted by you for ${range}`
  if (transcriptSource === 'pasted') return `From your transcript of ${range}`
  return `From the captions of ${range}`
}

/** For a video with no link: whether Cuepin is about to find one, and with it the words. */
function useLinkProgress(videoId: string): WordsStatus {
  const isOnline = useIsOnline()
  const question = useConsentQuestion()
  const { consent, isDone, problem, lookUpNow } = useLookup(videoId)
  const { data: mayBeFound } = useLibraryQuery(['mayBeFound', videoId], (library) =>
    library.youtubeLookups.mayBeFound(videoId)
  )
  const idle = { isFetching: false, action: null, question }

  if (!mayBeFound || isDone || (consent !== 'given' && consent !== 'unasked')) {
    return { ...idle, notice: 'Add the link to get the captions, or paste the words.' }
  }
  if (consent === 'unasked') {
    const action = { label: 'Get words', run: () => question.open() }
    return { ...idle, notice: 'Cuepin can find this video’s link and words.', action }
  }
  if (!isOnline) return { ...idle, notice: 'The link and the words come once you are online.' }
  if (problem) {
    return { ...idle, notice: problem, action: { label: 'Try again', run: () => lookUpNow() } }
  }
  return { ...idle, notice: 'Looking for the video on YouTube…', isFetching: true }
}
