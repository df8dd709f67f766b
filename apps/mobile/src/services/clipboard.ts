import { getStringAsync, setStringAsync } from 'expo-clipboard'

export interface Clipboard {
  copy: (text: string) => Promise<void>
  paste: () => Promise<string>
}

export const expoClipboard: Clipboard = {
  copy: async (text) => {
    await setStringAsync(text)
  },
  paste: () => getStringAsync()
}
