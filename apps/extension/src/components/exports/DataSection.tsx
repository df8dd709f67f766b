import { clipsOf, EXPORT_EVERYTHING, useBackup, useRestore } from '@cuepin/hooks/exports'
import { Archive, Download, RotateCcw } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Section } from '@/components/ui'
import { ExportDialog } from './ExportDialog'
import { outlets } from './outlets'
import { RestoreDialog } from './RestoreDialog'
import { ActionRow, ActionRows } from './rows'

export function DataSection(): ReactNode {
  const [isExporting, setExporting] = useState(false)
  const backup = useBackup(outlets)
  const restore = useRestore(outlets)

  return (
    <Section title="Your data">
      <ActionRows>
        <ActionRow icon={Download} {...EXPORT_EVERYTHING} onClick={() => setExporting(true)} />
        <ActionRow icon={Archive} {...backup} onClick={backup.start} />
        <ActionRow icon={RotateCcw} {...restore} onClick={restore.start} />
      </ActionRows>
      {isExporting && (
        <ExportDialog source={clipsOf.library()} onClose={() => setExporting(false)} />
      )}
      <RestoreDialog restore={restore} />
    </Section>
  )
}
