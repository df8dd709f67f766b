import type { FullClip } from '@cuepin/core'
import { useSpokenWords, WHAT_IS_SENT } from '@cuepin/hooks/summaries'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Button, Card, Section, showError, showToast, Text } from '@/components/ui'
import { useServices } from '@/services/services'
import { FoldedText } from './FoldedText'
import { PasteWordsButton } from './PasteWordsButton'

export function SpokenWordsSection({ clip }: { clip: FullClip }): ReactNode {
  const { clipboard } = useServices()
  const words = useSpokenWords(clip)

  function copyQuote(): void {
    clipboard.copy(words.quote()).then(() => showToast('Quote copied'), showError)
  }

  return (
    <Section title="Spoken words">
      <Card>
        {words.text !== '' && (
          <>
            <FoldedText text={words.text} />
            <Text variant="meta" tone="quiet">
              {words.byline}
            </Text>
          </>
        )}
        {words.notice && (
          <View className="flex-row items-center gap-3">
            {words.isFetching && <ActivityIndicator aria-hidden size={16} />}
            <Text aria-live="polite" tone="quiet" className="flex-1">
              {words.notice}
            </Text>
          </View>
        )}
        {words.isFetching && (
          <Text variant="meta" tone="quiet">
            {WHAT_IS_SENT.spokenWords}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2">
          {words.text !== '' && (
            <Button
              label="Copy quote"
              icon="copy"
              variant="secondary"
              className="grow"
              onPress={copyQuote}
            />
          )}
          <PasteWordsButton clipId={clip.id} savedText={words.text} onSave={words.paste} />
        </View>
      </Card>
    </Section>
  )
}
