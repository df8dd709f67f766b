// Only marks that people leave out when they type. Indic vowel signs and kana's marks change the word.
const OPTIONAL_MARKS = new RegExp(
  [
    '[\u0300-\u036f]', // Accents
    '[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7]', // Hebrew points
    '[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]', // Arabic vowel and recitation marks
    '\u0640', // The stroke that stretches an Arabic word
    '[\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc]', // The nukta of each Indic script
    '\ufe0f' // The request to draw a symbol as an emoji
  ].join('|'),
  'g'
)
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
  ٱ: 'ا',
  ہ: 'ه',
  // Hebrew letters that have another form at the end of a word.
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
  // Hindi's two marks for a nasal vowel.
  '\u0901': '\u0902',
  // Malayalam letters that older keyboards write in two parts.
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
  // Quotation marks, and the one inside a Hebrew acronym.
  '\u05f4': '"',
  '“': '"',
  '”': '"'
}
const RESPELT = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g')

// Arabic-Indic, Persian, Devanagari, Bengali and Thai, whose digits NFKC leaves alone.
const OTHER_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯๐๑๒๓๔๕๖๗๘๙'
const OTHER_DIGIT = new RegExp(`[${OTHER_DIGITS}]`, 'g')

const APOSTROPHES = /[‘’`´′\u02b9\u02bb\u02bc\u05f3]/g
const HYPHENS = /[\u2010-\u2015\u2212\u05be\u00b7\u30fb]/g

const KATAKANA = /[\u30a1-\u30f6]/g
const KATAKANA_TO_HIRAGANA = -0x60

export function withWesternDigits(text: string): string {
  return text.replace(OTHER_DIGIT, (digit) => String(OTHER_DIGITS.indexOf(digit) % 10))
}

/** Removes the direction marks and zero-width characters that come along with pasted text. */
export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, '')
}

/** Text without what people type in more than one way: case, accents, width and the kind of kana. */
export function foldText(text: string): string {
  return withWesternDigits(withoutInvisibles(text))
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(HYPHENS, '-')
    .replace(RESPELT, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .normalize('NFC')
}

const LEADING_PUNCTUATION = /^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u

/** Puts titles in the order of an index: "¿Qué?" under Q, and "Lecture 2" before "Lecture 10". */
export function titleSortKey(title: string): string {
  return foldText(title)
    .replace(LEADING_PUNCTUATION, '')
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'))
}
