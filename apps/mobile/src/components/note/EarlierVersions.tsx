import { noteText, type NoteVersion } from '@cuepin/core'
import {
  CLEAR_NOTE_VERSIONS,
  describeVersionTime,
  NO_NOTE_VERSIONS,
  REPLACE_UNSAVED_NOTE,
  useNoteVersions
} from '@cuepin/features/editor'
import type { LibraryClip } from '@cuepin/library'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  LoadingState,
  showError,
  showToast,
  Text
} from '@/components/ui'
import { useServices } from '@/services/services'
import { FormattedNote } from './FormattedNote'

interface EarlierVersionsProps {
  clip: LibraryClip
  hasUnsavedNote: boolean
  onRestore: (note: string) => void
}

export function EarlierVersions({
  clip,
  hasUnsavedNote,
  onRestore
}: EarlierVersionsProps): ReactNode {
  const { versions, problem, retry, clear } = useNoteVersions(clip)
  const [noteToRestore, setNoteToRestore] = useState<string | null>(null)

  if (!versions) return <LoadingState />
  if (versions.length === 0 && !problem) return <Text tone="quiet">{NO_NOTE_VERSIONS}</Text>

  return (
    <>
      {problem && (
        <Banner
          icon="cloud-off"
          tone="warning"
          message={problem}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {versions.map((version) => (
        <Version
          key={version.note}
          version={version}
          onRestore={hasUnsavedNote ? setNoteToRestore : onRestore}
        />
      ))}
      {!problem && <ClearButton onClear={clear} />}
      {noteToRestore !== null && (
        <ConfirmDialog
          isOpen
          {...REPLACE_UNSAVED_NOTE}
          actions={[
            {
              label: REPLACE_UNSAVED_NOTE.confirmLabel,
              variant: 'danger',
              onPress: () => onRestore(noteToRestore)
            }
          ]}
          onCancel={() => setNoteToRestore(null)}
        />
      )}
    </>
  )
}

interface VersionProps {
  version: NoteVersion
  onRestore: (note: string) => void
}

function Version({ version: { note, writtenAt }, onRestore }: VersionProps): ReactNode {
  const { clipboard } = useServices()

  function copy(): void {
    clipboard.copy(noteText(note)).then(() => showToast('Note copied'), showError)
  }

  return (
    <Card className="gap-1 bg-raised pb-1">
      <Text variant="meta" tone="quiet">
        {describeVersionTime(writtenAt)}
      </Text>
      <FormattedNote note={note} />
      <View className="-mr-3 flex-row justify-end">
        <Button label="Copy" variant="plain" onPress={copy} />
        <Button label="Restore" variant="plain" onPress={() => onRestore(note)} />
      </View>
    </Card>
  )
}

function ClearButton({ onClear }: { onClear: () => void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false)

  function clear(): void {
    setIsAsking(false)
    onClear()
  }

  return (
    <>
      <Button
        label={CLEAR_NOTE_VERSIONS.buttonLabel}
        variant="plainDanger"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        {...CLEAR_NOTE_VERSIONS}
        isOpen={isAsking}
        actions={[{ label: CLEAR_NOTE_VERSIONS.confirmLabel, variant: 'danger', onPress: clear }]}
        onCancel={() => setIsAsking(false)}
      />
    </>
  )
}
