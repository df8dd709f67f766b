import { onOneLine, storableText } from '../text/characters.ts'

export interface TextFile {
  name: string
  mimeType: string
  text: string
}

/** A name that is one plain file on any system, whatever the title holds. */
export function fileName(title: string, extension: string): string {
  // Control characters too: they are what lies below the space.
  const safe = onOneLine(title.replace(/[\\/:*?"<>|%#.[\]^{}`]|[^ -\uffff]/g, ' '))
  return `${storableText(`Cuepin ${safe}`.slice(0, 70)).trim()}.${extension}`
}
