import type { ReactNode } from 'react'
import { Button, Question } from '@/components/ui'
import { useWhereToPlay } from '@/services/playerTab'

/** Mount it once. */
export function WhereToPlayQuestion(): ReactNode {
  const { answer } = useWhereToPlay()
  if (!answer) return null
  return (
    <Question
      title="Leave this video?"
      message="The clip is from another video than the one you are watching."
      onClose={() => answer('nowhere')}
    >
      <Button variant="primary" onClick={() => answer('newTab')}>
        Play in a new tab
      </Button>
      <Button onClick={() => answer('sameTab')}>Play in this tab</Button>
    </Question>
  )
}
