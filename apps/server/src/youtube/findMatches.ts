import { InputError, onOneLine, sharedFacts, type VideoMatch, type VideoSearch } from '@cuepin/core'
import { sortBy, uniqBy } from 'es-toolkit'
import type { YouTube } from './youtube.ts'

const MOST_MATCHES = 5

/** To YouTube's search, "|" means or, and a "-" before a word means without it. */
const SEARCH_OPERATORS = /["|]|(?<![^\s"|])-+/g

/** The results that share most with the video. Among equals, YouTube's order stands. */
export async function findMatches(youtube: YouTube, video: VideoSearch): Promise<VideoMatch[]> {
  const query = onOneLine(`${video.title} ${video.channel}`.replace(SEARCH_OPERATORS, ' '))
  if (!query) throw new InputError('no-title', 'This video has no title or channel to search for.')

  const results = uniqBy(await youtube.search(query), (match) => match.youtubeVideoId)
  return sortBy(results, [(match) => -sharedFacts(video, match).length]).slice(0, MOST_MATCHES)
}
