import { clipsOf } from '@cuepin/hooks/exports'
import { BookOpen, Download } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { IconButton } from '@/components/ui'
import { ExportDialog } from './ExportDialog'
import { ReferenceDialog } from './ReferenceDialog'

export function SelectionExports({ ids }: { ids: string[] }): ReactNode {
  const [shown, show] = useState<'export' | 'references' | null>(null)
  const dialog = { source: clipsOf.selection(ids), onClose: () => show(null) }
  const isEmpty = ids.length === 0

  return (
    <>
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
      {shown === 'export' && <ExportDialog {...dialog} />}
      {shown === 'references' && <ReferenceDialog {...dialog} />}
    </>
  )
}
