import { RECENTLY_DELETED } from '@cuepin/features/deletions'
import {
  CHOOSE_A_FILE,
  clipsOf,
  EXPORT_EVERYTHING,
  useBackup,
  useRestore,
  type RestoreQuestion,
  type Restoring
} from '@cuepin/features/exports'
import { IMPORT_CLIPS } from '@cuepin/features/imports'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import {
  Banner,
  Button,
  ConfirmDialog,
  Row,
  Rows,
  Section,
  Sheet,
  SwitchRow,
  Text
} from '@/components/ui'
import { usePlatformActions } from '@/hooks/usePlatformActions'
import { ExportSheet } from './ExportSheet'
import { TaskRow } from './ProgressRow'

export function DataSection(): ReactNode {
  const platformActions = usePlatformActions()
  const backup = useBackup(platformActions)
  const restore = useRestore(platformActions)
  const [isExporting, setIsExporting] = useState(false)

  return (
    <Section title="Your data">
      <Rows>
        <Row icon="upload" {...IMPORT_CLIPS} onPress={() => router.navigate('/import')} />
        <Row icon="download" {...EXPORT_EVERYTHING} onPress={() => setIsExporting(true)} />
        <TaskRow icon="archive" {...backup} onPress={backup.start} />
        <TaskRow icon="rotate-ccw" {...restore} onPress={restore.start} />
        <Row
          icon="trash-2"
          {...RECENTLY_DELETED}
          onPress={() => router.navigate('/recently-deleted')}
        />
      </Rows>
      <ExportSheet
        source={clipsOf.library()}
        isOpen={isExporting}
        onClose={() => setIsExporting(false)}
      />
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

/** Asks before a restore, or says why it failed. */
function RestoreSheet({ restore }: { restore: Restoring }): ReactNode {
  const { question, failure, start, dismiss } = restore
  if (failure) {
    return (
      <Sheet isOpen title={failure.title} onClose={dismiss}>
        <Banner icon="alert-circle" tone="danger" message={failure.cause} />
        <Text tone="quiet">{failure.advice}</Text>
        <Button label={CHOOSE_A_FILE} onPress={start} />
      </Sheet>
    )
  }
  if (!question) return null
  return (
    <Sheet isOpen title={question.title} onClose={dismiss}>
      <Text tone="quiet">{question.message}</Text>
      {question.warning && <Banner icon="cloud-off" tone="warning" message={question.warning} />}
      {question.hasChoice ? (
        <RestoreChoices {...question} />
      ) : (
        <Button label="Done" onPress={dismiss} />
      )}
    </Sheet>
  )
}

function RestoreChoices({ changes, bringBack, canConfirm, confirm }: RestoreQuestion): ReactNode {
  return (
    <>
      <Rows>
        {changes.map(({ isAddition, text }) => (
          <Row key={text} icon={isAddition ? 'plus-circle' : 'refresh-cw'} title={text} />
        ))}
        {bringBack && <SwitchRow icon="rotate-ccw" {...bringBack} />}
      </Rows>
      <Button label="Restore backup" disabled={!canConfirm} onPress={confirm} />
    </>
  )
}
