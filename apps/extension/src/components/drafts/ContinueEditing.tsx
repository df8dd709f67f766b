import { DISCARD_DRAFT, useContinueEditing, useDraftRow } from '@cuepin/features/drafts'
import type { Draft } from '@cuepin/library'
import { PenLine, X } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useNavigate, useParams } from 'react-router'
import { ConfirmDialog, IconButton, showError } from '@/components/ui'
import { draftRoute } from '@/lib/routes'

/** Leads back to what was typed and not saved. */
export function ContinueEditing(): ReactNode {
  const { title, total, drafts } = useContinueEditing(useParams().clipId)
  if (drafts.length === 0) return null

  return (
    <section aria-label={title} className="flex flex-col gap-1.5 px-card pt-2.5">
      <div className="flex justify-between text-meta text-quiet">
        <h2 className="font-semibold">{title}</h2>
        {total}
      </div>
      <div className="divide-y overflow-hidden rounded-lg border bg-card">
        {drafts.map((draft) => (
          <DraftRow key={`${draft.kind} ${draft.subject}`} draft={draft} />
        ))}
      </div>
    </section>
  )
}

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const navigate = useNavigate()
  const { title, detail, resume, discard } = useDraftRow(draft)
  const [isAsking, setAsking] = useState(false)

  async function open(): Promise<void> {
    await navigate(draftRoute(await resume()))
  }

  return (
    <div className="flex items-center pr-1">
      <button
        type="button"
        className="flex min-w-0 flex-1 items-center gap-3 px-3 py-2 text-left hover:bg-raised focus-visible:rounded-lg focus-visible:-outline-offset-2"
        onClick={() => void open().catch(showError)}
      >
        <PenLine size={18} className="text-accent" />
        <span className="flex min-w-0 flex-1 flex-col">
          <span className="users-text truncate font-semibold">{title}</span>
          <span className="users-text truncate text-meta text-quiet">{detail}</span>
        </span>
      </button>
      <IconButton icon={X} label="Discard draft" onClick={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          {...DISCARD_DRAFT}
          confirm={() => void discard().catch(showError)}
          cancel={() => setAsking(false)}
        />
      )}
    </div>
  )
}
