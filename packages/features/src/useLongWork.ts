import { describeError, InputError } from '@cuepin/core'
import type { OnProgress } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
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

/** These are not called once the component is gone, or the work is cancelled. */
interface WorkCallbacks {
  onSuccess?: () => void
  onError?: (error: Error) => void
}

interface LongWork<Input, Result> {
  /** Does nothing while the work is under way, so a double tap starts it once. */
  start: (input: Input, callbacks?: WorkCallbacks) => void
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
  // `isPending` would not do, since a second tap can arrive before it has changed.
  const running = useRef<AbortController>(null)

  const mutation = useMutation({
    onMutate: () => setStep({ label: 'Starting…' }),
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      work(input, createReporter(setStep, signal)),
    onSettled: (_result, _error, { signal }) => {
      // Cancelled work can end after newer work has started.
      if (!signal.aborted) running.current = null
    }
  })

  const { mutate, reset: forgetOutcome } = mutation
  const start = useCallback(
    (input: Input, callbacks?: WorkCallbacks) => {
      if (running.current) return
      running.current = new AbortController()
      mutate({ input, signal: running.current.signal }, callbacks)
    },
    [mutate]
  )
  const reset = useCallback(() => {
    running.current?.abort()
    running.current = null
    forgetOutcome()
  }, [forgetOutcome])

  return {
    start,
    reset,
    progress: mutation.isPending ? { ...step, cancel: reset } : null,
    input: mutation.variables?.input,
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
