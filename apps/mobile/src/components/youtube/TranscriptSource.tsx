import type { WordsSource } from '@cuepin/core'
import { CHOOSE_A_FILE } from '@cuepin/features/exports'
import {
  HOW_TO_ADD_A_TRANSCRIPT,
  TRANSCRIPT_INPUT_TITLE,
  useTranscriptInput,
  useTranscriptStatus,
  type WordsStatus
} from '@cuepin/features/transcripts'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Banner, Button, Card, Sheet, showError, showUndo, Text } from '@/components/ui'
import { useServices } from '@/services/services'
import { ConsentDialog } from './Consent'

/** Where a video's transcript is from, or why it has none and how to get one. */
export function TranscriptSource({ youtubeVideoId }: { youtubeVideoId: string | null }): ReactNode {
  const status = useTranscriptStatus(youtubeVideoId)
  const button = youtubeVideoId && (
    <TranscriptButton youtubeVideoId={youtubeVideoId} source={status.source} />
  )

  if (status.source) {
    return (
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="meta" tone="quiet" className="shrink">
          {status.byline}
        </Text>
        {button}
      </View>
    )
  }
  if (!status.notice) return null
  return (
    <Card>
      <TranscriptNotice status={status} />
      {button}
    </Card>
  )
}

/** Says that words are on their way, or why they are not, beside the step that would bring them. */
export function TranscriptNotice({ status }: { status: WordsStatus }): ReactNode {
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

interface TranscriptProps {
  youtubeVideoId: string
  /** Where the video's present transcript is from, if it has one. */
  source: WordsSource | null
}

export function TranscriptButton(props: TranscriptProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const open = (): void => setIsOpen(true)
  const close = (): void => setIsOpen(false)

  return (
    <>
      {props.source ? (
        <Button
          label="Replace"
          accessibilityLabel="Replace transcript"
          variant="plain"
          onPress={open}
        />
      ) : (
        <Button
          label="Add transcript"
          icon="file-text"
          variant="secondary"
          className="grow"
          onPress={open}
        />
      )}
      <Sheet title={TRANSCRIPT_INPUT_TITLE} isOpen={isOpen} onClose={close}>
        <TranscriptChoices {...props} onDone={close} />
      </Sheet>
    </>
  )
}

// There is no text field, since one that holds hours of speech would stall the phone.
function TranscriptChoices({
  youtubeVideoId,
  source,
  onDone
}: TranscriptProps & { onDone: () => void }): ReactNode {
  const { clipboard, files } = useServices()
  const input = useTranscriptInput(youtubeVideoId, { pickFile: files.pick, showUndo, onDone })

  return (
    <>
      <Text tone="quiet">{HOW_TO_ADD_A_TRANSCRIPT}</Text>
      {input.problem && <Banner icon="alert-circle" tone="danger" message={input.problem} />}
      <View className="gap-2">
        <Button
          label="Paste from clipboard"
          icon="clipboard"
          loading={input.isSaving}
          onPress={() => void clipboard.paste().then(input.paste, showError)}
        />
        <Button
          label={CHOOSE_A_FILE}
          icon="folder"
          variant="secondary"
          disabled={input.isSaving}
          onPress={input.chooseFile}
        />
        {source === 'pasted' && (
          <Button label="Remove transcript" variant="plainDanger" onPress={input.remove} />
        )}
      </View>
    </>
  )
}
