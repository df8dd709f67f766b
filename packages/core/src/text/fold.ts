// Only marks that people leave out when they type. Those of Indic scripts and kana change the word.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0670|\u0640/g
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

// Letters and quotes that Unicode does not split into a plain one and a mark.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"'
}
const RESPELT = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g')

/** Removes the direction marks and zero-width characters that come along with pasted text. */
export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '')
}

/** The form in which search compares text: no case, accents or width. */
export function foldText(text: string): string {
  return withoutInvisibles(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(RESPELT, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .normalize('NFC')
}

/** The folded words of a search. A clip matches when it holds all of them, in any order. */
export function searchWords(search: string): string[] {
  return foldText(search).split(/\s+/).filter(Boolean)
}
