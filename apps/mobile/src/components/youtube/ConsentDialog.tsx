import { YOUTUBE_QUESTION, type ConsentQuestion } from '@cuepin/features/youtube'
import type { ReactNode } from 'react'
import { ConfirmDialog, showError } from '@/components/ui'

export function ConsentDialog({ question }: { question: ConsentQuestion }): ReactNode {
  const { title, message, yes, no } = YOUTUBE_QUESTION
  const answer = (isGiven: boolean): void => void question.answer(isGiven).catch(showError)

  return (
    <ConfirmDialog
      isOpen={question.isOpen}
      title={title}
      message={message}
      actions={[
        { label: yes, onPress: () => answer(true) },
        { label: no, variant: 'secondary', onPress: () => answer(false) }
      ]}
      onCancel={question.close}
    />
  )
}
