import type { RestoreQuestion, Restoring } from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { SwitchRow } from '@/components/settings/SwitchRow'
import { Banner, Button, Row, Rows, Sheet, Text } from '@/components/ui'

/** Asks before a restore, or says why it failed. */
export function RestoreSheet({ restore }: { restore: Restoring }): ReactNode {
  const { question, failure, start, dismiss } = restore
  if (failure) {
    return (
      <Sheet isOpen title={failure.title} onClose={dismiss}>
        <Banner icon="alert-circle" tone="danger" message={failure.cause} />
        <Text tone="quiet">{failure.advice}</Text>
        <Button label="Choose a file" onPress={start} />
      </Sheet>
    )
  }
  if (!question) return null
  return (
    <Sheet isOpen title={question.title} onClose={dismiss}>
      <Text tone="quiet">{question.message}</Text>
      {question.warning && <Banner icon="cloud-off" tone="warning" message={question.warning} />}
      {question.hasChoice ? <Choice {...question} /> : <Button label="Done" onPress={dismiss} />}
    </Sheet>
  )
}

function Choice({ changes, bringBack, canConfirm, confirm }: RestoreQuestion): ReactNode {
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
