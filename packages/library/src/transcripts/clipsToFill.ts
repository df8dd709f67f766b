import type { Passage, Table } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'

// A write only queues the clips whose words may have to change. They are filled once the edit or
// the pull is over, so that words which are still on their way from the server are not made again.

const CLIPS_PER_BATCH = 50

/** The `updatedAt` of captions that replaced nothing. */
const FIRST_CAPTIONS_TIME = 1

export interface ClipToFill extends Passage {
  id: string
}

/** A condition on a row of `videos`. */
export const HAS_TRANSCRIPT = `EXISTS (
  SELECT 1 FROM transcripts WHERE youtubeVideoId = videos.youtubeVideoId AND lines != ''
)`

const WITH_VIDEO_AND_WORDS = `
  JOIN videos ON videos.id = clips.videoId
  LEFT JOIN spokenWords AS words ON words.id = clips.id`

const WORDS_FIT = `words.source = 'captions'
  AND (words.youtubeVideoId, words.startMs, words.endMs)
    = (videos.youtubeVideoId, clips.startMs, clips.endMs)
  AND (words.errorCode IN ('no-speech', 'too-long') OR words.text != '')`

const WORDS_ARE_ANOTHER_VIDEOS = `words.source = 'captions'
  AND words.youtubeVideoId IS NOT videos.youtubeVideoId AND words.text != ''`

/** With a transcript, the words must fit the clip. With none, another video's words must go. */
const NEEDS_WORDS = `iif(${HAS_TRANSCRIPT}, (${WORDS_FIT}) IS NOT true, ${WORDS_ARE_ANOTHER_VIDEOS})`

/** For each table, the condition on a clip that changed rows have touched. */
const IS_TOUCHED: Partial<Record<Table, string>> = {
  clips: `clips.id IN ${LIST}`,
  videos: `clips.videoId IN ${LIST}`,
  transcripts: `videos.youtubeVideoId IN (SELECT youtubeVideoId FROM transcripts WHERE id IN ${LIST})`,
  // A clip with an edit that the server refused has another range here than on other devices. It
  // is left out, or each device would answer the other's words by filling the clip again, for ever.
  spokenWords: `clips.id IN ${LIST} AND NOT EXISTS (
    SELECT 1 FROM outbox WHERE rowId IN (clips.id, clips.videoId) AND refusal IS NOT NULL
  )`
}

export async function queueForFilling(sqlite: Sqlite, table: Table, ids: string[]): Promise<void> {
  const isTouched = IS_TOUCHED[table]
  if (!isTouched) return
  const changed = [JSON.stringify(ids)]
  await sqlite.query(
    `REPLACE INTO clipsToFill (clipId)
     SELECT clips.id FROM clips ${WITH_VIDEO_AND_WORDS} WHERE ${isTouched} AND ${NEEDS_WORDS}`,
    changed
  )
  if (table !== 'transcripts') return

  // A section that replaced another may change the words even of clips whose range still fits.
  await sqlite.query(
    `REPLACE INTO clipsToFill (clipId, hasNewTranscript)
     SELECT clips.id, true FROM videos JOIN clips ON clips.videoId = videos.id
     WHERE videos.youtubeVideoId IN (
       SELECT youtubeVideoId FROM transcripts
       WHERE id IN ${LIST} AND updatedAt > ${FIRST_CAPTIONS_TIME}
     )`,
    changed
  )
}

/** The queue numbers its entries in its `mark` column. This gives the last number, or 0. */
export async function readEndOfFillQueue(sqlite: Sqlite): Promise<number> {
  const [last] = await sqlite.query<{ mark: number | null }>(
    'SELECT max(mark) AS mark FROM clipsToFill'
  )
  return last?.mark ?? 0
}

/** Takes the next few entries after that number off the queue, and gives those that need words. */
export async function takeClipsToFill(sqlite: Sqlite, queuedAfter: number): Promise<ClipToFill[]> {
  const isInBatch = `mark IN (
    SELECT mark FROM clipsToFill WHERE mark > ? ORDER BY mark LIMIT ${CLIPS_PER_BATCH}
  )`
  const clips = await sqlite.query<ClipToFill>(
    `SELECT DISTINCT clips.id, videos.youtubeVideoId, clips.startMs, clips.endMs
     FROM clipsToFill CROSS JOIN clips ON clips.id = clipId ${WITH_VIDEO_AND_WORDS}
     WHERE ${isInBatch} AND clips.deletedAt IS NULL AND (hasNewTranscript OR ${NEEDS_WORDS})`,
    [queuedAfter]
  )
  await sqlite.query(`DELETE FROM clipsToFill WHERE ${isInBatch}`, [queuedAfter])
  return clips
}
