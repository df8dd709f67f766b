import { derivedId } from '../model/ids.ts'
import { pastedText, type SpokenWords } from '../model/spokenWords.ts'
import { isSamePassage, type Passage, type Summary } from '../model/summary.ts'
import type { TimeRange } from '../time/range.ts'

interface ClipWithWords extends TimeRange {
  video: { youtubeVideoId: string | null }
  spokenWords: SpokenWords | null
}

/**
 * The clip's words, with the video and range that they are of. Null if it has none, or only the
 * captions of a video that it was linked to before.
 */
export function wordsOfClip({ spokenWords, video }: ClipWithWords): SpokenWords | null {
  if (!spokenWords?.text) return null
  if (spokenWords.source === 'pasted') {
    // Words that were pasted before the clip had a link are of whichever video it turns out to be.
    return { ...spokenWords, youtubeVideoId: spokenWords.youtubeVideoId ?? video.youtubeVideoId }
  }
  return spokenWords.youtubeVideoId === video.youtubeVideoId ? spokenWords : null
}

/** Whether words or a summary are of the clip's present video and range. */
export function fitsClip(passage: Passage, { video, startMs, endMs }: ClipWithWords): boolean {
  return isSamePassage(passage, { youtubeVideoId: video.youtubeVideoId, startMs, endMs })
}

/** Whether a transcript would give the clip words that it lacks, or that fit it better. */
export function needsTranscript(clip: ClipWithWords): boolean {
  if (!clip.video.youtubeVideoId || pastedText(clip.spokenWords)) return false
  const words = wordsOfClip(clip)
  return !words || !fitsClip(words, clip)
}

export function hashOfWords(text: string): string {
  return derivedId('words', text)
}

export function isSummaryOutOfDate(summary: Summary, clip: ClipWithWords): boolean {
  if (!fitsClip(summary, clip)) return true
  const words = wordsOfClip(clip)
  if (summary.wordsHash) return summary.wordsHash !== hashOfWords(words?.text ?? '')
  // A summary from 0.1.0 does not record its words, but a later paste has surely changed them.
  return words?.source === 'pasted' && words.updatedAt > summary.updatedAt
}
