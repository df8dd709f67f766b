import { pickBy } from 'es-toolkit'
import { strToU8, Zip, ZipPassThrough } from 'fflate'
import { dump } from 'js-yaml'
import { watchLink } from '../links/youtubeLinks.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { formatTime } from '../time/formatTime.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'
import { videoFileName, type FilePart } from './files.ts'
import { clipAsMarkdown } from './markdown.ts'

/** A zip with one Markdown file for each video. Each video's clips must come together. */
export async function* writeObsidianZip(clips: AsyncIterable<FullClip>): AsyncIterable<FilePart> {
  const ready: FilePart[] = []
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    ready.push(bytes)
  })

  let videoId: string | undefined
  let file: ZipPassThrough | undefined
  const endFile = (): void => file?.push(new Uint8Array(), true)

  for await (const clip of clips) {
    if (!file || clip.video.id !== videoId) {
      videoId = clip.video.id
      endFile()
      // Not compressed, which on a phone would take longer than all the rest.
      file = new ZipPassThrough(videoFileName(clip.video, 'md'))
      zip.add(file)
      file.push(strToU8(frontMatter(clip.video)))
    }
    file.push(strToU8(clipAsMarkdown(clip, { hasLiveTags: true })))
    yield* ready.splice(0)
  }
  endFile()
  zip.end()
  yield* ready
}

function frontMatter(video: ShownVideo): string {
  const { youtubeVideoId, channel, uploadedOn, durationMs } = video
  const properties = {
    title: videoTitle(video),
    channel,
    source: youtubeVideoId && watchLink(youtubeVideoId),
    published: uploadedOn,
    duration: durationMs && formatTime(durationMs)
  }
  return `---\n${dump(pickBy(properties, Boolean), { lineWidth: -1 })}---\n`
}
