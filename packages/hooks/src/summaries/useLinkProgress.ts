import { useIsOnline } from '../account/useIsOnline.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import type { WordsProgress } from '../transcripts/useTranscript.ts'
import { useLookup } from '../youtube/useLookup.ts'
import { useConsentQuestion } from '../youtube/useYouTubeConsent.ts'

/** For a video with no link: whether Cuepin is about to find one, and with it the words. */
export function useLinkProgress(videoId: string): WordsProgress {
  const isOnline = useIsOnline()
  const question = useConsentQuestion()
  const { consent, isDone, problem, askNow } = useLookup(videoId)
  const { data: mayBeFound } = useLibraryQuery(['mayBeFound', videoId], (library) =>
    library.youtubeLookups.mayBeFound(videoId)
  )
  const atRest = { isFetching: false, action: null, question }

  if (!mayBeFound || isDone || (consent !== 'given' && consent !== 'unasked')) {
    return { ...atRest, notice: 'Add the link to get the captions, or paste the words.' }
  }
  if (consent === 'unasked') {
    const action = { label: 'Get words', run: () => question.open() }
    return { ...atRest, notice: 'Cuepin can find this video’s link and words.', action }
  }
  if (!isOnline) return { ...atRest, notice: 'The link and the words come once you are online.' }
  if (problem) {
    return { ...atRest, notice: problem, action: { label: 'Try again', run: () => askNow() } }
  }
  return { ...atRest, notice: 'Looking for the video on YouTube…', isFetching: true }
}
