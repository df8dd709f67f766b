import { countOf, matchingWords, noteText, onOneLine, tagsOf } from '@cuepin/core'
import type { LibraryClip, ListedVideo } from '@cuepin/library'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'

const MOST_TAGS_ON_A_ROW = 6
const MINUTE_MS = 60_000

export const NO_CLIPS_YET = 'No clips yet'

export const NO_CLIPS_ON_BOARD = 'No clips here'

/** The buttons and menu entries around a list of clips. */
export const LIST_LABELS = {
  addClip: 'Add a clip',
  showAll: 'Show all clips',
  goToVideo: 'Go to the video',
  moveToBoard: 'Move to a board',
  backToLibrary: 'Back to Library'
}

export const ERROR_TITLES = { loadFailed: 'That did not load', crashed: 'Something went wrong' }

export const SORT_LABELS = { newest: 'Newest', title: 'Video title', board: 'Board order' }

export const NO_MATCHES = {
  title: 'No matches',
  message: 'Search looks in titles, channels, notes, summaries and spoken words.'
}

/** What a screen reader says for the button that opens a clip's or a board's menu. */
export function menuLabel(name: string): string {
  return `Options for ${name}`
}

/** The tags that a clip's row has room for. */
export function rowTagsOf({ note }: LibraryClip): string[] {
  return tagsOf(noteText(note)).slice(0, MOST_TAGS_ON_A_ROW)
}

export interface Excerpt {
  /** Such as "Spoken: ". Blank for the start of the note, which shows when no words matched. */
  prefix: string
  text: string
}

/** The words that a clip's row shows. */
export function excerptOf(clip: LibraryClip, search: string): Excerpt {
  const words = matchingWords(clip, search)
  if (words) return { prefix: `${words.source}: `, text: words.text }
  return { prefix: '', text: onOneLine(noteText(clip.note)) }
}

/** "13 clips", or "3 of 13 clips" where the list leaves some out. */
export function clipCountLabel({ clipCount, matchCount }: ListedVideo): string {
  const all = countOf(clipCount, 'clip')
  return matchCount < clipCount ? `${matchCount} of ${all}` : all
}

export function lastClippedLabel({ lastClippedAt }: ListedVideo): string {
  const now = Date.now()
  if (now - lastClippedAt < MINUTE_MS) return 'Clipped just now'
  return `Clipped ${formatDistanceStrict(lastClippedAt, now, { addSuffix: true })}`
}
