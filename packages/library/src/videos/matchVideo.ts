import {
  derivedId,
  NO_CORRECTIONS,
  parseInput,
  videoFactsSchema,
  type Clip,
  type Row,
  type Video,
  type VideoFacts
} from '@cuepin/core'
import { isEqual, uniqBy } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { findRow } from '../database/rows.ts'
import type { EditTransaction } from '../edit.ts'
import { linkCapturesOf } from './automaticLinks.ts'
import { HAS_CLIPS, HAS_KNOWN_NAMES, linkedVideo } from './conditions.ts'
import { selectSameVideo } from './sameVideo.ts'
import { saveFacts } from './youtubeVideos.ts'

type VideoValues = Omit<Video, 'id' | 'createdAt' | 'updatedAt'>

const HAS_BUBBLE_CLIPS = `EXISTS (
  SELECT 1 FROM clips WHERE videoId = videos.id AND deletedAt IS NULL AND source = 'bubble')`

// A new capture takes the link of the row that it joins, so it joins only a row that has captured
// clips: a person may have deleted those of a wrongly linked row, and never corrected the link. A
// row from 0.1.0 with only added clips counts too, once YouTube has confirmed its title and channel.
const TAKES_CAPTURES = `origin != 'clip' AND ${HAS_CLIPS}
  AND (origin = 'capture' OR ${HAS_BUBBLE_CLIPS} OR ${linkedVideo(HAS_KNOWN_NAMES)})`

/** The rows that hold earlier captures of this video. Two devices may have made one each. */
export function selectCaptures(sqlite: Sqlite, seen: VideoFacts): Promise<Row<'videos'>[]> {
  return selectSameVideo(sqlite, 'videos', seen, TAKES_CAPTURES)
}

/** The id of the row for a new clip's video, which is added if the library has none. */
export async function findOrAddVideo(
  tx: EditTransaction,
  facts: VideoFacts,
  source: Clip['source']
): Promise<string> {
  const seen = parseInput(videoFactsSchema, facts)
  const { youtubeVideoId } = seen
  if (!youtubeVideoId) return findOrAddCapture(tx, seen)

  // The facts of a player that names the id are YouTube's own. With no channel it is still loading.
  if (source === 'bubble' && seen.channel) await saveFacts(tx, { ...seen, youtubeVideoId })
  return findOrAddRow(tx, { ...seen, ...NO_CORRECTIONS, origin: 'clip' })
}

async function findOrAddCapture(tx: EditTransaction, seen: VideoFacts): Promise<string> {
  const captures = await selectCaptures(tx.sqlite, seen)
  const linked = captures.filter(({ youtubeVideoId }) => youtubeVideoId)
  // Between two different links, either would be a guess.
  const hasOneLink = uniqBy(linked, ({ youtubeVideoId }) => youtubeVideoId).length === 1
  const match = hasOneLink ? linked[0] : captures.find(({ youtubeVideoId }) => !youtubeVideoId)
  if (match) return match.id

  const id = await findOrAddRow(tx, { ...seen, ...NO_CORRECTIONS, origin: 'capture' })
  await linkCapturesOf(tx, seen)
  return id
}

/** The id is made from the values, so that two devices make one row and not two. */
export async function findOrAddRow(tx: EditTransaction, values: VideoValues): Promise<string> {
  const { origin, youtubeVideoId, title, channel, durationMs } = values
  // Without a link, only a captured title says that two clips are of one video.
  const canBeShared = youtubeVideoId !== null || (origin === 'capture' && title !== '')
  if (!canBeShared) return addRow(tx, values, tx.newRow().id)

  // A row that has since been given a link or a correction must not pass it on, so the next id is tried.
  for (let attempt = 0; ; attempt++) {
    const id = derivedId('video', origin, youtubeVideoId, title, channel, durationMs, attempt)
    const stored = await findRow(tx.sqlite, 'videos', id)
    if (!stored) return addRow(tx, values, id)
    const stillHasTheValues = isEqual(stored, { ...stored, ...values })
    if (stillHasTheValues) return id
  }
}

async function addRow(tx: EditTransaction, values: VideoValues, id: string): Promise<string> {
  await tx.save('videos', [{ ...values, ...tx.newRow(), id }])
  return id
}
