import {
  describeFailure,
  InputError,
  knownDuration,
  onOneLine,
  sharedFacts,
  videoMatchSchema,
  withWesternDigits,
  type VideoMatch,
  type VideoSearch
} from '@cuepin/core'
import { isNotNil, sortBy, uniqBy } from 'es-toolkit'
import { YTNodes } from 'youtubei.js'
import { openInnertube } from './innertube.ts'
import type { Send } from './send.ts'

const MOST_MATCHES = 5

/** To YouTube's search, "|" means or, and a "-" before a word means without it. */
const SEARCH_OPERATORS = /["|]|(?<![^\s"|])-+/g

/** The results that share most with the video. Among equals, YouTube's order stands. */
export async function searchVideos(
  send: Send,
  video: VideoSearch,
  language: string
): Promise<VideoMatch[]> {
  const query = onOneLine(`${video.title} ${video.channel}`.replace(SEARCH_OPERATORS, ' '))
  if (!query) throw new InputError('no-title', describeFailure('no-title'))

  // A device's tag may end in preferences, as "ar-EG-u-nu-latn" does.
  const innertube = await openInnertube(send, language.replace(/-u-.*/, ''))
  const { videos } = await innertube.search(query, { type: 'video' })
  const matches = videos.filterType(YTNodes.Video).map(matchOf).filter(isNotNil)
  const distinct = uniqBy(matches, (match) => match.youtubeVideoId)
  return sortBy(distinct, [(match) => -sharedFacts(video, match).length]).slice(0, MOST_MATCHES)
}

function matchOf(result: YTNodes.Video): VideoMatch | undefined {
  // A collaboration is shown as "A and 3 more". The first of its channels is the uploader.
  const byline = result.author.name
  const [uploader, ...guests] = result.author.collaborators.map(({ title }) => title?.text ?? '')
  return videoMatchSchema.safeParse({
    youtubeVideoId: result.video_id,
    title: result.title.text,
    channel: uploader ?? byline,
    otherChannelNames: uploader ? [...guests, byline] : [],
    durationMs: durationOf(result.length_text?.text ?? '')
  }).data
}

/** A length is written in the search's language: "45:10", "45.10" or "۴۵:۱۰". */
function durationOf(shown: string): number | null {
  let seconds = 0
  for (const part of withWesternDigits(shown).match(/\d+/g) ?? []) {
    seconds = seconds * 60 + Number(part)
  }
  return knownDuration(seconds * 1000)
}
