import type { AndroidCapture, Permissions } from '@cuepin/android-capture'
import type { StoreApi } from 'zustand'

export type Permission = keyof Permissions

export type SettingsPage = Permission | 'appInfo'

export interface NotificationText {
  title: string
  body: string
}

/** All that capturing needs from the phone. */
export interface CaptureDevice {
  android: AndroidCapture
  isScreenReaderOn: StoreApi<boolean>
  /** For how long this phone may report the overlay permission as it was before a change. */
  permissionLagMs: number
  /** Settles once the person is back. */
  openSettings: (page: SettingsPage) => Promise<void>
  /** Shows Android's permission dialog. False if Android will no longer show it. */
  requestPostNotifications: () => Promise<boolean>
  /** Posts the one notification that Cuepin has besides the service's. Null removes it. */
  setNotification: (text: NotificationText | null) => Promise<void>
  /** Brings the app to the front, at a route such as `/setup`. Some phones ignore it. */
  openApp: (route: string) => void
  vibrate: () => void
  newId: () => string
}
