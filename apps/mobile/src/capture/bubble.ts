import type { AndroidCapture, Size } from '@cuepin/android-capture'
import { logError, type Settings } from '@cuepin/core'
import { openMoments, type Moments } from '@cuepin/features/capture'
import type { Account } from '@cuepin/session'
import { createStore, type StoreApi } from 'zustand'
import type { DeviceFlagsStore } from '@/stores/deviceFlags'
import { createBubbleActions, type BubbleActions } from './bubbleActions'
import { openCard, type Card } from './card'
import type { CaptureDevice } from './device'
import type { KeepAwake } from './keepAwake'
import { activePlayers } from './playback'
import { createToasts, type Toasts } from './toasts'

/**
 * React Native stays awake for sync's first retry, which comes after 5 s. To spare the battery,
 * later retries wait until a touch or a change of network wakes it.
 */
const UNTIL_FIRST_RETRY_MS = 6000

export interface BubbleState {
  /** A copy of the library's settings, so that a tap does not wait for the database. */
  settings: Settings
  screen: Size
  /** Hiding leaves the service running, because Android would not restart it from the background. */
  isHidden: boolean
}

/** The bubble's state and actions for one signed-in person. Its two windows draw them. */
export interface Bubble extends BubbleActions {
  account: Account
  android: AndroidCapture
  store: StoreApi<BubbleState>
  moments: Moments
  card: Card
  toasts: Toasts
  readSettings: () => Promise<void>
  close: () => void
}

interface BubbleOptions {
  account: Account
  flags: DeviceFlagsStore
  device: CaptureDevice
  keepAwake: KeepAwake
}

export async function openBubble(options: BubbleOptions): Promise<Bubble> {
  const { account, flags, device, keepAwake } = options
  const { library } = account
  const { android } = device
  const moments = await openMoments(library, device.newId)
  const settings = await library.settings.get()
  const store = createStore<BubbleState>(() => ({
    settings,
    screen: android.readScreen(),
    isHidden: shouldHide()
  }))
  const card = openCard(library, moments, device.isScreenReaderOn)
  const toasts = createToasts()
  const getSettings = (): Settings => store.getState().settings
  const actions = createBubbleActions({ ...options, moments, toasts, getSettings })
  let releaseHold: (() => void) | null = null

  async function readSettings(): Promise<void> {
    store.setState({ settings: await library.settings.get() })
  }

  function shouldHide(): boolean {
    if (android.isAppInFront()) return true
    // Without notification access no video can be seen, so the bubble stays and a tap says why.
    const needsVideo =
      flags.getState().onlyWithVideo && android.readPermissions().notificationAccess
    return needsVideo && activePlayers(android, flags.getState()).length === 0
  }

  function updateVisibility(): void {
    store.setState({ isHidden: shouldHide() })
  }

  function watchPlayers(): void {
    android.watchMediaApps(flags.getState().onlyWithVideo && android.isServiceRunning())
    updateVisibility()
  }

  function readScreen(): void {
    store.setState({ screen: android.readScreen() })
  }

  function stayAwakeWhileBusy(): void {
    const isCardShown = moments.store.getState().moment !== null && !card.store.getState().isFolded
    const isToastShown = toasts.store.getState().toast !== null
    const isSyncing = library.sync.status.getState().phase === 'syncing'
    if (isCardShown || isToastShown || isSyncing) {
      releaseHold ??= keepAwake.hold()
    } else {
      releaseHold?.()
      releaseHold = null
    }
  }

  const listeners = [
    android.addListener('screenChanged', readScreen),
    android.addListener('mediaAppsChanged', updateVisibility),
    android.addListener('appInFrontChanged', () => {
      // The person may have changed the bubble's switches or its permissions meanwhile.
      watchPlayers()
      if (android.isAppInFront()) {
        toasts.show(null)
        // An open moment stays in view as a pill, so that nobody thinks that it is saved.
        card.fold()
      }
    }),
    android.addListener('statusChanged', () => {
      // Rotations are reported only while the service runs, so one may have been missed.
      readScreen()
      watchPlayers()
    })
  ]
  const subscriptions = [
    library.subscribe(() => void readSettings().catch(logError)),
    library.sync.status.subscribe(({ phase }) => {
      if (phase === 'failing') keepAwake.holdFor(UNTIL_FIRST_RETRY_MS)
      stayAwakeWhileBusy()
    }),
    toasts.store.subscribe(({ toast }) => {
      // While a moment is open, a refusal shows on its card.
      if (toast?.kind === 'refused') card.unfold()
      stayAwakeWhileBusy()
    }),
    moments.store.subscribe(stayAwakeWhileBusy),
    card.store.subscribe(stayAwakeWhileBusy)
  ]
  watchPlayers()
  stayAwakeWhileBusy()

  function close(): void {
    for (const listener of listeners) listener.remove()
    for (const unsubscribe of subscriptions) unsubscribe()
    android.watchMediaApps(false)
    toasts.show(null)
    card.close()
    releaseHold?.()
  }

  return { ...actions, account, android, store, moments, card, toasts, readSettings, close }
}
