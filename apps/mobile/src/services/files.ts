import type { ChosenFile, TextFile } from '@cuepin/core'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface Files {
  /** Offers the file in Android's share sheet. */
  share: (file: TextFile) => Promise<void>
  /** Null if the person picks nothing. */
  pick: () => Promise<ChosenFile | null>
}

export const androidFiles: Files = {
  share: async ({ name, mimeType, text }) => {
    const file = new File(Paths.cache, name)
    await file.write(text)
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
  },

  pick: async () => {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0]
    if (!picked) return null
    const file = new File(picked.uri)
    return { size: picked.size ?? file.size, bytes: () => file.bytes() }
  }
}
