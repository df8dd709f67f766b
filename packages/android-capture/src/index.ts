import { requireNativeModule } from 'expo'
import type { AndroidCapture } from './types'

export type * from './types'

export const androidCapture = requireNativeModule<AndroidCapture>('CuepinCapture')
