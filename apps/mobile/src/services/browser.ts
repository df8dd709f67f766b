import { colors } from '@cuepin/theme'
import { openURL } from 'expo-linking'
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser'

export interface Browser {
  /** Where the sign-in page sends the person back to. It leads to the `sign-in-return` route. */
  signInReturnUrl: string
  /** Settles once the person is back, whether or not they signed in. */
  openSignIn: (url: string) => Promise<void>
  /** Shows a web page in a tab over Cuepin. */
  openPage: (url: string) => Promise<void>
  /** Hands a link to the app that owns it, such as YouTube. */
  openLink: (url: string) => Promise<void>
}

const signInReturnUrl = 'cuepin://sign-in-return'
const tab = { toolbarColor: colors.page }

export const androidBrowser: Browser = {
  signInReturnUrl,
  openSignIn: async (url) => {
    await openAuthSessionAsync(url, signInReturnUrl, tab)
  },
  openPage: async (url) => {
    await openBrowserAsync(url, tab)
  },
  openLink: async (url) => {
    await openURL(url)
  }
}
