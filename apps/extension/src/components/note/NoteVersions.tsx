import { noteText } from '@cuepin/core'
import { CLEAR_NOTE_VERSIONS, NO_NOTE_VERSIONS, useNoteVersions } from '@cuepin/features/editor'
import type { LibraryClip } from '@cuepin/library'
import { format } from 'date-fns/format'
import { useState, type ReactNode } from 'react'
import { Banner, Button, Card, copyText, Dialog, Question } from '@/components/ui'
import { NoteView } from './NoteView'

interface NoteVersionsProps {
  clip: LibraryClip
  onRestore: (note: string) => void
  onClose: () => void
}

export function NoteVersions({ clip, onRestore, onClose }: NoteVersionsProps): ReactNode {
  const { versions, problem, retry, clear } = useNoteVersions(clip)
  const [isAsking, setAsking] = useState(false)

  function restore(note: string): void {
    onRestore(note)
    onClose()
  }

  function clearAll(): void {
    setAsking(false)
    clear()
  }

  if (isAsking) {
    return (
      <Question {...CLEAR_NOTE_VERSIONS} onClose={() => setAsking(false)}>
        <Button variant="danger" onClick={clearAll}>
          Clear versions
        </Button>
      </Question>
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
            <p className="flex-1 text-meta text-quiet">{format(writtenAt, 'd MMM y, HH:mm')}</p>
            <Button variant="plain" onClick={() => copyText('Note', noteText(note))}>
              Copy
            </Button>
            <Button variant="plain" onClick={() => restore(note)}>
              Restore
            </Button>
          </div>
        </Card>
      ))}
      {!problem && Boolean(versions?.length) && (
        <Button variant="danger" onClick={() => setAsking(true)}>
          Clear earlier versions
        </Button>
      )}
    </Dialog>
  )
}
