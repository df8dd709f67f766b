import type { Permissions } from '@cuepin/android-capture'
import { describeError, logError } from '@cuepin/core'
import type { Account, Session } from '@cuepin/session'
import { createStore, type StoreApi } from 'zustand'
import type { DeviceFlagsStore } from '@/stores/deviceFlags'
import { openBubble, type Bubble } from './bubble'
import type { CaptureDevice, SettingsPage } from './device'
import { createKeepAwake, type KeepAwake } from './keepAwake'

export interface CaptureState {
  permissions: Permissions
  /** Whether both permissions that a capture needs are granted. */
  canCapture: boolean
  /** Whether the bubble is on, though it may be hidden for now. */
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

const NO_OVERLAY = 'Allow Cuepin to display over other apps to bring the bubble back.'
const NOT_SAVED = 'Your last clip is not saved yet. Start the bubble to get it back.'

const PERMISSION_POLL_MS = 1000

/**
 * Starts and stops the bubble's service to match the session, the bubble's switch and the
 * permissions. It needs no screen. A tap on the bubble is handled in `bubbleActions.ts`.
 */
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

  function sayCaptureIsOff(reason: string): void {
    device.setNotification({ title: 'Capture is off', body: reason }).catch(logError)
  }

  function updateStatus(): void {
    const before = store.getState()
    store.setState(readStatus())
    const { isRunning, permissions } = store.getState()

    if (!isRunning) {
      if (before.isRunning) void saveOpenMoment()
    } else if (!permissions.overlay) {
      android.stopService()
      sayCaptureIsOff(NO_OVERLAY)
    } else if (permissions.postNotifications && !before.permissions.postNotifications) {
      // Without the permission, Android dropped the service's notification. A start posts it again.
      android.startService()
    }
  }

  /** The card closes when the service ends, so what is on it has to be saved now. */
  async function saveOpenMoment(): Promise<void> {
    const moments = store.getState().bubble?.moments
    if (!moments?.store.getState().moment) return
    const saved = await moments.save()
    if (!saved) sayCaptureIsOff(NOT_SAVED)
  }

  function startOrStop(): void {
    updateStatus()
    const { bubble, canCapture, isRunning } = store.getState()
    const { phase, notice } = session.store.getState()
    // After a reboot the service runs first, and must not be stopped while the library opens.
    const isOpening = phase === 'starting' || (account !== null && bubble === null)
    if (isOpening) return

    if (!bubble) {
      android.stopService()
      // Someone who signs out or deletes their account knows why. Only a fault needs explaining.
      if (isRunning && notice && phase !== 'deleting') sayCaptureIsOff(notice)
    } else if (!bubble.store.getState().settings.bubbleEnabled) {
      android.stopService()
    } else if (!isRunning && canCapture && flags.getState().setupDone) {
      android.startService()
      device.setNotification(null).catch(logError)
    }
  }

  /** On a phone that reports a change of the overlay permission late, keeps looking for one. */
  function pollOverlayPermission(): void {
    if (device.permissionLagMs === 0) return
    const poll = setInterval(() => {
      if (android.readPermissions().overlay !== store.getState().permissions.overlay) startOrStop()
    }, PERMISSION_POLL_MS)
    setTimeout(() => clearInterval(poll), device.permissionLagMs)
    keepAwake.holdFor(device.permissionLagMs)
  }

  function refresh(): void {
    startOrStop()
    pollOverlayPermission()
  }

  function offerSetupToNewUser({ user }: Account): void {
    const { lastUserId } = flags.getState()
    if (user.id === lastUserId) return
    if (lastUserId && !readStatus().canCapture) flags.setState({ setupDone: false })
    flags.setState({ lastUserId: user.id })
  }

  function followSession(): void {
    const state = session.store.getState()
    const next = state.phase === 'signedIn' ? state.account : null
    if (next !== account) {
      account = next
      store.getState().bubble?.close()
      store.setState({ bubble: null })
      if (next) {
        offerSetupToNewUser(next)
        void openBubbleFor(next)
      }
    }
    startOrStop()
  }

  async function openBubbleFor(owner: Account): Promise<void> {
    try {
      const bubble = await openBubble({ account: owner, flags, device, keepAwake })
      if (account !== owner) return bubble.close()
      bubble.store.subscribe(({ settings }, before) => {
        if (settings.bubbleEnabled !== before.settings.bubbleEnabled) startOrStop()
      })
      store.setState({ bubble })
      startOrStop()
    } catch (error) {
      if (account !== owner) return
      android.stopService()
      sayCaptureIsOff(describeError(error))
    }
  }

  async function setEnabled(bubbleEnabled: boolean): Promise<void> {
    await account?.library.settings.edit({ bubbleEnabled })
    await store.getState().bubble?.readSettings()
    startOrStop()
  }

  async function openSettings(page: SettingsPage): Promise<void> {
    let wasAskedInDialog = false
    if (page === 'postNotifications' && !store.getState().permissions.postNotifications) {
      wasAskedInDialog = await device.requestPostNotifications()
    }
    if (!wasAskedInDialog) await device.openSettings(page)
    refresh()
  }

  android.addListener('statusChanged', () => {
    updateStatus()
    pollOverlayPermission()
  })
  android.addListener('stopPressed', () => void setEnabled(false).catch(logError))
  flags.subscribe(({ setupDone }, before) => {
    if (setupDone !== before.setupDone) startOrStop()
  })
  session.store.subscribe(followSession)
  followSession()

  return { store, keepAwake, refresh, openSettings, setEnabled }
}
