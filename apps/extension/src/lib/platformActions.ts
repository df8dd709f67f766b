import { createTitleLookUp, downloadPicture } from '@cuepin/backend-client'
import { thumbnailLink, type OutputFile } from '@cuepin/core'
import type { PickedFile, PlatformActions } from '@cuepin/features/exports'
import { showError, showToast } from '@/components/ui'

export const platformActions: PlatformActions = {
  copy,
  saveFile,
  pickFile,
  downloadThumbnail: (youtubeVideoId) => downloadPicture(thumbnailLink(youtubeVideoId)),
  showToast,
  showError
}

export const lookUpTitle = createTitleLookUp()

function copy(text: string, html?: string): Promise<void> {
  if (!html) return navigator.clipboard.writeText(text)
  return navigator.clipboard.write([new ClipboardItem({ 'text/plain': text, 'text/html': html })])
}

/** Downloads by clicking a link, so that the extension needs no "downloads" permission. */
async function saveFile({ name, mimeType, parts }: OutputFile): Promise<void> {
  // The browser keeps a blob outside the page's memory, and on disk if it is large.
  const blobs: Blob[] = []
  for await (const part of parts) blobs.push(new Blob([part]))

  const href = URL.createObjectURL(new Blob(blobs, { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}

async function pickFile(extensions: string[] = []): Promise<PickedFile | null> {
  const accept = extensions.join()
  const input = Object.assign(document.createElement('input'), { type: 'file', accept })
  await new Promise((answered) => {
    input.addEventListener('change', answered)
    input.addEventListener('cancel', answered)
    input.click()
  })
  const file = input.files?.[0]
  if (!file) return null
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer())
  return { name: file.name, size: file.size, bytes }
}
