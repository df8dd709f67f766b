import { noteCounter, type ClipForm } from '@cuepin/hooks/editor'
import { History } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Problem, Section } from '@/components/ui'
import { NoteEditor } from './NoteEditor'
import { NoteVersions } from './NoteVersions'

export function NoteSection({ form }: { form: ClipForm }): ReactNode {
  const [showsVersions, setShowsVersions] = useState(false)

  return (
    <Section
      title="Note"
      actions={
        <Button
          variant="plain"
          icon={History}
          className="-mr-2"
          onClick={() => setShowsVersions(true)}
        >
          Earlier versions
        </Button>
      }
    >
      <NoteEditor note={form.note} onChange={form.setNote} />
      <div className="flex gap-3">
        <Problem>{form.noteProblem}</Problem>
        <p className="ml-auto shrink-0 text-meta tabular-nums text-quiet">
          {noteCounter(form.note)}
        </p>
      </div>
      {showsVersions && (
        <NoteVersions
          clip={form.clip}
          onRestore={form.setNote}
          onClose={() => setShowsVersions(false)}
        />
      )}
    </Section>
  )
}
