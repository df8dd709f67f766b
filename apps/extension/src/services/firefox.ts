import { browser } from 'wxt/browser'

/** The calls that only Firefox has, which WXT's types leave out. */
interface FirefoxCalls {
  sidebarAction: { open: () => Promise<void> }
  commands: { openShortcutSettings: () => Promise<void> }
}

/** Null in the build for Chromium. */
export const firefox = import.meta.env.FIREFOX ? (browser as unknown as FirefoxCalls) : null
