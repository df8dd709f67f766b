import type { Permissions } from '@cuepin/android-capture'
import type { Account, Session } from '@cuepin/session'
import { createStore, type StoreApi } from 'zustand'
import type { DeviceFlagsStore } from '@/stores/deviceFlags'
import { openBubble, type Bubble } from './bubble'
import type { CaptureDevice, Notice, SettingsPage } from './device'
import { createKeepAwake, type KeepAwake } from './keepAwake'

export interface CaptureState {
  permissions: Permissions
  /** Whether both permissions that a capture needs are granted. */
  canCapture: boolean
  /** Whether the bubble is on screen. */
  isRunning: boolean
  /** What the overlay's windows draw. Null unless someone is signed in. */
  bubble: Bubble | null
}

export interface Capture {
  store: StoreApi<CaptureState>
  keepAwake: KeepAwake
  /** Reads the permissions again, and starts or stops the bubble to match. */
  refresh: () => void
  /** Takes the person to where a permission is granted, and settles once they are back. */
  openSettings: (page: SettingsPage) => Promise<void>
  /** The bubble's switch, which Setup, the Library, Settings and the notification's Stop share. */
  setEnabled: (isEnabled: boolean) => Promise<void>
}

export interface CaptureOptions {
  session: Session
  flags: DeviceFlagsStore
  device: CaptureDevice
}

const CAPTURE_IS_OFF: Notice = {
  title: 'Capture is off',
  body: 'Allow Cuepin to display over other apps to bring the bubble back.'
}

/** Keeps the bubble in step with the session, its switch and the permissions. It needs no screen. */
export function createCapture({ session, flags, device }: CaptureOptions): Capture {
  const { android } = device
  const store = createStore<CaptureState>(() => ({ ...readStatus(), bubble: null }))
  const keepAwake = createKeepAwake(android)
  let account: Account | null = null

  function readStatus(): Omit<CaptureState, 'bubble'> {
    const permissions = android.readPermissions()
    const canCapture = permissions.overlay && permissions.notificationAccess
    return { permissions, canCapture, isRunning: android.isServiceRunning() }
  }

  function updateStatus(): void {
    const couldNotify = store.getState().permissions.postNotifications
    store.setState(readStatus())
    const { isRunning, permissions } = store.getState()
    if (!isRunning) return

    if (!permissions.overlay) {
      android.stopService()
      void device.setNotice(CAPTURE_IS_OFF)
    } else if (permissions.postNotifications && !couldNotify) {
      // Android dropped the service's notification until now. Another start posts it again.
      android.startService()
    }
  }

  function refresh(): void {
    updateStatus()
    const { bubble, canCapture, isRunning } = store.getState()
    // After a reboot the service runs first, and must not be stopped while the library opens.
    const isOpening = session.store.getState().phase === 'starting' || (account && !bubble)
    if (isOpening) return

    if (!bubble?.store.getState().settings.bubbleEnabled) {
      android.stopService()
    } else if (!isRunning && canCapture && flags.getState().setupDone) {
      android.startService()
      void device.setNotice(null)
    }
  }

  async function followSession(): Promise<void> {
    const state = session.store.getState()
    const next = state.phase === 'signedIn' ? state.account : null
    if (next === account) return refresh()

    account = next
    store.getState().bubble?.close()
    store.setState({ bubble: null })
    if (!next) return refresh()

    const bubble = await openBubble({ account: next, flags, device, keepAwake })
    if (account !== next) return bubble.close()
    bubble.store.subscribe(({ settings }, before) => {
      if (settings.bubbleEnabled !== before.settings.bubbleEnabled) refresh()
    })
    store.setState({ bubble })
    refresh()
  }

  async function setEnabled(bubbleEnabled: boolean): Promise<void> {
    await account?.library.settings.edit({ bubbleEnabled })
    await store.getState().bubble?.readSettings()
    refresh()
  }

  async function openSettings(page: SettingsPage): Promise<void> {
    const mayAsk = page === 'postNotifications' && !store.getState().permissions.postNotifications
    const wasAsked = mayAsk && (await device.askToNotify())
    if (!wasAsked) await device.openSettings(page)
    refresh()
  }

  android.addListener('statusChanged', updateStatus)
  android.addListener('stopPressed', () => void setEnabled(false))
  flags.subscribe(({ setupDone }, before) => {
    if (setupDone !== before.setupDone) refresh()
  })
  session.store.subscribe(() => void followSession())
  void followSession()

  return { store, keepAwake, refresh, openSettings, setEnabled }
}
