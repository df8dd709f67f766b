import { uniqBy } from 'es-toolkit'
import { withoutInvisibles } from './fold.ts'
import { searchableText } from './search.ts'

// An apostrophe belongs to "#l’été" and "#пам’ять", but the tag in "the #exam's date" is "exam".
const INNER_APOSTROPHE = String.raw`(?<=\p{L})['’\u05f3\u05f4](?!s\b)(?=\p{L})`

/** Letters, digits, "_" and "-", and the zero-width joiners that Persian and Indic words hold. */
const NAME = String.raw`(?:[\p{L}\p{M}\p{N}_-]|\u200c|\u200d|${INNER_APOSTROPHE})*`

// "C#" and "Ré#m" hold no tag. A tag may follow another, or a word of a script that has no spaces.
const TAGS_IN_A_ROW = String.raw`(?<![A-Za-z\d\u00c0-\u058f])(?:[#＃]${NAME})+`
const TAGS_ANYWHERE = new RegExp(TAGS_IN_A_ROW, 'gu')
const TAGS_AT_THE_END = new RegExp(`${TAGS_IN_A_ROW}$`, 'u')

const LAST_TAG = /[#＃][^#＃]*$/
const HASH = /[#＃]/
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g
const LINK = /(?:https?:\/\/|www\.)\S+/gi
const MOST_SUGGESTIONS = 8

/** Two spellings are the same tag when these are equal. */
export function tagKey(name: string): string {
  return withoutInvisibles(name)
    .normalize('NFKC')
    .replace(/[’\u02bc]/g, "'")
    .replaceAll('İ', 'i')
    .toLowerCase()
}

/** The tags in a note's text, as they were written and without the "#". "#1" is not a tag. */
export function tagsOf(text: string): string[] {
  const rows = text.replace(LINK, ' ').replace(DIRECTION_MARKS, '').match(TAGS_ANYWHERE) ?? []
  const names = rows
    .flatMap((row) => row.split(HASH))
    .map((name) => name.replace(/-+$/, ''))
    .filter((name) => /\p{L}/u.test(name))
  return uniqBy(names, tagKey)
}

/** The start of a tag, with its "#", if the text before the caret ends in one. */
export function unfinishedTag(beforeCaret: string): string | null {
  const row = TAGS_AT_THE_END.exec(beforeCaret.replace(LINK, ' '))?.[0]
  return row?.match(LAST_TAG)?.[0] ?? null
}

/** The known tags that an unfinished one could become, in the order given. */
export function suggestTags(known: string[], unfinished: string): string[] {
  const typed = searchableText(unfinished.slice(1))
  return known.filter((name) => searchableText(name).startsWith(typed)).slice(0, MOST_SUGGESTIONS)
}
