import { useIsOnline } from '../account/useIsOnline.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import type { WordsProgress } from './useTranscript.ts'
import { useLookup } from '../youtube/useLookup.ts'
import { useConsentQuestion } from '../youtube/useYouTubeConsent.ts'

/** For a video with no link: whether Cuepin is about to find one, and with it the words. */
export function useLinkProgress(videoId: string): WordsProgress {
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
