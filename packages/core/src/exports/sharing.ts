import { escape } from 'es-toolkit'
import { citeClip, clipLink } from '../citations/citeClip.ts'
import { thumbnailLink } from '../links/youtubeLinks.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { countOf } from '../text/characters.ts'
import { formatTime } from '../time/formatTime.ts'
import { formatRange } from '../time/range.ts'
import { noteAsPlainText } from './noteAsPlainText.ts'

// What is made here goes to other people, so it never holds a summary, spoken words or a board.

/** Gives a video's thumbnail as a `data:` address, or null if it cannot be had. */
export type DownloadThumbnail = (youtubeVideoId: string) => Promise<string | null>

export interface ShareOptions {
  includesNotes?: boolean
  downloadThumbnail?: DownloadThumbnail
}

export async function* writeLinkList(
  clips: AsyncIterable<FullClip>,
  { includesNotes }: ShareOptions
): AsyncIterable<string> {
  let separator = ''
  for await (const clip of clips) {
    const note = includesNotes ? noteAsPlainText(clip.note) : ''
    yield `${separator}${citeClip(clip)}${note && `\n${note}`}`
    separator = '\n\n'
  }
}

const PAGE_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data: https://i.ytimg.com"

const PAGE_STYLE = `
body { max-width: 46rem; margin: 2rem auto; padding: 0 1.25rem; color: #171b23; background: #fff;
  font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere }
ol { margin: 0; padding: 0; list-style: none }
li { display: flex; align-items: start; gap: 1rem; padding: 1rem 0; border-top: 1px solid #d5dae3;
  break-inside: avoid }
li > div { min-width: 0 }
.picture { flex: none; width: min(10rem, 32%); aspect-ratio: 16 / 9; border-radius: 6px;
  background: #e6e9ef center / cover; -webkit-print-color-adjust: exact; print-color-adjust: exact }
h1, h2, p { unicode-bidi: plaintext; text-align: left }
h2, p { margin: 0 0 0.25rem; font-size: 1rem }
a { color: #075985 }
.details, footer { color: #4b5565; font-size: 0.875rem }
.note { margin-top: 0.5rem; white-space: pre-wrap }
footer { padding: 1rem 0; border-top: 1px solid #d5dae3 }
@media print { body { max-width: none; margin: 0 } }`

/** One page with no script, which holds its own styles and pictures. */
export async function* writeWebPage(
  clips: AsyncIterable<FullClip>,
  title: string,
  { includesNotes, downloadThumbnail }: ShareOptions
): AsyncIterable<string> {
  yield `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}">
<title>${escape(title)}</title>
<style>${PAGE_STYLE}</style>
<h1>${escape(title)}</h1>
<ol>\n`

  const pictureOf = createPictures(downloadThumbnail)
  let count = 0
  let totalMs = 0
  for await (const clip of clips) {
    count++
    totalMs += clip.endMs - clip.startMs
    const note = includesNotes ? noteAsPlainText(clip.note) : ''
    yield pageItem(clip, await pictureOf(clip.video.youtubeVideoId), note)
  }
  yield `</ol>\n<footer>${countOf(count, 'clip')} · ${formatTime(totalMs)} · Made with Cuepin</footer>\n`
}

function pageItem(clip: FullClip, picture: string, note: string): string {
  const link = clipLink(clip)
  const channel = clip.video.channel && ` · <bdi>${escape(clip.video.channel)}</bdi>`
  const lines = [
    `<li>${picture}<div>`,
    `<h2>${escape(videoTitle(clip.video))}</h2>`,
    `<p class="details">${formatRange(clip)}${channel}</p>`,
    // The address is written out so that it is still there on paper.
    link && `<p class="details"><a href="${link}">${link}</a></p>`,
    note && `<p class="note">${escape(note)}</p>`,
    '</div></li>\n'
  ]
  return lines.filter(Boolean).join('\n')
}

/** Each thumbnail is in the page once, as a style that the video's later clips use too. */
function createPictures(download?: DownloadThumbnail): (videoId: string | null) => Promise<string> {
  const embedded = new Set<string>()

  return async (videoId) => {
    const picture = `<div class="picture video-${videoId ?? 'unknown'}"></div>`
    if (!videoId || embedded.has(videoId)) return picture
    embedded.add(videoId)
    // A page that is made offline fetches its pictures when it is opened.
    const address = (await download?.(videoId)) ?? thumbnailLink(videoId)
    return `<style>.video-${videoId} { background-image: url("${address}") }</style>${picture}`
  }
}
