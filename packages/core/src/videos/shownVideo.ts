import type { VideoFacts } from '../model/video.ts'

/** A video as screens, citations and exports show it. */
export interface ShownVideo extends VideoFacts {
  /** The same for all clips of one video: its YouTube id, or its row's id while it has no link. */
  id: string
  /** Cuepin found the link, and no person gave it. */
  isLinkAutomatic: boolean
}

/** What a source that names a YouTube video says of it, such as its watch page or a look-up. */
export type YouTubeFacts = Partial<VideoFacts> & { youtubeVideoId: string }

/** Null when YouTube does not say: offline, or the video is private, gone or not embeddable. */
export type LookUpTitle = (
  youtubeVideoId: string
) => Promise<Pick<VideoFacts, 'title' | 'channel'> | null>
