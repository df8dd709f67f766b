import {
  durationsAgree,
  editRow,
  fillInRow,
  NEVER_GIVEN,
  NO_CORRECTIONS,
  parseInput,
  UNKNOWN_VIDEO,
  videoFactsSchema,
  youtubeRowId,
  type YouTubeFacts,
  type YouTubeVideo
} from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { findRow, selectRows } from '../database/rows.ts'
import type { Edit } from '../edit.ts'
import { findCertainLinks, linkCapturesOf } from './automaticLinks.ts'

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
export async function keepFacts(edit: Edit, given: YouTubeFacts): Promise<void> {
  const facts = readFacts(given)
  const stored = await readYouTubeVideo(edit.sqlite, facts.youtubeVideoId)
  const changed = withFacts(stored, facts, edit.now)
  if (changed) await edit.save('youtubeVideos', [changed])
  await linkCapturesOf(edit, facts)
}

/** False for a video that was only watched, of which the library must keep no trace. */
export async function areFactsUseful(sqlite: Sqlite, given: YouTubeFacts): Promise<boolean> {
  const facts = readFacts(given)
  if ((await findCertainLinks(sqlite, facts)).length > 0) return true

  const linked = await selectRows(sqlite, 'videos', 'youtubeVideoId = ?', [facts.youtubeVideoId])
  if (linked.length === 0) return false
  const stored = await readYouTubeVideo(sqlite, facts.youtubeVideoId)
  return withFacts(stored, facts, stored.updatedAt) !== null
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
