import { browser, type Browser } from 'wxt/browser'

/** A page holds a port of this name while it is in view. The port closes with the page. */
export const VISIBLE_PAGE = 'visiblePage'

/** The browser ends a background that has had no message for 30 seconds, long poll and all. */
const HEARTBEAT_MS = 20_000
const RECONNECT_MS = 250

/** Tells the background that this page is in view, until the call that it gives. */
export function reportVisible(): () => void {
  let port: Browser.runtime.Port | null = null
  let timer: ReturnType<typeof setTimeout> | undefined

  function beat(): void {
    port ??= connect()
    port.postMessage('heartbeat')
    timer = setTimeout(beat, HEARTBEAT_MS)
  }

  function connect(): Browser.runtime.Port {
    const opened = browser.runtime.connect({ name: VISIBLE_PAGE })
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
