import {
  NO_CORRECTIONS,
  UNKNOWN_VIDEO,
  type VideoFacts,
  type YouTubeVideo
} from '../model/video.ts'
import { FILLED_IN } from '../sync/parts.ts'
import type { Row } from '../sync/tables.ts'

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

const NOTHING_KNOWN = { ...UNKNOWN_VIDEO, ...NO_CORRECTIONS }

/** A person's corrections show first, then what is known of the linked video, then what was seen. */
export function showVideo(seen: Row<'videos'>, linked?: YouTubeVideo): ShownVideo {
  const known = linked ?? NOTHING_KNOWN
  // A row of unknown origin may hold a person's corrections in place of what was seen.
  const [first, second] = seen.origin === 'unknown' ? [seen, known] : [known, seen]
  const uploadedOn = first.uploadedOn ?? second.uploadedOn

  return {
    id: seen.youtubeVideoId ?? seen.id,
    youtubeVideoId: seen.youtubeVideoId,
    title: known.correctedTitle ?? seen.correctedTitle ?? (first.title || second.title),
    channel: known.correctedChannel ?? seen.correctedChannel ?? (first.channel || second.channel),
    durationMs: known.durationMs ?? seen.durationMs,
    uploadedOn: (known.correctedUploadedOn ?? seen.correctedUploadedOn ?? uploadedOn) || null,
    isLinkAutomatic: seen.linkUpdatedAt === FILLED_IN
  }
}
