import { describeError } from '@cuepin/core'
import type { OnProgress } from '@cuepin/library'
import { useMutation, type UseMutateFunction } from '@tanstack/react-query'
import { delay } from 'es-toolkit'
import { useState } from 'react'

/** A few frames. */
const TIME_TO_DRAW_MS = 50

export interface Progress {
  label: string
  /** From 0 to 1. Undefined for a step that cannot be measured. */
  done?: number
}

interface Steps {
  /** Waits for the label to be drawn, since what follows may block the thread. */
  begin: (label: string) => Promise<void>
  measure: (label: string) => OnProgress
}

interface LongWork<Input, Result> {
  /** Its callbacks are not called once the component is gone. */
  start: UseMutateFunction<Result, Error, Input>
  reset: () => void
  /** Null unless the work is under way. */
  progress: Progress | null
  input: Input | undefined
  result: Result | undefined
  problem: string | null
}

export function useLongWork<Input, Result>(
  work: (input: Input, steps: Steps) => Promise<Result>
): LongWork<Input, Result> {
  const [progress, setProgress] = useState<Progress | null>(null)
  const steps: Steps = {
    begin: (label) => {
      setProgress({ label })
      return delay(TIME_TO_DRAW_MS)
    },
    measure: (label) => (done) => setProgress({ label, done })
  }
  const { mutate, reset, isPending, variables, data, error } = useMutation({
    onMutate: () => setProgress({ label: 'Starting…' }),
    mutationFn: (input: Input) => work(input, steps)
  })

  return {
    start: mutate,
    reset,
    progress: isPending ? progress : null,
    input: variables,
    result: data,
    problem: error && describeError(error)
  }
}
