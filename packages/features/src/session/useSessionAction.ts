import { describeError } from '@cuepin/core'
import { useState } from 'react'

interface Confirmation {
  title: string
  message: string
  confirmLabel: string
}

/** A button on a screen that has no open library. */
export interface SessionAction {
  label: string
  run: () => Promise<void>
  /** Asked first, by an action that erases something. */
  confirmation?: Confirmation
}

export interface SessionButton {
  press: () => void
  isBusy: boolean
  problem: string | null
  /** Null unless it is being asked. */
  question: (Confirmation & { confirm: () => void; cancel: () => void }) | null
}

export function useSessionAction({ run, confirmation }: SessionAction): SessionButton {
  const [step, setStep] = useState<'idle' | 'asking' | 'running'>('idle')
  const [problem, setProblem] = useState<string | null>(null)
  const finish = (): void => setStep('idle')

  function start(): void {
    setProblem(null)
    setStep('running')
    run()
      .catch((error: unknown) => setProblem(describeError(error)))
      .finally(finish)
  }

  const question = confirmation && { ...confirmation, confirm: start, cancel: finish }
  return {
    press: question ? () => setStep('asking') : start,
    isBusy: step === 'running',
    problem,
    question: step === 'asking' && question ? question : null
  }
}
