import { foldText } from './fold.ts'

const LEADING_MARKS = /^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u

/** Puts titles in the order of an index: "¿Qué?" under Q, and "Lecture 2" before "Lecture 10". */
export function titleSortKey(title: string): string {
  return foldText(title)
    .replace(LEADING_MARKS, '')
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'))
}
