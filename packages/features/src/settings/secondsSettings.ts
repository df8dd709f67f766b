import { CLIP_LENGTH_SEC, PRE_ROLL_SEC } from '@cuepin/core'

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
