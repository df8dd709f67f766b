import { RECENTLY_DELETED } from '@cuepin/features/deletions'
import {
  clipsOf,
  EXPORT_EVERYTHING,
  useBackup,
  useRestore,
  type DataTask
} from '@cuepin/features/exports'
import { IMPORT_CLIPS } from '@cuepin/features/imports'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ConfirmDialog, Row, Rows, Section, type IconName } from '@/components/ui'
import { ExportRow } from './ExportRow'
import { ProgressRow } from './ProgressRow'
import { RestoreSheet } from './RestoreSheet'
import { usePlatformActions } from './usePlatformActions'

export function DataSection(): ReactNode {
  const platformActions = usePlatformActions()
  const backup = useBackup(platformActions)
  const restore = useRestore(platformActions)

  return (
    <Section title="Your data">
      <Rows>
        <Row icon="upload" {...IMPORT_CLIPS} onPress={() => router.navigate('/import')} />
        <ExportRow {...EXPORT_EVERYTHING} source={clipsOf.library()} />
        <TaskRow icon="archive" task={backup} />
        <TaskRow icon="rotate-ccw" task={restore} />
        <Row
          icon="trash-2"
          {...RECENTLY_DELETED}
          onPress={() => router.navigate('/recently-deleted')}
        />
      </Rows>
      <RestoreSheet restore={restore} />
      {backup.question && (
        <ConfirmDialog
          isOpen
          title={backup.question.title}
          message={backup.question.message}
          actions={[{ label: backup.question.confirmLabel, onPress: backup.question.confirm }]}
          onCancel={backup.question.cancel}
        />
      )}
    </Section>
  )
}

function TaskRow({ icon, task }: { icon: IconName; task: DataTask }): ReactNode {
  if (task.progress) return <ProgressRow {...task.progress} />
  return <Row icon={icon} title={task.title} detail={task.detail} onPress={task.start} />
}
