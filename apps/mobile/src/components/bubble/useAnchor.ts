import { useMemo } from 'react'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import { useServices } from '@/services/services'
import { BUBBLE_SIDES, type Anchor } from './placement'

export function useAnchor({ store }: Bubble): Anchor {
  const position = useStore(useServices().flags, (flags) => flags.bubblePosition)
  const screen = useStore(store, (state) => state.screen)
  const side = useStore(store, (state) => BUBBLE_SIDES[state.settings.bubbleSize])
  return useMemo(() => ({ ...position, side, screen }), [position, side, screen])
}
