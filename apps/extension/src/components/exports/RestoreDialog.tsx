import { CHOOSE_A_FILE, type RestoreQuestion, type Restoring } from '@cuepin/features/exports'
import { CirclePlus, RefreshCw, RotateCcw } from 'lucide-react'
import type { ReactNode } from 'react'
import { Banner, Button, Card, Dialog, Row, SwitchRow } from '@/components/ui'

/** Asks before a restore, or says why it failed. */
export function RestoreDialog({ restore }: { restore: Restoring }): ReactNode {
  const { question, failure, start, dismiss } = restore
  if (failure) {
    return (
      <Dialog title={failure.title} onClose={dismiss}>
        <Banner>{failure.cause}</Banner>
        <p className="text-quiet">{failure.advice}</p>
        <Button variant="primary" onClick={start}>
          {CHOOSE_A_FILE}
        </Button>
      </Dialog>
    )
  }
  if (!question) return null
  return (
    <Dialog title={question.title} onClose={dismiss}>
      <p className="text-quiet">{question.message}</p>
      <Banner>{question.warning}</Banner>
      {question.hasChoice ? (
        <Choice {...question} />
      ) : (
        <Button variant="primary" onClick={dismiss}>
          Done
        </Button>
      )}
    </Dialog>
  )
}

function Choice({ changes, bringBack, canConfirm, confirm }: RestoreQuestion): ReactNode {
  return (
    <>
      <Card>
        {changes.map(({ isAddition, text }) => (
          <Row key={text} icon={isAddition ? CirclePlus : RefreshCw} title={text} />
        ))}
        {bringBack && <SwitchRow icon={RotateCcw} {...bringBack} />}
      </Card>
      <Button variant="primary" disabled={!canConfirm} onClick={confirm}>
        Restore backup
      </Button>
    </>
  )
}
