import { uniqBy } from 'es-toolkit'
import { withoutInvisibles } from './fold.ts'
import { searchableText } from './search.ts'

// Persian and Indic words hold zero-width joiners.
const NAME = String.raw`(?:[\p{L}\p{M}\p{N}_-]|\u200c|\u200d)*`

// "C#" and "F#m" hold no tag. A tag may follow another, or a word of a script that has no spaces.
const TAGS_IN_A_ROW = String.raw`(?<![A-Za-z\d])(?:[#＃]${NAME})+`
const TAGS_ANYWHERE = new RegExp(TAGS_IN_A_ROW, 'gu')
const TAGS_AT_THE_END = new RegExp(`${TAGS_IN_A_ROW}$`, 'u')

const HASH = /[#＃]/
const LINK = /(?:https?:\/\/|www\.)\S+/gi
const MOST_SUGGESTIONS = 8

/** Two spellings are the same tag when these are equal. */
export function tagKey(name: string): string {
  return withoutInvisibles(name).normalize('NFKC').toLowerCase()
}

/** The tags in a note's text, as they were written and without the "#". "#1" is not a tag. */
export function tagsOf(text: string): string[] {
  const rows = text.replace(LINK, ' ').match(TAGS_ANYWHERE) ?? []
  const names = rows
    .flatMap((row) => row.split(HASH))
    .map((name) => name.replace(/-+$/, ''))
    .filter((name) => /\p{L}/u.test(name))
  return uniqBy(names, tagKey)
}

/** The start of a tag, with its "#", if the text before the caret ends in one. */
export function unfinishedTag(beforeCaret: string): string | null {
  const row = TAGS_AT_THE_END.exec(beforeCaret.replace(LINK, ' '))?.[0]
  return row?.match(/[#＃][^#＃]*$/)?.[0] ?? null
}

/** The known tags that an unfinished one could become, in the order given. */
export function suggestTags(known: string[], unfinished: string): string[] {
  const typed = searchableText(unfinished.slice(1))
  return known.filter((name) => searchableText(name).startsWith(typed)).slice(0, MOST_SUGGESTIONS)
}
