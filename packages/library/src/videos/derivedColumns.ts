// Two columns of `videos` are worked out on each device and never sync: `sortKey`, its place in the
// title sort, and `needsTitle`, whether its link should be looked up.
import { createPacer, showVideo, titleSortKey, videoTitle } from '@cuepin/core'
import { LIST, type Database, type Sqlite } from '../database/database.ts'
import { HAS_CORRECTIONS, HAS_KNOWN_NAMES_AND_LENGTH } from './conditions.ts'
import { loadVideoSources } from './loadVideos.ts'

const VIDEOS_PER_BATCH = 100

const JOIN_LINKED_ROWS =
  'CROSS JOIN videos AS linked ON linked.youtubeVideoId = known.youtubeVideoId'

const ROWS_LINKED_TO = `
  SELECT linked.id FROM youtubeVideos AS known ${JOIN_LINKED_ROWS} WHERE known.id IN ${LIST}`

// This goes by what the capture saw and not by its link, which may just have been taken away.
const ROWS_SHARING_CORRECTIONS_OF = `
  SELECT linked.id FROM videos
  CROSS JOIN youtubeVideos AS known ON ${HAS_KNOWN_NAMES_AND_LENGTH} ${JOIN_LINKED_ROWS}
  WHERE videos.id IN ${LIST} AND ${HAS_CORRECTIONS}`

/** The rows of `videos` that may show differently once these rows of a table have changed. */
export async function videosTouchedBy(
  sqlite: Sqlite,
  table: 'videos' | 'youtubeVideos',
  ids: string[]
): Promise<string[]> {
  async function selectIds(sql: string): Promise<string[]> {
    const rows = await sqlite.query<{ id: string }>(sql, [JSON.stringify(ids)])
    return rows.map(({ id }) => id)
  }

  if (table === 'youtubeVideos') return selectIds(ROWS_LINKED_TO)
  return [...ids, ...(await selectIds(ROWS_SHARING_CORRECTIONS_OF))]
}

export async function updateDerivedColumns(sqlite: Sqlite, ids: string[]): Promise<void> {
  const values = (await loadVideoSources(sqlite, ids)).map((sources) => {
    const video = showVideo(sources)
    return {
      id: sources.seen.id,
      sortKey: `${titleSortKey(videoTitle(video))}\t${video.id}`,
      needsTitle: video.youtubeVideoId !== null && !sources.known?.title
    }
  })
  await sqlite.query(
    `UPDATE videos SET sortKey = value ->> 'sortKey', needsTitle = value ->> 'needsTitle'
     FROM json_each(?) WHERE videos.id = value ->> 'id'`,
    [JSON.stringify(values)]
  )
}

/** A migration that outdates the columns leaves `sortKey` blank, and this works them out again. */
export async function fillDerivedColumns(database: Database): Promise<void> {
  const pace = createPacer()
  let ids = await findBlank(database)
  while (ids.length > 0) {
    await database.write((sqlite) => updateDerivedColumns(sqlite, ids))
    await pace()
    ids = await findBlank(database)
  }
}

async function findBlank(database: Database): Promise<string[]> {
  const rows = await database.read((sqlite) =>
    sqlite.query<{ id: string }>(
      `SELECT id FROM videos WHERE sortKey = '' LIMIT ${VIDEOS_PER_BATCH}`
    )
  )
  return rows.map(({ id }) => id)
}
