// SQL conditions on a row of `videos`.
import { DURATION_TOLERANCE_MS } from '@cuepin/core'

/** A row outlives its clips, so that a deleted clip can be restored. */
export const HAS_CLIPS = `EXISTS (
  SELECT 1 FROM clips WHERE clips.videoId = videos.id AND clips.deletedAt IS NULL)`

export const HAS_CORRECTIONS = `
  coalesce(videos.correctedTitle, videos.correctedChannel, videos.correctedUploadedOn) IS NOT NULL`

/** For a statement in which `known` is a row of `youtubeVideos`. */
export const HAS_KNOWN_NAMES = 'known.title = videos.title AND known.channel = videos.channel'

/** Also for a statement with `known`. An unknown length fits nothing. */
export const HAS_KNOWN_NAMES_AND_LENGTH = `${HAS_KNOWN_NAMES}
  AND abs(known.durationMs - videos.durationMs) <= ${DURATION_TOLERANCE_MS}`

/** Holds if the condition does, with `known` as the YouTube video that the row is linked to. */
export function linkedVideo(condition: string): string {
  return `EXISTS (
    SELECT 1 FROM youtubeVideos AS known
    WHERE known.youtubeVideoId = videos.youtubeVideoId AND ${condition})`
}

/** Holds for each row of one video, which is named by its YouTube id or by the id of any of them. */
export function isRowOfVideo(id: string): { sql: string; params: string[] } {
  const link = 'ifnull((SELECT youtubeVideoId FROM videos WHERE id = ?), ?)'
  return { sql: `(videos.id = ? OR videos.youtubeVideoId = ${link})`, params: [id, id, id] }
}
