import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'

// With the u flag a surrogate pair is one character, so the range matches only a lone half.
const UNSTORABLE = /[\0\ud800-\udfff]/gu

/** Removes NUL and lone surrogates, which PostgreSQL refuses and nobody can see. */
export function storableText(text: string): string {
  return text.replace(UNSTORABLE, '')
}

/** Counts what a person sees as characters: a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text)
}

export function fitsCharacters(text: string, most: number): boolean {
  return text.length <= most || countCharacters(text) <= most
}

export function firstCharacters(text: string, most: number): string {
  if (text.length <= most) return text
  const characters: string[] = []
  for (const character of splitGraphemes(text)) {
    if (characters.length >= most) break
    characters.push(character)
  }
  return characters.join('')
}

export function lastCharacters(text: string, most: number): string {
  return text.length <= most ? text : [...splitGraphemes(text)].slice(-most).join('')
}

/** "1 clip", "2,500 clips". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`
}

export function onOneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}
