import type { ExportFormat } from '@cuepin/core'
import { useExport, type ClipSource } from '@cuepin/hooks/exports'
import { Copy, FileText, List, Scissors, Table, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import { Dialog, IconButton, Problem } from '@/components/ui'
import { outlets } from './outlets'
import { ActionRow, ActionRows } from './rows'

const ICONS: Record<ExportFormat, LucideIcon> = {
  markdown: FileText,
  csv: Table,
  losslessCut: Scissors,
  timeList: List
}

export interface SourceDialogProps {
  source: ClipSource
  onClose: () => void
}

export function ExportDialog({ source, onClose }: SourceDialogProps): ReactNode {
  const { summary, choices, problem } = useExport(source, outlets, onClose)
  return (
    <Dialog title="Export" onClose={onClose}>
      <p className="text-quiet">{summary}</p>
      <ActionRows>
        {choices.map(({ format, name, save, copy, ...row }) => (
          <div key={format} className="flex items-center">
            <ActionRow icon={ICONS[format]} title={name} onClick={save} {...row} />
            {copy && (
              <IconButton icon={Copy} label={`Copy ${name}`} className="mx-1" onClick={copy} />
            )}
          </div>
        ))}
      </ActionRows>
      <Problem>{problem}</Problem>
    </Dialog>
  )
}
