import type {
  AndroidCapture,
  CaptureEvent,
  MediaSession,
  Permissions,
  Size,
  WindowFrame,
  WindowName
} from '@cuepin/android-capture'
import type { CaptureDevice, NotificationText, SettingsPage } from '@cuepin/mobile/capture/device'
import { YOUTUBE_PACKAGE } from '@cuepin/mobile/capture/playback'
import { createStore, type StoreApi } from 'zustand'

export interface AndroidState {
  /** The YouTube app's media session. */
  playback: MediaSession | null
  /** The media sessions of other apps, by package name. */
  otherPlayback: Record<string, MediaSession>
  isWatchingMediaApps: boolean
  isAppInFront: boolean
  permissions: Permissions
  screen: Size
  isRunning: boolean
  isBusy: boolean
  frames: Record<WindowName, WindowFrame | null>
  notification: NotificationText | null
  /** The page of Android's settings that was opened last. */
  settingsPage: SettingsPage | null
}

export interface CaptureStandIn extends CaptureDevice {
  /** Set what plays, `isAppInFront` and `screen` here. The app sets the rest. */
  store: StoreApi<AndroidState>
  setPermissions: (permissions: Partial<Permissions>) => void
  /** 'stopPressed' is the notification's Stop, and 'typingEnded' is Back over the keyboard. */
  emit: (event: CaptureEvent) => void
}

const FRESH_INSTALL: AndroidState = {
  playback: null,
  otherPlayback: {},
  isWatchingMediaApps: false,
  isAppInFront: true,
  permissions: { overlay: false, notificationAccess: false, postNotifications: false },
  screen: { width: 360, height: 640 },
  isRunning: false,
  isBusy: false,
  frames: { bubble: null, panel: null },
  notification: null,
  settingsPage: null
}

function readableSessions(state: AndroidState): Record<string, MediaSession> {
  const { playback, otherPlayback, permissions } = state
  if (!permissions.notificationAccess) return {}
  return playback ? { ...otherPlayback, [YOUTUBE_PACKAGE]: playback } : otherPlayback
}

function mediaApps(state: AndroidState): string[] {
  return Object.keys(readableSessions(state))
}

/** Stands in for Android and the YouTube app, in screen tests and the preview. */
export function createCaptureStandIn(openApp: CaptureDevice['openApp']): CaptureStandIn {
  const store = createStore(() => FRESH_INSTALL)
  const { getState, setState } = store
  const listeners = new Set<{ event: CaptureEvent; listener: () => void }>()

  function emit(event: CaptureEvent): void {
    for (const entry of listeners) if (entry.event === event) entry.listener()
  }

  // Like Android, it reports changes only while the service runs, and watches only one permission.
  store.subscribe((now, before) => {
    const overlayChanged = now.isRunning && now.permissions.overlay !== before.permissions.overlay
    if (overlayChanged || now.isRunning !== before.isRunning) emit('statusChanged')
    if (now.isRunning && now.screen !== before.screen) emit('screenChanged')
    if (now.isRunning && now.isAppInFront !== before.isAppInFront) emit('appInFrontChanged')
    const appsChanged = mediaApps(now).join() !== mediaApps(before).join()
    if (now.isWatchingMediaApps && appsChanged) emit('mediaAppsChanged')
  })

  const android: AndroidCapture = {
    packageName: 'app.cuepin.android',
    listenerComponent: 'app.cuepin.android/app.cuepin.capture.MediaAccessService',
    readPermissions: () => getState().permissions,
    readMediaApps: () => mediaApps(getState()),
    watchMediaApps: (isOn) =>
      setState({ isWatchingMediaApps: isOn && getState().permissions.notificationAccess }),
    readMediaSessions: (packageName) => {
      const session = readableSessions(getState())[packageName]
      return session ? [session] : []
    },
    readScreen: () => getState().screen,
    isServiceRunning: () => getState().isRunning,
    isAppInFront: () => getState().isRunning && getState().isAppInFront,
    startService: () => setState({ isRunning: true }),
    stopService: () => setState({ isRunning: false, isBusy: false, frames: FRESH_INSTALL.frames }),
    placeWindow: (name, frame) => setState({ frames: { ...getState().frames, [name]: frame } }),
    setBusy: (isBusy) => setState({ isBusy: isBusy && getState().isRunning }),
    addListener: (event, listener) => {
      const entry = { event, listener }
      listeners.add(entry)
      return { remove: () => listeners.delete(entry) }
    }
  }

  return {
    store,
    emit,
    setPermissions: (changed) =>
      setState({ permissions: { ...getState().permissions, ...changed } }),
    android,
    isScreenReaderOn: createStore<boolean>(() => false),
    permissionLagMs: 0,
    openApp,
    openSettings: (settingsPage) => Promise.resolve(setState({ settingsPage })),
    requestPostNotifications: () => Promise.resolve(false),
    setNotification: (text) =>
      Promise.resolve(
        setState({ notification: getState().permissions.postNotifications ? text : null })
      ),
    vibrate: () => {},
    newId: () => crypto.randomUUID()
  }
}
