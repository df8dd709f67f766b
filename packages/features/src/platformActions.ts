import type { ChosenFile, DownloadThumbnail, OutputFile } from '@cuepin/core'

export const CHOOSE_A_FILE = 'Choose a file'

export interface PickedFile extends ChosenFile {
  name: string
}

/** The clipboard, files and toasts, which the phone and the extension each supply in their own way. */
export interface PlatformActions {
  /** `html` is the same text with its italics, for a word processor. */
  copy: (text: string, html?: string) => Promise<void>
  /** Offers text in the system's share sheet, where there is one. */
  shareText?: (text: string) => Promise<void>
  /** Writes every part and then hands the file to the person. If a part throws, there is no file. */
  saveFile: (file: OutputFile) => Promise<void>
  /** Null if the person picks nothing. A desktop's picker first shows these kinds, such as ".csv". */
  pickFile: (extensions?: string[]) => Promise<PickedFile | null>
  downloadThumbnail: DownloadThumbnail
  showToast: (message: string) => void
  showError: (error: unknown) => void
}

export type Undo = () => Promise<void>

/** How an app tells the person what happened. */
export interface Toasts {
  showToast: (message: string) => void
  showUndo: (message: string, undo: Undo) => void
}
