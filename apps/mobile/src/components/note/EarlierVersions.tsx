import { noteText, type NoteVersion } from '@cuepin/core'
import { CLEAR_NOTE_VERSIONS, NO_NOTE_VERSIONS, useNoteVersions } from '@cuepin/features/editor'
import type { LibraryClip } from '@cuepin/library'
import { format } from 'date-fns/format'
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
          title="Replace your unsaved note?"
          message="What you have typed since the last save will be lost."
          actions={[
            { label: 'Replace', variant: 'danger', onPress: () => onRestore(noteToRestore) }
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
        {format(writtenAt, 'd MMM y, HH:mm')}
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
      <Button label="Clear all versions" variant="plainDanger" onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        {...CLEAR_NOTE_VERSIONS}
        isOpen={isAsking}
        actions={[{ label: 'Clear', variant: 'danger', onPress: clear }]}
        onCancel={() => setIsAsking(false)}
      />
    </>
  )
}
