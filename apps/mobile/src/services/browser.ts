import { openURL } from 'expo-linking'
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser'
import { colors } from '@cuepin/theme'

export interface Browser {
  /** Where the sign-in page sends the person back to. It leads to the `auth/callback` route. */
  signInReturnUrl: string
  /** Settles once the person is back, whether or not they signed in. */
  openSignIn: (url: string) => Promise<void>
  /** Shows a web page in a tab over Cuepin. */
  openPage: (url: string) => Promise<void>
  /** Hands a link to the app that owns it, such as YouTube. */
  openLink: (url: string) => Promise<void>
}

const signInReturnUrl = 'cuepin://auth/callback'
const tab = { toolbarColor: colors.page }

export const androidBrowser: Browser = {
  signInReturnUrl,
  openSignIn: async (url) => {
    // Kept in recents, or the tab would close when the person leaves to read their mail.
    await openAuthSessionAsync(url, signInReturnUrl, { ...tab, showInRecents: true })
  },
  openPage: async (url) => {
    await openBrowserAsync(url, tab)
  },
  openLink: async (url) => {
    await openURL(url)
  }
}
