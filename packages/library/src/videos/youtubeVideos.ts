import {
  durationsAgree,
  editRow,
  fillInRow,
  NEVER_GIVEN,
  NO_CORRECTIONS,
  parseInput,
  seemsAnotherVideo,
  UNKNOWN_VIDEO,
  videoFactsSchema,
  youtubeRowId,
  type YouTubeFacts,
  type YouTubeVideo
} from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { findRow, selectRows } from '../database/rows.ts'
import type { EditTransaction } from '../edit.ts'
import { linkCapturesOf, wouldLinkClips } from './automaticLinks.ts'
import { HAS_CLIPS } from './conditions.ts'

// 0.1.0 made a row in the same instant as its first clip.
const HAS_LOST_FIRST_CLIP = `NOT EXISTS (
  SELECT 1 FROM clips WHERE videoId = videos.id AND clips.createdAt = videos.createdAt)`

/** The stored row, or a blank one that is ready to be edited. */
export async function readYouTubeVideo(
  sqlite: Sqlite,
  youtubeVideoId: string
): Promise<YouTubeVideo> {
  const id = youtubeRowId(youtubeVideoId)
  const blank = { ...UNKNOWN_VIDEO, ...NO_CORRECTIONS, id, youtubeVideoId, updatedAt: NEVER_GIVEN }
  return (await findRow(sqlite, 'youtubeVideos', id)) ?? blank
}

/** Stores what YouTube says of a video, and links the captures that it fits exactly. */
export async function saveFacts(tx: EditTransaction, given: YouTubeFacts): Promise<void> {
  const facts = readFacts(given)
  const stored = await readYouTubeVideo(tx.sqlite, facts.youtubeVideoId)
  const changed = withFacts(stored, facts, tx.now)
  if (changed) {
    await tx.save('youtubeVideos', [changed])
    if (!stored.title) await distrustWrongTitles(tx, changed)
    // A look-up gives only the names and a player only the length, so they fit only together.
    await linkCapturesOf(tx, changed)
  }
  // YouTube translates titles, so this source's may fit captures that the stored one does not.
  await linkCapturesOf(tx, facts)
}

/** False if the facts add nothing, or the video has no clips: watching must leave no trace. */
export async function shouldSaveFacts(sqlite: Sqlite, given: YouTubeFacts): Promise<boolean> {
  const facts = readFacts(given)
  if (await wouldLinkClips(sqlite, facts)) return true

  const isClipped = `youtubeVideoId = ? AND ${HAS_CLIPS}`
  const clipped = await selectRows(sqlite, 'videos', isClipped, [facts.youtubeVideoId])
  if (clipped.length === 0) return false
  const stored = await readYouTubeVideo(sqlite, facts.youtubeVideoId)
  return withFacts(stored, facts, stored.updatedAt) !== null
}

/**
 * In 0.1.0, a capture that was corrected or deleted left its row behind with the wrong link, and
 * clips of the linked video then took that row's title. Such a row gets the origin 'clip', so that
 * it shows YouTube's title and no new capture joins it.
 */
async function distrustWrongTitles(tx: EditTransaction, known: YouTubeVideo): Promise<void> {
  const isLeftBehind = `youtubeVideoId = ? AND origin = 'unknown' AND ${HAS_LOST_FIRST_CLIP}`
  const rows = await selectRows(tx.sqlite, 'videos', isLeftBehind, [known.youtubeVideoId])
  const wronglyTitled = rows.filter((row) => seemsAnotherVideo(row, known))
  await tx.update('videos', wronglyTitled, { origin: 'clip' })
}

function readFacts(given: YouTubeFacts): Required<YouTubeFacts> {
  const facts = parseInput(videoFactsSchema, { ...UNKNOWN_VIDEO, ...given })
  return { ...facts, youtubeVideoId: given.youtubeVideoId }
}

/** Null if the facts add nothing. Only the length is ever replaced, since a live stream's grows. */
function withFacts(
  stored: YouTubeVideo,
  facts: Required<YouTubeFacts>,
  now: number
): YouTubeVideo | null {
  const { durationMs } = facts
  const filled = fillInRow('youtubeVideos', stored, facts)
  if (durationsAgree(stored.durationMs, durationMs)) return filled
  return editRow('youtubeVideos', filled ?? stored, { durationMs }, now)
}
