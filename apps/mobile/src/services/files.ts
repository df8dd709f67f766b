import type { ChosenFile, TextFile } from '@cuepin/core'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface Files {
  /** Offers the file in Android's share sheet. */
  share: (file: TextFile) => Promise<void>
  /** Null if the person picks nothing. */
  pick: () => Promise<ChosenFile | null>
}

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared')

/** The receiving app may read a file long after the share, so files stay until the library goes. */
export function deleteSharedFiles(): void {
  const folder = sharedFolder()
  if (folder.exists) folder.delete()
}

export const androidFiles: Files = {
  share: async ({ name, mimeType, text }) => {
    const file = new File(sharedFolder(), name)
    file.create({ intermediates: true, overwrite: true })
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
