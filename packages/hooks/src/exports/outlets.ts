import type { ChosenFile, TextFile } from '@cuepin/core'

/** How text leaves an app and comes back into it. */
export interface Outlets {
  /** `html` is the same text with its italics, for a word processor. */
  copy: (text: string, html?: string) => Promise<void>
  saveFile: (file: TextFile) => Promise<void>
  /** Null if the person picks nothing. */
  pickFile: () => Promise<ChosenFile | null>
  showToast: (message: string) => void
  showError: (error: unknown) => void
}
