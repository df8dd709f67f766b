import {
  captureRange,
  CLIP_LENGTH_SEC,
  describeError,
  formatRange,
  formatTime,
  parseTime,
  PRE_ROLL_SEC,
  type Settings
} from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'

export interface SecondsSetting {
  field: 'defaultLengthSec' | 'preRollSec'
  title: string
  detail: string
  limits: { min: number; max: number }
  presets: number[]
}

export const CLIP_LENGTH: SecondsSetting = {
  field: 'defaultLengthSec',
  title: 'Default clip length',
  detail: 'How long a new clip lasts',
  limits: CLIP_LENGTH_SEC,
  presets: [15, 30, 60, 120]
}

export const PRE_ROLL: SecondsSetting = {
  field: 'preRollSec',
  title: 'Pre-roll',
  detail: 'How much earlier a clip starts',
  limits: PRE_ROLL_SEC,
  presets: [0, 3, 10, 20]
}

export interface SecondsField {
  typed: string
  setTyped: (text: string) => void
  error: string | null
  save: (time: string) => void
}

export function useSecondsField(
  { field }: SecondsSetting,
  seconds: number,
  onSaved?: () => void
): SecondsField {
  const { library } = useAccount()
  const [typed, setTyped] = useState(String(seconds))
  const { mutate: save, error } = useMutation({
    mutationFn: (time: string) => library.settings.edit({ [field]: parseTime(time) / 1000 }),
    onSuccess: onSaved
  })
  return { typed, setTyped, error: error && describeError(error), save }
}

const EXAMPLE = { positionMs: 730_000, durationMs: null }

export interface CaptureExample {
  text: string
  missesMoment: boolean
}

/** Shows what the clip length and the pre-roll come to together. */
export function captureExample(settings: Settings): CaptureExample {
  const range = captureRange(EXAMPLE, settings)
  const kept = `A capture at ${formatTime(EXAMPLE.positionMs)} keeps ${formatRange(range)}`
  const missesMoment = range.endMs <= EXAMPLE.positionMs
  const text = missesMoment
    ? `${kept}, and misses that moment. Make clips longer than the pre-roll.`
    : `${kept}.`
  return { text, missesMoment }
}
