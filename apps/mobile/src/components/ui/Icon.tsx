import { colors } from '@cuepin/theme'
import Feather from '@expo/vector-icons/Feather'
import type { ReactNode } from 'react'
import type { Tone } from './Text'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
  /** A colour from outside the theme, such as a board's. */
  color?: string
}

/** Screen readers skip it, so the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'quiet', color }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={color ?? colors[tone]} />
}
