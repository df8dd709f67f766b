import { markMatches } from '@cuepin/core'
import type { ReactNode } from 'react'

/** A text with the words that a search matched picked out. */
export function MarkedText({ text, search }: { text: string; search: string }): ReactNode {
  return markMatches(text, search).map((piece, index) =>
    piece.isMatch ? (
      <mark key={index} className="bg-accent/20 font-semibold text-accentSoft">
        {piece.text}
      </mark>
    ) : (
      piece.text
    )
  )
}
