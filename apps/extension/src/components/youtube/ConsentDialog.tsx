import { YOUTUBE_QUESTION, type ConsentQuestion } from '@cuepin/features/youtube'
import type { ReactNode } from 'react'
import { Button, Dialog, showError } from '@/components/ui'

export function ConsentDialog({ question }: { question: ConsentQuestion }): ReactNode {
  if (!question.isOpen) return null
  const { title, message, yes, no } = YOUTUBE_QUESTION
  const answer = (isGiven: boolean): void => void question.answer(isGiven).catch(showError)

  return (
    <Dialog title={title} onClose={question.close}>
      <p className="whitespace-pre-line text-quiet">{message}</p>
      <div className="flex gap-2 pt-1">
        <Button className="grow" onClick={() => answer(false)}>
          {no}
        </Button>
        <Button variant="primary" className="grow" onClick={() => answer(true)}>
          {yes}
        </Button>
      </div>
    </Dialog>
  )
}
