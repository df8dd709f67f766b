import { noteText } from '@cuepin/core'
import {
  CLEAR_NOTE_VERSIONS,
  describeVersionTime,
  NO_NOTE_VERSIONS,
  REPLACE_UNSAVED_NOTE,
  useNoteVersions
} from '@cuepin/features/editor'
import type { LibraryClip } from '@cuepin/library'
import { useState, type ReactNode } from 'react'
import { Banner, Button, Card, ConfirmDialog, copyText, Dialog } from '@/components/ui'
import { NoteView } from './NoteEditor'

interface NoteVersionsProps {
  clip: LibraryClip
  hasUnsavedNote: boolean
  onRestore: (note: string) => void
  onClose: () => void
}

export function NoteVersions({
  clip,
  hasUnsavedNote,
  onRestore,
  onClose
}: NoteVersionsProps): ReactNode {
  const { versions, problem, retry, clear } = useNoteVersions(clip)
  const [isAskingToClear, setAskingToClear] = useState(false)
  const [noteToRestore, setNoteToRestore] = useState<string | null>(null)

  function restore(note: string): void {
    onRestore(note)
    onClose()
  }

  function restoreOrAsk(note: string): void {
    if (hasUnsavedNote) setNoteToRestore(note)
    else restore(note)
  }

  function clearAll(): void {
    setAskingToClear(false)
    clear()
  }

  if (noteToRestore !== null) {
    return (
      <ConfirmDialog
        {...REPLACE_UNSAVED_NOTE}
        confirm={() => restore(noteToRestore)}
        cancel={() => setNoteToRestore(null)}
      />
    )
  }
  if (isAskingToClear) {
    return (
      <ConfirmDialog
        {...CLEAR_NOTE_VERSIONS}
        confirm={clearAll}
        cancel={() => setAskingToClear(false)}
      />
    )
  }

  return (
    <Dialog title="Earlier versions" onClose={onClose}>
      <Banner>{problem}</Banner>
      {problem && <Button onClick={retry}>Try again</Button>}
      {!problem && !versions?.length && (
        <p className="text-quiet">{versions ? NO_NOTE_VERSIONS : 'Loading…'}</p>
      )}
      {versions?.map(({ note, writtenAt }) => (
        <Card key={note} className="gap-1 pb-1.5">
          <NoteView note={note} />
          <div className="-mr-2.5 flex items-center">
            <p className="flex-1 text-meta text-quiet">{describeVersionTime(writtenAt)}</p>
            <Button variant="plain" onClick={() => copyText('Note', noteText(note))}>
              Copy
            </Button>
            <Button variant="plain" onClick={() => restoreOrAsk(note)}>
              Restore
            </Button>
          </div>
        </Card>
      ))}
      {!problem && Boolean(versions?.length) && (
        <Button variant="danger" onClick={() => setAskingToClear(true)}>
          {CLEAR_NOTE_VERSIONS.buttonLabel}
        </Button>
      )}
    </Dialog>
  )
}
