import { useShare } from '@cuepin/features/exports'
import { Copy, PanelsTopLeft, PenLine } from 'lucide-react'
import type { ReactNode } from 'react'
import { ActionRow, ActionRows, Banner, Card, Dialog, Problem, SwitchRow } from '@/components/ui'
import { platformActions } from '@/lib/platformActions'
import type { SourceDialogProps } from './ExportDialog'

export function ShareDialog({ source, onClose }: SourceDialogProps): ReactNode {
  const { summary, warning, notes, links, page, problem } = useShare(
    source,
    platformActions,
    onClose
  )
  return (
    <Dialog title="Share" onClose={onClose}>
      <p className="text-quiet">{summary}</p>
      <Banner>{warning}</Banner>
      <Card>
        <SwitchRow icon={PenLine} {...notes} />
      </Card>
      <ActionRows>
        <ActionRow
          icon={Copy}
          {...links}
          title={`Copy ${links.title.toLowerCase()}`}
          onClick={links.copy}
        />
        <ActionRow icon={PanelsTopLeft} {...page} onClick={page.save} />
      </ActionRows>
      <Problem>{problem}</Problem>
    </Dialog>
  )
}
