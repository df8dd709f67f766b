import { colors } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Image } from 'react-native'
import logo from '../../../assets/logo.png'
import type { Tone } from './Text'

export function Logo({ size, tone = 'accent' }: { size: number; tone?: Tone }): ReactNode {
  return <Image source={logo} tintColor={colors[tone]} style={{ width: size, height: size }} />
}
