import type { StyledText } from '@cuepin/core'
import type { ReactNode } from 'react'
import { Text as Span, View } from 'react-native'
import { Text } from '@/components/ui'

/** Keeps a reference's parts in order when it starts with an Arabic or Hebrew name. */
const LEFT_TO_RIGHT_MARK = '\u200e'

interface CitationCardProps {
  name: string
  paragraphs: StyledText[]
  action?: ReactNode
}

export function CitationCard({ name, paragraphs, action }: CitationCardProps): ReactNode {
  return (
    <View className="rounded-lg border border-line bg-page">
      <View className="min-h-control flex-row items-center pl-card">
        <Text role="heading" variant="label" tone="quiet" className="flex-1">
          {name}
        </Text>
        {action}
      </View>
      <View className="gap-3 px-card pb-card">
        {paragraphs.map((runs, line) => (
          <Text key={line}>
            {LEFT_TO_RIGHT_MARK}
            {runs.map(({ text, isItalic }, index) =>
              isItalic ? (
                <Span key={index} className="italic">
                  {text}
                </Span>
              ) : (
                text
              )
            )}
          </Text>
        ))}
      </View>
    </View>
  )
}
