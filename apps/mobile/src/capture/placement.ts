import type { Size } from '@cuepin/android-capture'
import type { Settings } from '@cuepin/core'
import { clamp } from 'es-toolkit'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useServices } from '@/services/services'
import type { BubblePosition } from '@/stores/deviceFlags'
import type { Bubble } from './bubble'

/** The space around the circle, which gives it room to shake, and between the panel and the edge. */
export const MARGIN = 6

/** The width and height of the bubble's window, all of which takes a touch. */
export const BUBBLE_SIZES: Record<Settings['bubbleSize'], number> = {
  small: 52,
  medium: 62,
  large: 72
}

/** The room that is left for a keyboard: enough for a tall one. */
const KEYBOARD_HEIGHT = 360

export interface Point {
  x: number
  y: number
}

/** Where the bubble rests. The panel is placed from this too. */
export interface Anchor extends BubblePosition {
  size: number
  screen: Size
}

export function useAnchor({ store }: Bubble): Anchor {
  const position = useStore(useServices().flags, (flags) => flags.bubblePosition)
  const screen = useStore(store, (state) => state.screen)
  const size = useStore(store, (state) => BUBBLE_SIZES[state.settings.bubbleSize])
  return useMemo(() => ({ ...position, size, screen }), [position, size, screen])
}

/** The top left corner of the bubble's window. */
export function bubblePoint({ edge, height, size, screen }: Anchor): Point {
  return { x: edge === 'left' ? 0 : screen.width - size, y: height * (screen.height - size) }
}

/** Where a bubble that is let go at this point settles. */
export function settledPosition({ x, y }: Point, { size, screen }: Anchor): BubblePosition {
  return {
    edge: x + size / 2 < screen.width / 2 ? 'left' : 'right',
    height: clamp(y / (screen.height - size), 0, 1)
  }
}

/** The most that the panel can take without covering the bubble. */
export function panelRoom({ size, screen }: Anchor): Size {
  return { width: screen.width - size - MARGIN, height: screen.height - 2 * MARGIN }
}

/** The panel's top left corner: beside the bubble, and above the keyboard during typing. */
export function panelPoint(panel: Size, anchor: Anchor, isTyping: boolean): Point {
  const { edge, size, screen } = anchor
  // A toast or a pill is centred on the bubble, and the taller card hangs from its top.
  const wantedY = bubblePoint(anchor).y + Math.max((size - panel.height) / 2, MARGIN)
  const maxY = screen.height - panel.height - (isTyping ? KEYBOARD_HEIGHT : MARGIN)
  return {
    x: edge === 'left' ? size : screen.width - size - panel.width,
    y: Math.max(MARGIN, Math.min(wantedY, maxY))
  }
}
