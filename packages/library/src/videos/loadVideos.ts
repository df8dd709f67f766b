import { showVideo, type ShownVideo, type VideoSources } from '@cuepin/core'
import { sortBy } from 'es-toolkit'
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
  const hasLink = `youtubeVideoId IN ${LIST}`
  const links = [JSON.stringify(rows.map((row) => row.youtubeVideoId))]
  const known = await selectRows(sqlite, 'youtubeVideos', hasLink, links)
  const corrected = await selectRows(
    sqlite,
    'videos',
    `${hasLink} AND ${SHARES_ITS_CORRECTIONS}`,
    links
  )

  const knownByLink = byLink(known)
  const correctedByLink = byLink(sortBy(corrected, ['createdAt', 'id']))
  return rows.map((seen) => ({
    seen,
    known: knownByLink.get(seen.youtubeVideoId),
    earlierCorrections: correctedByLink.get(seen.youtubeVideoId)
  }))
}

/** Of several rows with one link, the last is kept. */
function byLink<T extends { youtubeVideoId: string | null }>(rows: T[]): Map<string | null, T> {
  return new Map(rows.map((row) => [row.youtubeVideoId, row]))
}
