import { clipsOf } from '@cuepin/features/exports'
import type { Selection } from '@cuepin/features/selection'
import { BookOpen, Download, Share2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { IconButton } from '@/components/ui'
import { ExportDialog } from './ExportDialog'
import { ReferenceDialog } from './ReferenceDialog'
import { ShareDialog } from './ShareDialog'

export function SelectionExports({
  selection: { ids, sort }
}: {
  selection: Selection
}): ReactNode {
  const [shown, show] = useState<'share' | 'export' | 'references' | null>(null)
  const dialog = { source: clipsOf.selection(ids, sort), onClose: () => show(null) }
  const isEmpty = ids.length === 0

  return (
    <>
      <IconButton icon={Share2} label="Share" disabled={isEmpty} onClick={() => show('share')} />
      <IconButton
        icon={Download}
        label="Export"
        disabled={isEmpty}
        onClick={() => show('export')}
      />
      <IconButton
        icon={BookOpen}
        label="Reference list"
        disabled={isEmpty}
        onClick={() => show('references')}
      />
      {shown === 'share' && <ShareDialog {...dialog} />}
      {shown === 'export' && <ExportDialog {...dialog} />}
      {shown === 'references' && <ReferenceDialog {...dialog} />}
    </>
  )
}
