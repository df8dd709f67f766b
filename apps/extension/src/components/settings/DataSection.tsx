import { RECENTLY_DELETED } from '@cuepin/features/deletions'
import { clipsOf, EXPORT_EVERYTHING, useBackup, useRestore } from '@cuepin/features/exports'
import { IMPORT_CLIPS } from '@cuepin/features/imports'
import { Archive, Download, RotateCcw, Trash2, Upload } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { ExportDialog } from '@/components/exports/ExportDialog'
import { RestoreDialog } from '@/components/exports/RestoreDialog'
import { ActionRow, ActionRows, Button, Question, Section } from '@/components/ui'
import { platformActions } from '@/lib/platformActions'

export function DataSection(): ReactNode {
  const navigate = useNavigate()
  const [isExporting, setExporting] = useState(false)
  const backup = useBackup(platformActions)
  const restore = useRestore(platformActions)

  return (
    <Section title="Your data">
      <ActionRows>
        <ActionRow icon={Upload} {...IMPORT_CLIPS} onClick={() => void navigate('/import')} />
        <ActionRow icon={Download} {...EXPORT_EVERYTHING} onClick={() => setExporting(true)} />
        <ActionRow icon={Archive} {...backup} onClick={backup.start} />
        <ActionRow icon={RotateCcw} {...restore} onClick={restore.start} />
        <ActionRow
          icon={Trash2}
          {...RECENTLY_DELETED}
          onClick={() => void navigate('/settings/deleted')}
        />
      </ActionRows>
      {isExporting && (
        <ExportDialog source={clipsOf.library()} onClose={() => setExporting(false)} />
      )}
      <RestoreDialog restore={restore} />
      {backup.question && (
        <Question
          title={backup.question.title}
          message={backup.question.message}
          onClose={backup.question.cancel}
        >
          <Button onClick={backup.question.confirm}>{backup.question.confirmLabel}</Button>
        </Question>
      )}
    </Section>
  )
}
