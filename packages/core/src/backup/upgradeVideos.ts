import type { Video } from '../model/video.ts'
import { createPacer } from '../pacer.ts'

/**
 * For a file of version 1, in which one title under two links is what a wrong link left. Such rows
 * are set apart, as a library's own were, so that their titles are looked up.
 */
export async function upgradeVideos(videos: Video[]): Promise<void> {
  const pace = createPacer()
  const linkedByNames = new Map<string, Video[]>()
  for (const video of videos) {
    if (!video.youtubeVideoId) continue
    const names = `${video.title}\n${video.channel}`
    const group = linkedByNames.get(names) ?? []
    group.push(video)
    linkedByNames.set(names, group)
    await pace()
  }

  for (const group of linkedByNames.values()) {
    const hasTwoLinks = group.some((video) => video.youtubeVideoId !== group[0]?.youtubeVideoId)
    if (hasTwoLinks) for (const video of group) video.origin = 'clip'
  }
}
