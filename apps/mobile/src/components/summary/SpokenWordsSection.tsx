import type { FullClip } from '@cuepin/core'
import { useHasDraft } from '@cuepin/features/drafts'
import { useSpokenWords, WORDS_STILL_FIT } from '@cuepin/features/transcripts'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Button, Card, FoldedText, Section, showError, showToast, Text } from '@/components/ui'
import { TranscriptButton, TranscriptNotice } from '@/components/youtube/TranscriptSource'
import { useServices } from '@/services/services'
import { WordsSheet } from './WordsSheet'

export function SpokenWordsSection({ clip }: { clip: FullClip }): ReactNode {
  const { clipboard } = useServices()
  const words = useSpokenWords(clip)
  const [isEditing, setIsEditing] = useState(useHasDraft('words', clip.id))
  const { quote, keep, videoToTranscribe } = words

  function copyQuote(text: string): void {
    clipboard.copy(text).then(() => showToast('Quote copied'), showError)
  }

  const status = words.isOutOfDate && (
    <Text variant="meta" tone="warning" className="font-semibold">
      Out of date
    </Text>
  )

  return (
    <Section title="Spoken words" trailing={status}>
      <Card>
        {words.text !== '' && (
          <>
            <FoldedText text={words.text} />
            <Text variant="meta" tone="quiet">
              {words.byline}
            </Text>
          </>
        )}
        <TranscriptNotice status={words} />
        <View className="flex-row flex-wrap gap-2">
          {quote && (
            <Button
              label="Copy quote"
              icon="copy"
              variant="secondary"
              className="grow"
              onPress={() => copyQuote(quote())}
            />
          )}
          <Button
            label={words.editLabel}
            icon={words.text ? 'edit-2' : 'clipboard'}
            variant="secondary"
            className="grow"
            onPress={() => setIsEditing(true)}
          />
          {keep && (
            <Button
              label={WORDS_STILL_FIT}
              icon="check"
              variant="secondary"
              className="grow"
              onPress={() => void keep().catch(showError)}
            />
          )}
          {videoToTranscribe && (
            <TranscriptButton youtubeVideoId={videoToTranscribe} source={null} />
          )}
        </View>
      </Card>
      <WordsSheet
        clipId={clip.id}
        savedText={words.text}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Section>
  )
}
