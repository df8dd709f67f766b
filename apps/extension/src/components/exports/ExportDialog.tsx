import {
  CHOOSE_FRAME_RATE,
  useExport,
  type ClipSource,
  type FormatChoice,
  type ToolFormat
} from '@cuepin/features/exports'
import {
  Book,
  Copy,
  FileText,
  Film,
  List,
  Package,
  Scissors,
  Table,
  type LucideIcon
} from 'lucide-react'
import type { ReactNode } from 'react'
import { ActionRow, ActionRows, Button, Dialog, Hint, IconButton, Problem } from '@/components/ui'
import { platformActions } from '@/lib/platformActions'

const ICONS: Record<ToolFormat, LucideIcon> = {
  markdown: FileText,
  obsidian: Package,
  csv: Table,
  zotero: Book,
  timeline: Film,
  losslessCut: Scissors,
  timeList: List
}

export interface SourceDialogProps {
  source: ClipSource
  onClose: () => void
}

export function ExportDialog({ source, onClose }: SourceDialogProps): ReactNode {
  const { summary, choices, problem } = useExport(source, platformActions, onClose)
  return (
    <Dialog title="Export" onClose={onClose}>
      <p className="text-quiet">{summary}</p>
      <ActionRows>
        {choices.map((choice) => (
          <FormatRow key={choice.format} choice={choice} />
        ))}
      </ActionRows>
      <Problem>{problem}</Problem>
    </Dialog>
  )
}

function FormatRow({ choice }: { choice: FormatChoice }): ReactNode {
  const { format, name, choose, copy, frameRates, ...row } = choice
  return (
    <div>
      <ActionRow icon={ICONS[format]} title={name} onClick={choose} {...row}>
        {copy && <IconButton icon={Copy} label={`Copy ${name}`} className="mx-1" onClick={copy} />}
      </ActionRow>
      {frameRates && (
        <div role="group" aria-label={CHOOSE_FRAME_RATE} className="px-card pb-3 pt-1">
          <Hint>{CHOOSE_FRAME_RATE}</Hint>
          <div className="mt-2 grid grid-cols-4 gap-1.5">
            {frameRates.map((rate) => (
              <Button key={rate.name} className="px-0" onClick={rate.save}>
                {rate.name}
              </Button>
            ))}
          </div>
        </div>
      )}
    </div>
  )
}
