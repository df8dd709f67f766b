import type { WordsProgress } from '@cuepin/features/transcripts'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Button, Text } from '@/components/ui'
import { ConsentDialog } from './ConsentDialog'

/** Says that words are on their way, or why they are not, beside the step that would bring them. */
export function TranscriptNotice({ status }: { status: WordsProgress }): ReactNode {
  const { notice, isFetching, action, question } = status
  if (!notice) return null

  return (
    <View className="flex-row items-center gap-3">
      {isFetching && <ActivityIndicator aria-hidden size={16} />}
      <Text aria-live="polite" tone="quiet" className="flex-1">
        {notice}
      </Text>
      {action && (
        <Button label={action.label} variant="plain" className="-mr-2" onPress={action.run} />
      )}
      <ConsentDialog question={question} />
    </View>
  )
}
