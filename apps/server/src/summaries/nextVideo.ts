import { awaitsCaptions } from '@cuepin/core'
import { chunk, minBy, union } from 'es-toolkit'
import { sql, type SelectQueryBuilder } from 'kysely'
import type { Database } from '../database/database.ts'
import type { Tables } from '../database/tables.ts'
import { needsCaptions } from './captionVideo.ts'
import { clipIdsOfVideos, CLIPS_PER_BATCH, readLinkedClips } from './linkedClips.ts'

// The server reads a user's changes as a device does, from a cursor, and looks for clips that lack
// their words. So a push only has to say "look", and a look costs no more than what has changed.

const LATEST_EDITS = 10
const CHANGES_PER_PAGE = 200

interface ChangedRow {
  id: string
  table_name: string
  stamp: number
}

interface WaitingClip {
  youtubeVideoId: string
  wordsStamp: number
  isFirstTry: boolean
}

/** The video whose captions are to be fetched next for this user, if any. */
export async function nextVideo(db: Database, userId: string): Promise<string | undefined> {
  return (await justEdited(db, userId)) ?? (await longestWaiting(db, userId))
}

/** What the person is working on goes first, so that it does not wait for an import. */
async function justEdited(db: Database, userId: string): Promise<string | undefined> {
  const edits = await changesSinceCursor(db, userId)
    .where('table_name', 'in', ['clips', 'videos'])
    .orderBy('stamp', 'desc')
    .limit(LATEST_EDITS)
    .execute()
  for (const edit of edits) {
    const clip = (await waitingClips(db, userId, [edit])).find(({ isFirstTry }) => isFirstTry)
    if (clip) return clip.youtubeVideoId
  }
  return undefined
}

/** Moves the cursor past every page that leaves no clip waiting. */
async function longestWaiting(db: Database, userId: string): Promise<string | undefined> {
  while (true) {
    const page = await changesSinceCursor(db, userId)
      .orderBy('stamp')
      .limit(CHANGES_PER_PAGE)
      .execute()
    const lastStamp = page.at(-1)?.stamp
    if (!lastStamp) return undefined

    // A failure is stored under a new stamp, which sends its video to the back of the line.
    const first = minBy(await waitingClips(db, userId, page), ({ wordsStamp }) => wordsStamp)
    if (first && first.wordsStamp <= lastStamp) return first.youtubeVideoId
    await db
      .updateTable('users')
      .set({ captioned_stamp: lastStamp })
      .where('id', '=', userId)
      .execute()
  }
}

function changesSinceCursor(
  db: Database,
  userId: string
): SelectQueryBuilder<Tables, 'library_rows', ChangedRow> {
  const cursor = db.selectFrom('users').select('captioned_stamp').where('id', '=', userId)
  // The index on stamps serves only a query that repeats its condition, `stamp > 0`.
  return db
    .selectFrom('library_rows')
    .select(['id', 'table_name', 'stamp'])
    .where('user_id', '=', userId)
    .where('stamp', '>', sql.lit(0))
    .where('stamp', '>', cursor)
}

async function waitingClips(
  db: Database,
  userId: string,
  changes: ChangedRow[]
): Promise<WaitingClip[]> {
  const changedIds = changes.map(({ id }) => id)
  const changedVideos = changes.filter((row) => row.table_name === 'videos')
  const clipIds = union(changedIds, await clipIdsOfVideos(db, userId, changedVideos))

  const waiting: WaitingClip[] = []
  for (const ids of chunk(clipIds, CLIPS_PER_BATCH)) {
    for (const clip of (await readLinkedClips(db, userId, ids)).filter(needsCaptions)) {
      const { youtubeVideoId, wordsStamp, words } = clip
      waiting.push({ youtubeVideoId, wordsStamp, isFirstTry: awaitsCaptions(words, clip) })
    }
  }
  return waiting
}
