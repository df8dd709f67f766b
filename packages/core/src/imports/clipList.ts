import { InputError } from '../errors.ts'
import { parseVideoLink, type VideoLink } from '../links/parseVideoLink.ts'
import { MAX_NOTE_CHARACTERS } from '../notes/note.ts'
import { countOf, fitsCharacters, onOneLine, storableText } from '../text/characters.ts'

const MAX_LIST_LINES = 50_000
export const NOT_YOUTUBE = 'Its link is not to a YouTube video'
export const NO_TIME = 'It has no time'

const LONGEST_SHOWN_LINE = 300

/** A clip as a list states it. Null is for what the list does not say. */
export interface ListedClip {
  youtubeVideoId: string | null
  startMs: number
  endMs: number | null
  /** Plain text. */
  note: string
  /** The video's. */
  title?: string
  channel?: string
}

export interface UnreadLine {
  text: string
  reason: string
}

export interface ClipList {
  /** In the input's order. */
  clips: ListedClip[]
  unreadLines: UnreadLine[]
}

/**
 * A reader adds to a `ClipList`. After each small step it yields how much is done, from 0 to 1, so
 * that its caller can pause.
 */
export type ReadingSteps = Iterable<number>

/** Adds the clip, or else its line with the reason why it cannot be a clip. */
export function addClip(list: ClipList, clip: ListedClip, line: string): void {
  const note = clip.note.trim()
  if (clip.endMs !== null && clip.endMs < clip.startMs) {
    addUnread(list, line, 'It ends before it starts')
  } else if (!fitsCharacters(note, MAX_NOTE_CHARACTERS)) {
    addUnread(list, line, `Its note is over ${countOf(MAX_NOTE_CHARACTERS, 'character')}`)
  } else {
    // Some programs write a marker as a range of no length.
    list.clips.push({ ...clip, note, endMs: clip.endMs === clip.startMs ? null : clip.endMs })
    checkLineCount(list.clips.length)
  }
}

export function addUnread(list: ClipList, line: string, reason: string): void {
  const text = storableText(onOneLine(line.slice(0, LONGEST_SHOWN_LINE)))
  if (text) list.unreadLines.push({ text, reason })
  checkLineCount(list.unreadLines.length)
}

export function checkLineCount(count: number): void {
  if (count <= MAX_LIST_LINES) return
  const limit = countOf(MAX_LIST_LINES, 'line')
  throw new InputError('too-large', `That list is over ${limit}. Import it in parts`)
}

/** Null unless the text leads to one YouTube video. */
export function videoLinkIn(text: string): VideoLink | null {
  try {
    return parseVideoLink(text)
  } catch {
    return null
  }
}
