import type { ClipForm } from '@cuepin/hooks/editor'
import type { ReactNode } from 'react'
import { useBlocker } from 'react-router'
import { Button, Problem, Question } from '@/components/ui'

/** As a navigation's state, this lets it pass even with unsaved changes. */
export const WITHOUT_ASKING = 'withoutAsking'

export function LeaveQuestion({ form }: { form: ClipForm }): ReactNode {
  const { proceed, reset } = useBlocker(
    ({ currentLocation, nextLocation }) =>
      form.hasChanges &&
      nextLocation.pathname !== currentLocation.pathname &&
      nextLocation.state !== WITHOUT_ASKING
  )
  if (!proceed) return null

  const discard = (): void => {
    form.discard()
    proceed()
  }

  return (
    <Question
      title="Save your changes?"
      message="This clip has changes that are not saved yet."
      cancelLabel="Keep editing"
      onClose={reset}
    >
      <Problem>{form.saveProblem}</Problem>
      <Button variant="primary" disabled={!form.canSave} onClick={() => form.save(proceed)}>
        Save
      </Button>
      <Button variant="danger" onClick={discard}>
        Discard changes
      </Button>
    </Question>
  )
}
