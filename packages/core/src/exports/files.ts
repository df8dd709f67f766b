import { videoTitle } from '../model/video.ts'
import { onOneLine, storableText } from '../text/characters.ts'
import { withoutInvisibles } from '../text/fold.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'

export type FilePart = string | Uint8Array<ArrayBuffer>

/** A file whose parts are made one by one as they are written, so that it is never whole in memory. */
export interface OutputFile {
  name: string
  mimeType: string
  parts: Iterable<FilePart> | AsyncIterable<FilePart>
}

/** The whole of a text file, for the clipboard or a message. */
export async function textOfFile({ parts }: OutputFile): Promise<string> {
  let text = ''
  for await (const part of parts) {
    text += typeof part === 'string' ? part : new TextDecoder().decode(part)
  }
  return text
}

/** Even in three-byte letters, this leaves room within the 255 bytes that file systems allow. */
const LONGEST_TITLE = 63

// What a file system, a URL or Obsidian gives a meaning to, and then the control characters.
const UNSAFE_IN_A_NAME = /[\\/:*?"<>|%#.[\]^{}`]|[^ -~\u00a0-\uffff]/g

/** A name that is one plain file on any system, whatever the title holds. */
export function fileName(title: string, extension: string): string {
  return `${`Cuepin ${safeTitle(title)}`.trim()}.${extension}`
}

/** The same name in every export. The id keeps two videos of one title apart. */
export function videoFileName(video: ShownVideo, extension: string): string {
  const id = video.youtubeVideoId ?? video.id.slice(-12)
  return `${safeTitle(videoTitle(video))} (${id}).${extension}`.trim()
}

function safeTitle(title: string): string {
  const safe = onOneLine(withoutInvisibles(title).replace(UNSAFE_IN_A_NAME, ' '))
  return storableText(safe.slice(0, LONGEST_TITLE)).trim()
}
