import type { WordsSource } from '@cuepin/core'
import { HOW_TO_ADD_A_TRANSCRIPT, useTranscriptInput } from '@cuepin/features/transcripts'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Banner, Button, Sheet, showError, showUndo, Text } from '@/components/ui'
import { useServices } from '@/services/services'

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
      <Sheet title="The video’s transcript" isOpen={isOpen} onClose={close}>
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
          label="Choose a file"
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
