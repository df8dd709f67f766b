import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface TextFile {
  name: string
  mimeType: string
  text: string
}

export interface PickedFile {
  name: string
  /** In bytes, so that a file that is too large can be refused unread. */
  size: number
  bytes: () => Promise<Uint8Array>
}

export interface Files {
  /** Offers the file in Android's share sheet. */
  share: (file: TextFile) => Promise<void>
  /** Null if the person picks nothing. */
  pick: () => Promise<PickedFile | null>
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
    return { name: picked.name, size: picked.size ?? file.size, bytes: () => file.bytes() }
  }
}
