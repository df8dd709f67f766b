import {
  createPacer,
  durationsAgree,
  isSameName,
  parseVideoLink,
  UNKNOWN_VIDEO,
  type LookUpTitle,
  type VideoFacts,
  type VideoLink,
  type YouTubeFacts
} from '@cuepin/core'
import { findFacts } from '@cuepin/features/links'
import type { Library, LibraryClip, UnlinkedVideo } from '@cuepin/library'
import { subDays } from 'date-fns/subDays'
import { compact, union } from 'es-toolkit'
import type { Share } from '@/services/shares'

const RECENT_DAYS = 2
const MAX_CANDIDATES = 10

// YouTube's app and a browser each wrap the title in words of their own.
const WRAPPED_TITLE = /^Watch "(.+)" on YouTube$|^(.+) - YouTube$/

/** A shared link, and the clips that it may be meant for. */
export interface ShareMatch {
  link: VideoLink
  /** What YouTube says of the shared video. */
  facts: Required<YouTubeFacts>
  /** YouTube's title, or else the one that came with the share, or blank. */
  title: string
  /** The video that the link belongs to, if that is sure. */
  certainVideo: UnlinkedVideo | undefined
  /** The videos that it may belong to, among which only the person can choose. */
  candidates: UnlinkedVideo[]
  /** The newest of the recent clips that have this link already. */
  linkedClip: LibraryClip | undefined
}

/** Works out where a shared link belongs, and changes nothing. Throws if it holds no video. */
export async function matchShare(
  share: Share,
  library: Library,
  lookUpTitle: LookUpTitle
): Promise<ShareMatch> {
  const link = parseVideoLink(share.text)
  const facts = await findFacts(link.videoId, library, lookUpTitle)
  const [newest] = (await library.clips.page({ youtubeVideoId: link.videoId })).clips
  const unlinked = await library.videos.withoutLink()

  const unwrappedTitle = share.title?.replace(WRAPPED_TITLE, '$1$2')
  const titles = compact([facts.title, unwrappedTitle, share.title])
  const withSameTitle = await withAnyTitle(unlinked, titles)
  const recentSince = subDays(Date.now(), RECENT_DAYS).getTime()
  const recent = unlinked.filter(({ newestClipAt }) => newestClipAt > recentSince)
  // The video must also fit the clips that have this link already. Otherwise a share that Android
  // delivers a second time would go to the next video with that title.
  const alreadyLinked = newest?.video ?? UNKNOWN_VIDEO
  const certainVideo = withSameTitle.find(
    ({ seen }) => couldBeSameVideo(seen, facts) && couldBeSameVideo(seen, alreadyLinked)
  )

  return {
    link,
    facts,
    title: titles[0] ?? '',
    certainVideo,
    candidates: union(withSameTitle, recent).slice(0, MAX_CANDIDATES),
    linkedClip: newest && newest.createdAt > recentSince ? newest : undefined
  }
}

async function withAnyTitle(videos: UnlinkedVideo[], titles: string[]): Promise<UnlinkedVideo[]> {
  const pace = createPacer()
  const found: UnlinkedVideo[] = []
  for (const video of videos) {
    if (titles.some((title) => isSameName(title, video.seen.title))) found.push(video)
    await pace()
  }
  return found
}

function couldBeSameVideo(seen: VideoFacts, other: VideoFacts): boolean {
  const channelsAgree = !seen.channel || !other.channel || isSameName(seen.channel, other.channel)
  return channelsAgree && durationsAgree(seen.durationMs, other.durationMs)
}
