// The few types that WXT would generate, written out so that checks need no build first.
import 'wxt/browser'

declare global {
  interface ImportMetaEnv {
    readonly FIREFOX: boolean
    /** The server that a fresh install signs in to. Without it, Welcome asks for one. */
    readonly WXT_SERVER_URL?: string
    /** "off" leaves out all that uses YouTube's unofficial interface. */
    readonly WXT_YOUTUBE_ACCESS?: string
  }
}

declare module 'wxt/browser' {
  interface WxtRuntime {
    getURL: (path: string) => string
  }
}
