import { showVideo, type Corrections, type ShownVideo, type VideoSources } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import { HAS_CORRECTIONS, HAS_KNOWN_NAMES_AND_LENGTH, linkedVideo } from './conditions.ts'

// A link alone is not enough to share a capture's corrections, since a wrong one would then rename
// another video's clips. YouTube's facts must be the ones that the capture saw.
const SHARES_ITS_CORRECTIONS = `origin = 'capture' AND ${HAS_CORRECTIONS}
  AND ${linkedVideo(HAS_KNOWN_NAMES_AND_LENGTH)}`

/** How each of these rows of `videos` shows, by its id. */
export async function loadVideos(sqlite: Sqlite, ids: string[]): Promise<Map<string, ShownVideo>> {
  const allSources = await loadVideoSources(sqlite, ids)
  return new Map(allSources.map((sources) => [sources.seen.id, showVideo(sources)]))
}

export async function loadVideoSources(sqlite: Sqlite, ids: string[]): Promise<VideoSources[]> {
  const rows = await selectRows(sqlite, 'videos', `id IN ${LIST}`, [JSON.stringify(ids)])
  const links = [JSON.stringify(rows.map((row) => row.youtubeVideoId))]
  const known = await selectRows(sqlite, 'youtubeVideos', `youtubeVideoId IN ${LIST}`, links)
  const corrections = await sqlite.query<Corrections & { youtubeVideoId: string }>(
    `SELECT youtubeVideoId, correctedTitle, correctedChannel, correctedUploadedOn FROM videos
     WHERE youtubeVideoId IN ${LIST} AND ${SHARES_ITS_CORRECTIONS} ORDER BY createdAt, id`,
    links
  )

  const knownByLink = byLink(known)
  const correctionsByLink = byLink(corrections)
  return rows.map((seen) => ({
    seen,
    known: knownByLink.get(seen.youtubeVideoId),
    earlierCorrections: correctionsByLink.get(seen.youtubeVideoId)
  }))
}

/** Of several rows with one link, the last is kept. */
function byLink<T extends { youtubeVideoId: string | null }>(rows: T[]): Map<string | null, T> {
  return new Map(rows.map((row) => [row.youtubeVideoId, row]))
}
