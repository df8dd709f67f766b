import {
  DISCARD_CHANGES,
  DISCARD_INVALID_CHANGES,
  SAVE_CHANGES,
  type ClipForm
} from '@cuepin/features/editor'
import type { LinkField } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { useBlocker } from 'react-router'
import { Button, Problem, Question } from '@/components/ui'

/** As a navigation's state, this lets it pass even with unsaved changes. */
export const WITHOUT_ASKING = 'withoutAsking'

interface LeaveQuestionProps {
  form: ClipForm
  /** A link has its own button, so Save would not keep it. */
  link: LinkField
}

export function LeaveQuestion({ form, link }: LeaveQuestionProps): ReactNode {
  const hasTypedLink = link.text !== ''
  const { proceed, reset } = useBlocker(
    ({ currentLocation, nextLocation }) =>
      (form.hasChanges || hasTypedLink) &&
      nextLocation.pathname !== currentLocation.pathname &&
      nextLocation.state !== WITHOUT_ASKING
  )
  if (!proceed) return null

  const discard = (): void => {
    form.discard()
    link.discard()
    proceed()
  }

  const offersSave = form.isValid && !hasTypedLink
  const discardQuestion = form.isValid ? DISCARD_CHANGES : DISCARD_INVALID_CHANGES

  return (
    <Question {...(offersSave ? SAVE_CHANGES : discardQuestion)} onClose={reset}>
      <Problem>{form.saveProblem}</Problem>
      {offersSave && (
        <Button variant="primary" disabled={!form.canSave} onClick={() => form.save(proceed)}>
          Save
        </Button>
      )}
      <Button variant="danger" onClick={discard}>
        {DISCARD_CHANGES.confirmLabel}
      </Button>
    </Question>
  )
}
