import { describeError, InputError } from '@cuepin/core'
import type { OnProgress } from '@cuepin/library'
import { useMutation, type UseMutateFunction } from '@tanstack/react-query'
import { delay } from 'es-toolkit'
import { useCallback, useRef, useState } from 'react'

/** Long enough for a few frames to be drawn. */
const TIME_TO_DRAW_MS = 50
/** Drawing after every clip would take longer than the work. */
const REDRAW_EVERY_MS = 150

interface Step {
  label: string
  /** From 0 to 1. Undefined for a step that cannot be measured. */
  done?: number
}

export interface Progress extends Step {
  /** Without it, no Cancel button is drawn. */
  cancel?: () => void
  /** Goes on without this step. While it is offered, it takes the place of Cancel. */
  skip?: () => void
}

/** How work reports its progress. After a Cancel the next report throws, which ends the work. */
export interface ProgressReporter {
  /** Shows a step with no percentage, and waits for it to be drawn before the work goes on. */
  showStep: (label: string) => Promise<void>
  /** Gives the callback through which a step reports how far it has come. */
  trackStep: (label: string) => OnProgress
  throwIfCancelled: () => void
  signal: AbortSignal
}

interface LongWork<Input, Result> {
  /** Its callbacks are not called once the component is gone, or the work is cancelled. */
  start: UseMutateFunction<Result, Error, Input>
  /** Cancels the work if it is under way, and forgets its outcome. */
  reset: () => void
  /** Null unless the work is under way. */
  progress: Progress | null
  input: Input | undefined
  result: Result | undefined
  problem: string | null
}

/** Runs work that takes a while, such as an export, with progress and a Cancel. */
export function useLongWork<Input, Result>(
  work: (input: Input, reporter: ProgressReporter) => Promise<Result>
): LongWork<Input, Result> {
  const [step, setStep] = useState<Step>({ label: '' })
  const running = useRef<AbortController>(null)

  const mutation = useMutation({
    onMutate: () => setStep({ label: 'Starting…' }),
    mutationFn: (input: Input) => {
      running.current?.abort()
      running.current = new AbortController()
      return work(input, createReporter(setStep, running.current.signal))
    }
  })

  const forgetOutcome = mutation.reset
  const reset = useCallback(() => {
    running.current?.abort()
    forgetOutcome()
  }, [forgetOutcome])

  return {
    start: mutation.mutate,
    reset,
    progress: mutation.isPending ? { ...step, cancel: reset } : null,
    input: mutation.variables,
    result: mutation.data,
    problem: mutation.error && describeError(mutation.error)
  }
}

function createReporter(show: (step: Step) => void, signal: AbortSignal): ProgressReporter {
  function throwIfCancelled(): void {
    if (signal.aborted) throw new InputError('cancelled', 'That was cancelled')
  }

  return {
    signal,
    throwIfCancelled,
    showStep: async (label) => {
      throwIfCancelled()
      show({ label })
      await delay(TIME_TO_DRAW_MS)
      throwIfCancelled()
    },
    trackStep: (label) => {
      let shownAt = -Infinity
      return (done) => {
        throwIfCancelled()
        if (performance.now() - shownAt < REDRAW_EVERY_MS) return
        shownAt = performance.now()
        show({ label, done })
      }
    }
  }
}
