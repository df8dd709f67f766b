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

export function Problem({ children }: { children: ReactNode }): ReactNode {
  if (!children) return null
  return (
    <p role="alert" className="text-meta text-danger">
      {children}
    </p>
  )
}

export function Hint({ children }: { children: ReactNode }): ReactNode {
  return children ? <p className="users-text text-meta text-quiet">{children}</p> : null
}

export function Kbd({ children }: { children: string }): ReactNode {
  return (
    <kbd className="rounded-sm border bg-raised px-1.5 py-0.5 font-sans text-meta font-semibold text-ink">
      {children}
    </kbd>
  )
}
