import { createStore, type Mutate, type StoreApi } from 'zustand'
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware'
import type { Share } from '@/services/shares'

export interface BubblePosition {
  edge: 'left' | 'right'
  /** How far down the screen, from 0 to 1, so that it holds after a rotation. */
  height: number
}

/** Small choices that belong to this phone and never sync. */
export interface DeviceFlags {
  setupDone: boolean
  /** Who was signed in last, so that another account gets a Setup of its own. */
  lastUserId: string | null
  saveOnTap: boolean
  /** The bubble shows only while a player has a video open. */
  onlyWithVideo: boolean
  /** NewPipe, LibreTube and renamed builds of YouTube's app are read too. */
  otherPlayers: boolean
  bubblePosition: BubblePosition
  /** A share waits here through sign-in, during which Android may end the process. */
  waitingShare: Share | null
}

export type DeviceFlagsStore = Mutate<StoreApi<DeviceFlags>, [['zustand/persist', unknown]]>

const FIRST_RUN: DeviceFlags = {
  setupDone: false,
  lastUserId: null,
  saveOnTap: false,
  onlyWithVideo: false,
  otherPlayers: false,
  bubblePosition: { edge: 'right', height: 0.4 },
  waitingShare: null
}

/** The store holds the first-run values until `persist.rehydrate()` has read the saved ones. */
export function createDeviceFlags(storage: StateStorage): DeviceFlagsStore {
  return createStore<DeviceFlags>()(
    persist(() => FIRST_RUN, {
      name: 'deviceFlags',
      storage: createJSONStorage(() => storage),
      skipHydration: true
    })
  )
}
