// Only marks that people leave out when they type. Those of Indic scripts and kana change the word.
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|\u0670|\u0640|\ufe0f/g
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

// What people type in more than one way, and Unicode does not split into a plain form and a mark.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  '–': '-',
  '—': '-',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"'
}
const RESPELT = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g')

// Arabic-Indic, Persian, Devanagari, Bengali and Thai, whose digits NFKC leaves alone.
const OTHER_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯๐๑๒๓๔๕๖๗๘๙'
const OTHER_DIGIT = new RegExp(`[${OTHER_DIGITS}]`, 'g')

const BETWEEN_WORDS = /[\s,、。،]+/
const AROUND_A_WORD = /^["'(«「¿¡]+|["')»」.?!:;]+$/g

export function withWesternDigits(text: string): string {
  return text.replace(OTHER_DIGIT, (digit) => String(OTHER_DIGITS.indexOf(digit) % 10))
}

/** Removes the direction marks and zero-width characters that come along with pasted text. */
export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '')
}

/** The form in which search compares text: no case, accents or width. */
export function foldText(text: string): string {
  return withWesternDigits(withoutInvisibles(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(RESPELT, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .normalize('NFC')
}

/** The folded words of a search. A clip matches when it holds all of them, in any order. */
export function searchWords(search: string): string[] {
  return foldText(search)
    .split(BETWEEN_WORDS)
    .filter(Boolean)
    .map((word) => word.replace(AROUND_A_WORD, '') || word)
}
