export const YOUTUBE_VIDEO_ID = /^[\w-]{11}$/

export const YOUTUBE_HOME_LINK = 'https://www.youtube.com/'

export function watchLink(videoId: string): string {
  return `https://www.youtube.com/watch?v=${videoId}`
}

/** YouTube takes only whole seconds, and opens at the start for any other spelling. */
export function timedLink(videoId: string, startMs: number): string {
  return `https://youtu.be/${videoId}?t=${Math.floor(startMs / 1000)}`
}

/** 320 by 180, the largest size that every video has. */
export function thumbnailLink(videoId: string): string {
  return `https://i.ytimg.com/vi/${videoId}/mqdefault.jpg`
}

/** The path is the same on YouTube's own hosts and on the proxies that other players use. */
export function videoIdOfThumbnail(link: string): string | null {
  return /\/vi(?:_webp)?\/([\w-]{11})\//.exec(link)?.[1] ?? null
}

export function searchLink({ title, channel }: { title: string; channel: string }): string {
  const query = encodeURIComponent(`${title} ${channel}`.trim())
  return `https://www.youtube.com/results?search_query=${query}`
}
