export const YOUTUBE_VIDEO_ID = /^[\w-]{11}$/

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

export function searchLink({ title, channel }: { title: string; channel: string }): string {
  const query = encodeURIComponent(`${title} ${channel}`.trim())
  return `https://www.youtube.com/results?search_query=${query}`
}
