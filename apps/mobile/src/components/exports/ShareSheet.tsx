import { useShare, type ClipSource } from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { Banner, Rows, Sheet, SwitchRow, Text, type SheetProps } from '@/components/ui'
import { usePlatformActions } from '@/hooks/usePlatformActions'
import { TaskRow } from './ProgressRow'

export function ShareSheet({ source, ...sheet }: SheetProps & { source: ClipSource }): ReactNode {
  return (
    <Sheet title="Share" {...sheet}>
      <ShareChoices source={source} onDone={sheet.onClose} />
    </Sheet>
  )
}

function ShareChoices({ source, onDone }: { source: ClipSource; onDone: () => void }): ReactNode {
  const { summary, warning, notes, links, page, problem } = useShare(
    source,
    usePlatformActions(),
    onDone
  )
  return (
    <>
      <Text tone="quiet">{summary}</Text>
      {warning && <Banner icon="link-2" tone="warning" message={warning} />}
      {problem && <Banner icon="alert-circle" tone="danger" message={problem} />}
      <Rows>
        <SwitchRow icon="edit-3" {...notes} />
      </Rows>
      <Rows>
        <TaskRow icon="link" {...links} onPress={links.send} onCopy={links.copy} />
        <TaskRow icon="layout" {...page} onPress={page.save} />
      </Rows>
    </>
  )
}
