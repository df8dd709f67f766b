import { DISCARD_DRAFT } from '@cuepin/features/drafts'
import type { ReactNode } from 'react'
import { Button, Question, showError } from '@/components/ui'

interface DiscardQuestionProps {
  discard: () => Promise<void>
  onClose: () => void
}

export function DiscardQuestion({ discard, onClose }: DiscardQuestionProps): ReactNode {
  return (
    <Question {...DISCARD_DRAFT} onClose={onClose}>
      <Button variant="danger" onClick={() => void discard().catch(showError)}>
        Discard
      </Button>
    </Question>
  )
}
