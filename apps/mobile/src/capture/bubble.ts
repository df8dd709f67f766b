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

/** Sync first retries after 5 s. Its later retries wait for a touch or a change of network. */
const UNTIL_FIRST_RETRY_MS = 6000

export interface BubbleState {
  /** Held here, so that a tap waits for no database. */
  settings: Settings
  screen: Size
  /** The service runs on while the bubble is hidden, as it could not start from the background. */
  isHidden: boolean
}

/** What the bubble does for one signed-in person. Its two windows only draw this. */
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
      // A service that has just started saw no earlier rotation.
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
