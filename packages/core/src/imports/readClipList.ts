import { uniqBy } from 'es-toolkit'
import type { ChosenFile } from '../backup/readBackupFile.ts'
import { InputError } from '../errors.ts'
import { createPacer } from '../pacer.ts'
import { decodeText } from '../text/decodeText.ts'
import { NO_TIME, NOT_YOUTUBE, videoLinkIn, type ClipList, type ReadingSteps } from './clipList.ts'
import {
  looksLikeMarkdown,
  markdownLines,
  plainLines,
  splitFrontMatter,
  withoutLogseqSyntax,
  type Line
} from './lines.ts'
import { isOwnMarkdown, readOwnMarkdown } from './readOwnMarkdown.ts'
import { findSheet, readSheet } from './readSheet.ts'
import { readTimeList, TIME_IN_PROSE, TIME_OF_DAY } from './readTimeList.ts'
import { readYiNote } from './readYiNote.ts'
import { withoutLinks } from './timesInLine.ts'

export const MAX_LIST_MEGABYTES = 20

/** The kind of a list is told from this much of its start. */
const HEAD_LENGTH = 20_000
/** Add Clip and the share target take no longer text as a link. */
const LONGEST_LINK_TEXT = 10_000

const STARTS_AS_BACKUP = /^\s*\{\s*"format":\s*"cuepin-backup"/
/** An object, or a list of objects. */
const STARTS_AS_JSON = /^\s*(?:\[\s*)?\{\s*["}]/
/** A heading, front matter, a list, a table, a comment or a fence. */
const STARTS_AS_MARKDOWN = /^(?:#{1,6} |---|[-*|] |<!--|```)/
/** Its group is all that follows a YouTube link at the start of a text. */
const AFTER_LEADING_LINK = /^\s*\S*youtu\S*\s([^]*)/

/**
 * Reads a list of times, Markdown notes, a spreadsheet, or a file from LosslessCut, YiNote or
 * Cuepin. Throws an `InputError` with the cause if it holds no clip.
 */
export function readClipList(text: string, fileName = ''): ClipList {
  const list: ClipList = { clips: [], unreadLines: [] }
  // Takes every step at once, without a pause.
  Array.from(readInSteps(text, fileName, list))
  return list
}

/** `readClipList` for text of any length. It lets taps through, and reports from 0 to 1. */
export async function readLongClipList(
  text: string,
  fileName: string,
  onProgress: (done: number) => void
): Promise<ClipList> {
  const list: ClipList = { clips: [], unreadLines: [] }
  const pace = createPacer()
  for (const done of readInSteps(text, fileName, list)) {
    onProgress(done)
    await pace()
  }
  return list
}

/** The text of a file that is to be read as a list. */
export async function readListFile(file: ChosenFile & { name?: string }): Promise<string> {
  checkSize(file.size)
  if (/\.(?:xlsx?|ods|numbers|docx?|pdf|zip)$/i.test(file.name ?? '')) throw notText()
  return decodeText(await file.bytes())
}

/** Whether text that was given as a link says more than one link can. */
export function holdsClipList(text: string): boolean {
  if (text.length > LONGEST_LINK_TEXT) return true
  // A title before a link may look like a time, but a time after the link is meant as one.
  const afterLink = AFTER_LEADING_LINK.exec(text)?.[1] ?? ''
  return countClips(text) > 1 || countClips(withoutLinks(afterLink)) > 0
}

function countClips(text: string): number {
  try {
    const { clips } = readClipList(text)
    // Some apps share a link twice in one text.
    return uniqBy(clips, (clip) => `${clip.youtubeVideoId} ${clip.startMs}`).length
  } catch {
    return 0
  }
}

function* readInSteps(input: string, fileName: string, list: ClipList): ReadingSteps {
  checkSize(input.length)
  // Empty lines at the top go, and so does a byte-order mark.
  const firstLineStart = input.lastIndexOf('\n', input.search(/\S/)) + 1
  let text = input.slice(firstLineStart).replace(/^\ufeff/, '')
  // Old Mac programs end a line with "\r" alone. The readers deal with "\r\n" a line at a time,
  // because copying a whole long text would hold up the thread.
  if (!text.includes('\n')) text = text.replaceAll('\r', '\n')
  yield 0
  yield* chooseReader(text, fileName, list)
  if (list.clips.length === 0) throw whyNoClips(list)
}

/** The content decides, since a paste has no name and a file can have the wrong one. */
function chooseReader(text: string, fileName: string, list: ClipList): ReadingSteps {
  const head = text.slice(0, HEAD_LENGTH).replaceAll('\r', '')
  if (head.includes('\0')) throw notText()
  if (STARTS_AS_BACKUP.test(head)) {
    throw new InputError('backup', 'That is a Cuepin backup. Open it with Restore, in Settings')
  }
  if (STARTS_AS_JSON.test(head)) return readYiNote(text, list)

  const isNamedAsSheet = /\.[ct]sv$/i.test(fileName)
  const isMarkdown = /\.(?:md|markdown)$/i.test(fileName) || looksLikeMarkdown(head)
  // A sheet's notes can hold Markdown, and Markdown can hold rows, so the first line tells them apart.
  const startsAsMarkdown = isMarkdown && !isNamedAsSheet && STARTS_AS_MARKDOWN.test(head)
  const sheet = startsAsMarkdown ? null : findSheet(head, isNamedAsSheet)
  if (sheet) return readSheet(text, sheet, list)
  if (isOwnMarkdown(head)) return readOwnMarkdown(text, list)
  return readTimeList(isMarkdown ? noteLines(text) : plainLines(text), list)
}

/** Of the front matter only a video's link counts, since its dates hold times of day. */
function* noteLines(markdown: string): Iterable<Line> {
  const { frontMatter, body } = splitFrontMatter(markdown)
  for (const [address] of frontMatter.matchAll(/https?:[^\s"']+/g)) {
    if (videoLinkIn(address)) yield { text: address, depth: 0, namesVideo: true, done: 0 }
  }
  yield* withoutLogseqSyntax(markdownLines(plainLines(body)))
}

function whyNoClips({ unreadLines }: ClipList): InputError {
  const reasonsForNoTime = [NO_TIME, TIME_IN_PROSE, TIME_OF_DAY]
  const refused = unreadLines.find(({ reason }) => !reasonsForNoTime.includes(reason))
  if (refused?.reason === NOT_YOUTUBE) {
    return new InputError('not-youtube', 'The links in this list are not to YouTube videos')
  }
  if (refused) {
    const message = `Cuepin could not read “${refused.text}”. ${refused.reason}`
    return new InputError('unreadable', message)
  }
  return new InputError(
    'no-times',
    'There are no video times here. Each clip needs a line that starts with a time, such as 12:04, or a link with one'
  )
}

function checkSize(size: number): void {
  if (size <= MAX_LIST_MEGABYTES * 1e6) return
  throw new InputError(
    'too-large',
    `That list is over ${MAX_LIST_MEGABYTES} MB. Import it in parts`
  )
}

function notText(): InputError {
  return new InputError(
    'not-text',
    'That file is not plain text. Save a spreadsheet as “CSV UTF-8”, and unpack a zip first'
  )
}
