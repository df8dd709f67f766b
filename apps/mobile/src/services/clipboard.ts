import { getStringAsync, setStringAsync, StringFormat } from 'expo-clipboard'

export interface Clipboard {
  /** Given `html`, Android makes the plain text from it, for apps that take no HTML. */
  copy: (text: string, html?: string) => Promise<void>
  paste: () => Promise<string>
}

export const expoClipboard: Clipboard = {
  copy: async (text, html) => {
    const inputFormat = html ? StringFormat.HTML : StringFormat.PLAIN_TEXT
    await setStringAsync(html ?? text, { inputFormat })
  },
  paste: () => getStringAsync()
}
