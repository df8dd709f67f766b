import {
  NO_CORRECTIONS,
  type Corrections,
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

/** The stored rows that a clip's video is shown from. */
export interface VideoSources {
  /** What was seen when the clip was made, and its link. */
  seen: Row<'videos'>
  /** What is known of the YouTube video that the link points to. */
  known?: YouTubeVideo
  /** Corrections made to a capture of that same video before the capture had its link. */
  earlierCorrections?: Corrections
}

/** A person's corrections show first, then what is known of the linked video, then what was seen. */
export function showVideo({ seen, known, earlierCorrections }: VideoSources): ShownVideo {
  const corrections = firstGiven([known, ownCorrections(seen), earlierCorrections])
  const uploadedOn = corrections.correctedUploadedOn ?? known?.uploadedOn ?? seen.uploadedOn

  return {
    id: seen.youtubeVideoId ?? seen.id,
    youtubeVideoId: seen.youtubeVideoId,
    // A cleared title gives the original back, while a cleared channel or date stays blank.
    title: corrections.correctedTitle || known?.title || seen.title,
    channel: corrections.correctedChannel ?? (known?.channel || seen.channel),
    durationMs: known?.durationMs ?? seen.durationMs,
    uploadedOn: uploadedOn || null,
    isLinkAutomatic: seen.linkUpdatedAt === FILLED_IN
  }
}

/** A row's corrections, together with the edits that a 0.1.0 app wrote over what was seen. */
export function ownCorrections(row: Row<'videos'>): Corrections {
  // What 0.1.0 wrote before the link was last changed may have come from the wrong video.
  const linkChangedAt = Math.max(row.createdAt, row.originUpdatedAt, row.linkUpdatedAt)
  // 0.1.0 gave a whole row one time, so in its own rows any change may have been an edit.
  const since = row.origin === 'unknown' ? row.createdAt : linkChangedAt

  const overwritten = {
    correctedTitle: row.titleUpdatedAt > since ? row.title : null,
    correctedChannel: row.channelUpdatedAt > since ? row.channel : null,
    correctedUploadedOn: row.uploadedOnUpdatedAt > since ? (row.uploadedOn ?? '') : null
  }
  return firstGiven([row, overwritten])
}

/** Each detail's correction from the first of the sources that has one. */
function firstGiven(sources: (Corrections | undefined)[]): Corrections {
  const corrections = { ...NO_CORRECTIONS }
  for (const source of sources) {
    if (!source) continue
    corrections.correctedTitle ??= source.correctedTitle
    corrections.correctedChannel ??= source.correctedChannel
    corrections.correctedUploadedOn ??= source.correctedUploadedOn
  }
  return corrections
}
