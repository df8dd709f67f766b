// Two columns of `videos` are worked out on each device and never sync: `sortKey`, its place in the
// title sort, and `needsTitle`, whether its link should be looked up.
import { createPacer, showVideo, titleSortKey, videoTitle, type Table } from '@cuepin/core'
import { LIST, type Database, type Sqlite } from '../database/database.ts'
import { followLinks } from './loadVideos.ts'

const VIDEOS_PER_BATCH = 100

/** The rows of `videos` that may show differently once these rows of a table have changed. */
export async function videosTouchedBy(
  sqlite: Sqlite,
  table: Table,
  ids: string[]
): Promise<string[]> {
  if (table !== 'youtubeVideos') return table === 'videos' ? ids : []
  const rows = await sqlite.query<{ id: string }>(
    `SELECT videos.id FROM youtubeVideos CROSS JOIN videos USING (youtubeVideoId)
     WHERE youtubeVideos.id IN ${LIST}`,
    [JSON.stringify(ids)]
  )
  return rows.map(({ id }) => id)
}

export async function updateDerivedColumns(sqlite: Sqlite, ids: string[]): Promise<void> {
  const values = (await followLinks(sqlite, ids)).map(({ row, known }) => {
    const video = showVideo(row, known)
    // A title of unknown origin shows before YouTube's, so looking it up would change nothing.
    const hasTitle = known?.title || (row.origin === 'unknown' && row.title)
    return {
      id: row.id,
      sortKey: `${titleSortKey(videoTitle(video))}\t${video.id}`,
      needsTitle: row.youtubeVideoId !== null && !hasTitle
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
  for (let ids = await findBlank(database); ids.length > 0; ids = await findBlank(database)) {
    await database.write((sqlite) => updateDerivedColumns(sqlite, ids))
    await pace()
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
