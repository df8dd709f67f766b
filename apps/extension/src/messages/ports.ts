import type { User } from '@cuepin/core'
import type { MomentsState } from '@cuepin/features/capture'
import type { SyncStatus } from '@cuepin/library'
import type { SessionState } from '@cuepin/session'
import { browser, type Browser } from 'wxt/browser'

/** A page holds a port of this name while it is in view. The port closes with the page. */
export const VISIBLE_PAGE_PORT = 'visiblePage'

/** The browser ends a background that has had no message for 30 seconds, even in a long poll. */
const HEARTBEAT_MS = 20_000
const RECONNECT_MS = 250

/** The session without its account, whose library and backend cannot be sent as JSON. */
export interface SessionView extends Omit<SessionState, 'account'> {
  user: User | null
}

/** What the background posts to each open page when its state changes. */
export type StateUpdate =
  | { type: 'session'; state: SessionView }
  | { type: 'sync'; state: SyncStatus }
  | { type: 'card'; state: MomentsState }
  | { type: 'draftsChanged' }
  | { type: 'libraryChanged' }

/** Calls the listener with the background's whole state at first, and then with each change. */
export function listenForUpdates(listener: (update: StateUpdate) => void): void {
  const port = browser.runtime.connect()
  port.onMessage.addListener(listener)
  // The port closes when the browser ends an idle background. Connecting starts it again, so a
  // hidden page waits until it is shown.
  port.onDisconnect.addListener(() => {
    const reconnect = (): void => listenForUpdates(listener)
    if (document.hidden) document.addEventListener('visibilitychange', reconnect, { once: true })
    else setTimeout(reconnect, RECONNECT_MS)
  })
}

/** Tells the background that this page is in view, until the returned function is called. */
export function reportVisible(): () => void {
  let port: Browser.runtime.Port | null = null
  let timer: ReturnType<typeof setTimeout> | undefined

  function beat(): void {
    port ??= connect()
    port.postMessage('heartbeat')
    timer = setTimeout(beat, HEARTBEAT_MS)
  }

  function connect(): Browser.runtime.Port {
    const opened = browser.runtime.connect({ name: VISIBLE_PAGE_PORT })
    opened.onDisconnect.addListener(() => {
      port = null
      clearTimeout(timer)
      timer = setTimeout(beat, RECONNECT_MS)
    })
    return opened
  }

  beat()
  return () => {
    clearTimeout(timer)
    port?.disconnect()
  }
}
