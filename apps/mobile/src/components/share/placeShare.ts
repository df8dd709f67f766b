import {
  durationsAgree,
  isSameName,
  parseVideoLink,
  UNKNOWN_VIDEO,
  type LookUpTitle,
  type VideoFacts,
  type VideoLink,
  type YouTubeFacts
} from '@cuepin/core'
import { findFacts } from '@cuepin/hooks/links'
import type { Library, LibraryClip, UnlinkedVideo } from '@cuepin/library'
import { subDays } from 'date-fns/subDays'
import { compact, union } from 'es-toolkit'
import type { Share } from '@/services/shares'

const RECENT_DAYS = 2
const MOST_CANDIDATES = 10

// YouTube's app and a browser each wrap the title in words of their own.
const WRAPPED_TITLE = /^Watch "(.+)" on YouTube$|^(.+) - YouTube$/

export interface Placement {
  link: VideoLink
  /** What YouTube says of the shared video. */
  facts: Required<YouTubeFacts>
  /** YouTube's title, or else the one that came with the share, or blank. */
  title: string
  /** The video that the link belongs to, if that is sure. */
  match: UnlinkedVideo | undefined
  /** The videos that it may belong to, among which only the person can choose. */
  candidates: UnlinkedVideo[]
  /** The newest of the recent clips that have this link already. */
  linkedClip: LibraryClip | undefined
}

/** Works out where a shared link belongs, and changes nothing. Throws if it holds no video. */
export async function placeShare(
  share: Share,
  library: Library,
  lookUpTitle: LookUpTitle
): Promise<Placement> {
  const link = parseVideoLink(share.text)
  const facts = await findFacts(link.videoId, library, lookUpTitle)
  const [newest] = (await library.clips.page({ youtubeVideoId: link.videoId })).clips
  const unlinked = await library.videos.withoutLink()

  const titles = compact([facts.title, share.title?.replace(WRAPPED_TITLE, '$1$2'), share.title])
  const withSameTitle = unlinked.filter(({ seen }) =>
    titles.some((title) => isSameName(title, seen.title))
  )
  const recentSince = subDays(Date.now(), RECENT_DAYS).getTime()
  const recent = unlinked.filter(({ newestClipAt }) => newestClipAt > recentSince)
  // This keeps a share that Android delivers again from going to the next video of that title.
  const alreadyLinked = newest?.video ?? UNKNOWN_VIDEO

  return {
    link,
    facts,
    title: titles[0] ?? '',
    match: withSameTitle.find(({ seen }) => couldBe(seen, facts) && couldBe(seen, alreadyLinked)),
    candidates: union(withSameTitle, recent).slice(0, MOST_CANDIDATES),
    linkedClip: newest && newest.createdAt > recentSince ? newest : undefined
  }
}

function couldBe(seen: VideoFacts, other: VideoFacts): boolean {
  const channelsAgree = !seen.channel || !other.channel || isSameName(seen.channel, other.channel)
  return channelsAgree && durationsAgree(seen.durationMs, other.durationMs)
}
