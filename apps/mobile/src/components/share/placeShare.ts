import type { LookUpTitle } from '@cuepin/backend-client'
import {
  durationsAgree,
  foldText,
  onOneLine,
  parseVideoLink,
  type VideoFacts,
  type VideoLink
} from '@cuepin/core'
import type { Library, UnlinkedVideo } from '@cuepin/library'
import { subDays } from 'date-fns/subDays'
import { compact, union } from 'es-toolkit'
import type { Share } from '@/services/shares'

const RECENT_DAYS = 2
const MOST_CANDIDATES = 10

// YouTube's app and a browser each wrap the title in words of their own.
const WRAPPED_TITLE = /^Watch "(.+)" on YouTube$|^(.+) - YouTube$/

export interface Placement extends Pick<VideoFacts, 'title' | 'channel'> {
  link: VideoLink
  /** The video that the link belongs to, if that is sure. */
  match: UnlinkedVideo | undefined
  /** The videos that it may belong to, among which only the person can choose. */
  candidates: UnlinkedVideo[]
}

/** Works out where a shared link belongs, and changes nothing. Throws if it holds no video. */
export async function placeShare(
  share: Share,
  library: Library,
  lookUpTitle: LookUpTitle
): Promise<Placement> {
  const link = parseVideoLink(share.text)
  const lookedUp = await lookUpTitle(link.videoId)
  const stored = (await library.clips.page({ youtubeVideoId: link.videoId })).clips[0]?.video
  const unlinked = await library.videos.withoutLink()

  const sharedTitle = share.title?.replace(WRAPPED_TITLE, '$1$2')
  const titles = compact([lookedUp?.title, stored?.title, sharedTitle, share.title])
  const namesakes = unlinked.filter((video) => titles.some((title) => isSame(title, video.title)))
  const recentSince = subDays(Date.now(), RECENT_DAYS).getTime()
  const recent = unlinked.filter(({ newestClipAt }) => newestClipAt > recentSince)

  return {
    link,
    title: titles[0] ?? '',
    channel: lookedUp?.channel ?? stored?.channel ?? '',
    // The stored video keeps a share that Android delivers again from going to the next namesake.
    match: namesakes.find((video) => couldBe(video, lookedUp) && couldBe(video, stored)),
    candidates: union(namesakes, recent).slice(0, MOST_CANDIDATES)
  }
}

function couldBe(video: UnlinkedVideo, facts?: Partial<VideoFacts> | null): boolean {
  const channelsAgree = !video.channel || !facts?.channel || isSame(video.channel, facts.channel)
  return channelsAgree && durationsAgree(video.durationMs, facts?.durationMs ?? null)
}

function isSame(first: string, second: string): boolean {
  return onOneLine(foldText(first)) === onOneLine(foldText(second))
}
