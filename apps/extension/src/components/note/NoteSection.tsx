import {
  isLongNote,
  mayHaveNoteVersions,
  noteCounter,
  type ClipForm
} from '@cuepin/features/editor'
import { ChevronDown, ChevronUp, History } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Problem, Section } from '@/components/ui'
import { NoteEditor } from './NoteEditor'
import { NoteVersions } from './NoteVersions'

export function NoteSection({ form }: { form: ClipForm }): ReactNode {
  const [showsVersions, setShowsVersions] = useState(false)
  const [isUnfolded, setUnfolded] = useState(false)
  const isLong = isLongNote(form.note)

  return (
    <Section
      title="Note"
      actions={
        mayHaveNoteVersions(form.clip) && (
          <Button
            variant="plain"
            icon={History}
            className="-mr-2"
            onClick={() => setShowsVersions(true)}
          >
            Earlier versions
          </Button>
        )
      }
    >
      <div onFocus={() => setUnfolded(true)}>
        <NoteEditor note={form.note} isFolded={isLong && !isUnfolded} onChange={form.setNote} />
      </div>
      <div className="flex items-center gap-3">
        {isLong && (
          <Button
            variant="plain"
            icon={isUnfolded ? ChevronUp : ChevronDown}
            className="-my-1 -ml-2"
            onClick={() => setUnfolded(!isUnfolded)}
          >
            {isUnfolded ? 'Show less' : 'Show all'}
          </Button>
        )}
        <Problem>{form.noteProblem}</Problem>
        <p className="ml-auto shrink-0 text-meta tabular-nums text-quiet">
          {noteCounter(form.note)}
        </p>
      </div>
      {showsVersions && (
        <NoteVersions
          clip={form.clip}
          hasUnsavedNote={form.note !== form.clip.note}
          onRestore={form.setNote}
          onClose={() => setShowsVersions(false)}
        />
      )}
    </Section>
  )
}
