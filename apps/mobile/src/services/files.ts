import type { OutputFile } from '@cuepin/core'
import type { PickedFile } from '@cuepin/features/exports'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { z } from 'zod'

/** A finished file in the app's own storage. */
export interface WrittenFile {
  name: string
  mimeType: string
  uri: string
}

export interface Files {
  write: (file: OutputFile) => Promise<WrittenFile>
  /** Offers the file in Android's share sheet. */
  share: (file: WrittenFile) => Promise<void>
  shareText: (text: string) => Promise<void>
  /** Asks for a folder and copies the file there. False if the person picks none. */
  saveToFolder: (file: WrittenFile) => Promise<boolean>
  /** Null if the person picks nothing. */
  pick: () => Promise<PickedFile | null>
  /** A file that another app has shared. */
  open: (file: { name: string; uri: string }) => PickedFile
}

const BYTES_PER_COPY = 1_000_000
const cancelledPickerSchema = z.object({ code: z.literal('ERR_PICKER_CANCELLED') })

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared')

/** Called only when a library is removed, since another app may read a shared file much later. */
export function deleteSharedFiles(): void {
  const folder = sharedFolder()
  if (folder.exists) folder.delete()
}

export const androidFiles: Files = {
  write: async ({ name, mimeType, parts }) => {
    const file = new File(sharedFolder(), name)
    file.create({ intermediates: true, overwrite: true })
    try {
      for await (const part of parts) await file.write(part, { append: true })
    } catch (error) {
      file.delete()
      throw error
    }
    return { name, mimeType, uri: file.uri }
  },

  share: ({ name, mimeType, uri }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  shareText: async (message) => {
    await Share.share({ message })
  },

  saveToFolder: async ({ name, uri }) => {
    const folder = await pickFolder()
    if (!folder) return false
    // For this type Android adds no extension of its own. It numbers a name that is already taken.
    await copyBytes(new File(uri), folder.createFile(name, 'application/octet-stream'))
    return true
  },

  pick: async () => {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0]
    return picked ? openFile(picked) : null
  },

  open: openFile
}

function openFile({ name, uri, size }: { name: string; uri: string; size?: number }): PickedFile {
  const file = new File(uri)
  return { name, size: size ?? file.size, bytes: () => file.bytes() }
}

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync()
  } catch (error) {
    if (cancelledPickerSchema.safeParse(error).success) return null
    throw error
  }
}

/** `File.copy` cannot do this: it refuses, or else deletes, a target that exists. */
async function copyBytes(source: File, target: File): Promise<void> {
  const reader = source.open(FileMode.ReadOnly)
  const writer = target.open(FileMode.WriteOnly)
  try {
    for (let copied = 0; copied < source.size; copied += BYTES_PER_COPY) {
      await writer.writeBytes(await reader.readBytes(BYTES_PER_COPY))
    }
  } catch (error) {
    // Half a file would pass for a whole backup.
    target.delete()
    throw error
  } finally {
    reader.close()
    writer.close()
  }
}
