export interface Permissions {
  overlay: boolean
  notificationAccess: boolean
  postNotifications: boolean
}

/** What an app tells Android about its playback. */
export interface MediaSession {
  /** Buffering and seeking count as paused. */
  state: 'playing' | 'paused' | 'stopped'
  /** Negative when unknown. */
  positionMs: number
  /** Zero or negative when unknown. */
  durationMs: number
  title: string
  artist: string
  /** Where the picture of what is playing came from. Blank if the app does not say. */
  artworkUri: string
}

/** In density-independent pixels. */
export interface Size {
  width: number
  height: number
}

export interface WindowFrame extends Size {
  x: number
  y: number
  /** A window that takes the keyboard also brings the system bars back over a video. */
  takesKeyboard?: boolean
}

/**
 * Each window shows the React root named `bubble`, and gives it this as its `window` prop. There
 * are two, so that the bubble stays under the finger while the panel comes, grows and goes.
 */
export type WindowName = 'bubble' | 'panel'

export type CaptureEvent =
  /** The service started or stopped, or the overlay permission changed. */
  | 'statusChanged'
  /** The person pressed Stop on the service's notification. */
  | 'stopPressed'
  /** Sent only while the service runs. */
  | 'screenChanged'
  /** The person pressed Back, or touched another window, while a window had the keyboard. */
  | 'typingEnded'
  /** Cuepin came to the front or left it. Sent only while the service runs. */
  | 'appInFrontChanged'
  /** A media session came or went. Sent only after `watchMediaApps(true)`. */
  | 'mediaAppsChanged'

export interface AndroidCapture {
  readonly packageName: string
  /** How Android's settings name the service that holds notification access. */
  readonly listenerComponent: string
  readPermissions: () => Permissions
  /** The package names of the apps that have a media session. Empty without notification access. */
  readMediaApps: () => string[]
  /** It needs notification access, so call it again once that is granted. */
  watchMediaApps: (isOn: boolean) => void
  /** Empty without notification access. */
  readMediaSessions: (packageName: string) => MediaSession[]
  /** The screen without its system bars, shown or hidden. Frames are placed inside it. */
  readScreen: () => Size
  isServiceRunning: () => boolean
  /** Known only while the service runs. */
  isAppInFront: () => boolean
  /** Android refuses unless the app is visible. Once started, it returns after each reboot. */
  startService: () => void
  stopService: () => void
  /** Null hides the window. */
  placeWindow: (name: WindowName, frame: WindowFrame | null) => void
  /** Over another app, React Native draws and runs timers only during a touch or while busy. */
  setBusy: (isBusy: boolean) => void
  addListener: (event: CaptureEvent, listener: () => void) => { remove: () => void }
}
