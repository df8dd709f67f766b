import type { Size } from '@cuepin/android-capture'
import type { Settings } from '@cuepin/core'
import { clamp } from 'es-toolkit'
import type { BubblePosition } from '@/stores/deviceFlags'

/** Kept clear around the circle, which shakes inside it, and between the panel and the screen. */
export const MARGIN = 6

/** The side of the bubble's square window, all of which takes a touch. */
export const BUBBLE_SIDES: Record<Settings['bubbleSize'], number> = {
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
  side: number
  screen: Size
}

export function bubblePoint({ edge, height, side, screen }: Anchor): Point {
  return { x: edge === 'left' ? 0 : screen.width - side, y: height * (screen.height - side) }
}

/** Where a bubble that is let go at this point settles. */
export function settledPosition({ x, y }: Point, { side, screen }: Anchor): BubblePosition {
  return {
    edge: x + side / 2 < screen.width / 2 ? 'left' : 'right',
    height: clamp(y / (screen.height - side), 0, 1)
  }
}

/** The most that the panel can take without covering the bubble. */
export function panelRoom({ side, screen }: Anchor): Size {
  return { width: screen.width - side - MARGIN, height: screen.height - 2 * MARGIN }
}

/** Beside the bubble, and above the keyboard during typing. */
export function panelPoint(panel: Size, anchor: Anchor, isTyping: boolean): Point {
  const { edge, side, screen } = anchor
  const floor = screen.height - (isTyping ? KEYBOARD_HEIGHT : MARGIN)
  const centring = Math.max((side - panel.height) / 2, MARGIN)
  return {
    x: edge === 'left' ? side : screen.width - side - panel.width,
    y: Math.max(MARGIN, Math.min(bubblePoint(anchor).y + centring, floor - panel.height))
  }
}
