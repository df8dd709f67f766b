import type { ChosenFile, TextFile } from '@cuepin/core'
import type { Outlets } from '@cuepin/hooks/exports'
import { showError, showToast } from '@/components/ui'

export const outlets: Outlets = { copy, saveFile, pickFile, showToast, showError }

function copy(text: string, html?: string): Promise<void> {
  if (!html) return navigator.clipboard.writeText(text)
  return navigator.clipboard.write([new ClipboardItem({ 'text/plain': text, 'text/html': html })])
}

/** Through a link, which needs no permission to manage the person's downloads. */
function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
  return Promise.resolve()
}

async function pickFile(): Promise<ChosenFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.json' })
  await new Promise((answered) => {
    input.addEventListener('change', answered)
    input.addEventListener('cancel', answered)
    input.click()
  })
  const file = input.files?.[0]
  return file
    ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
    : null
}
