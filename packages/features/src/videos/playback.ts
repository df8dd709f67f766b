import type { TimeRange } from '@cuepin/core'
import { useStore, type StoreApi } from 'zustand'

/** Where a player is. It is a store, so that only what shows the position is drawn as it plays. */
export type PositionStore = Pick<
  StoreApi<{ positionMs: number | null }>,
  'getState' | 'getInitialState' | 'subscribe'
>

export function useIsPlayerIn(store: PositionStore, { startMs, endMs }: TimeRange): boolean {
  return useStore(
    store,
    ({ positionMs }) => positionMs !== null && positionMs >= startMs && positionMs < endMs
  )
}
