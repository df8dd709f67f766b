import { markMatches } from '@cuepin/core'
import type { ReactNode } from 'react'
import { Text } from 'react-native'

/** Words for a `Text`, with those that a search matched picked out. */
export function MarkedText({ text, search }: { text: string; search: string }): ReactNode {
  return markMatches(text, search).map((piece, index) =>
    piece.isMatch ? (
      <Text key={index} className="bg-accent/20 font-semibold text-accentSoft">
        {piece.text}
      </Text>
    ) : (
      piece.text
    )
  )
}
