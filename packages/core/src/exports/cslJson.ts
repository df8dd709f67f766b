import { pickBy } from 'es-toolkit'
import { citationKey } from '../citations/bibtex.ts'
import { watchLink } from '../links/youtubeLinks.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { formatTime } from '../time/formatTime.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'

/** Each video once, in the order in which its first clip comes. */
export async function* videosOf(clips: AsyncIterable<FullClip>): AsyncIterable<ShownVideo> {
  const seen = new Set<string>()
  for await (const { video } of clips) {
    if (!seen.has(video.id)) yield video
    seen.add(video.id)
  }
}

export async function* writeCslJson(clips: AsyncIterable<FullClip>): AsyncIterable<string> {
  yield '['
  let separator = ''
  for await (const video of videosOf(clips)) {
    yield `${separator}\n${JSON.stringify(cslItem(video))}`
    separator = ','
  }
  yield '\n]\n'
}

function cslItem(video: ShownVideo): object {
  const { youtubeVideoId, channel, uploadedOn, durationMs } = video
  const item = {
    id: citationKey(video),
    type: 'motion_picture',
    title: videoTitle(video),
    author: channel && [{ literal: channel }],
    issued: uploadedOn && { 'date-parts': [uploadedOn.split('-').map(Number)] },
    publisher: 'YouTube',
    // Without a place, Zotero imports this type as a Film and not as a Video Recording.
    'publisher-place': 'San Bruno, CA',
    medium: 'Video',
    dimensions: durationMs && formatTime(durationMs),
    URL: youtubeVideoId && watchLink(youtubeVideoId)
  }
  return pickBy(item, Boolean)
}
