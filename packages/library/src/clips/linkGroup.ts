import {
  factsOf,
  InputError,
  UNKNOWN_VIDEO,
  youtubeRowId,
  type Clip,
  type Corrections,
  type Row,
  type Video,
  type VideoFacts,
  type YouTubeVideo
} from '@cuepin/core'
import { partition, sortBy } from 'es-toolkit'
import type { Sqlite } from '../database/database.ts'
import { findRow, selectRows } from '../database/rows.ts'
import { selectCaptures } from '../videos/matchVideo.ts'
import { getClip } from './clipEdits.ts'

/**
 * The clips that a change of link goes to: all that were captured from the clip's video, the clip
 * alone, or every clip that has its link, however it got it.
 */
export type LinkScope = 'captures' | 'thisClip' | 'everyClip'

/** A row of `videos` with its clips. */
interface RowWithClips {
  row: Row<'videos'>
  /** These got the link through the row, and follow it to another. */
  captured: Clip[]
  /** These were made with the link already known, as on a watch page or in Add clip. */
  added: Clip[]
}

/** A clip, and all that a change of its link can touch. */
export interface LinkGroup {
  clip: Row<'clips'>
  row: Row<'videos'>
  /** What is known of the YouTube video that is linked now. */
  known: Row<'youtubeVideos'> | null
  /** The rows with captures of the clip's video. There are none if the clip came with its link. */
  captures: RowWithClips[]
  /** Every row that has the clip's link. */
  withSameLink: RowWithClips[]
}

export async function readLinkGroup(sqlite: Sqlite, clipId: string): Promise<LinkGroup> {
  const clip = await getClip({ sqlite }, clipId)
  const row = await findRow(sqlite, 'videos', clip.videoId)
  if (!row) throw new InputError('no-video', 'This clip’s video has not synced yet')

  const link = row.youtubeVideoId
  const captures = cameWithLink(clip, row) ? [] : [row, ...(await otherCapturesOf(sqlite, row))]
  const withSameLink = await selectRows(sqlite, 'videos', 'youtubeVideoId = ?', [link])
  return {
    clip,
    row,
    known: link ? await findRow(sqlite, 'youtubeVideos', youtubeRowId(link)) : null,
    captures: await withClips(sqlite, captures),
    withSameLink: await withClips(sqlite, withSameLink)
  }
}

/** Ordered by start. The group's own clip is always among them. */
export function clipsInScope(group: LinkGroup, scope: LinkScope): Clip[] {
  let clips: Clip[] = []
  if (scope === 'captures') {
    clips = group.captures.flatMap(({ captured }) => captured)
  } else if (scope === 'everyClip') {
    clips = group.withSameLink.flatMap(({ captured, added }) => [...captured, ...added])
  }
  return clips.length > 0 ? sortBy(clips, ['startMs']) : [group.clip]
}

/** What a clip keeps of its video when it loses its link. */
export function seenApartFromLink(clip: Clip, row: Video, known: YouTubeVideo | null): VideoFacts {
  const seen = { ...factsOf(row), youtubeVideoId: null, uploadedOn: null }
  if (clip.source === 'bubble' || !cameWithLink(clip, row)) return seen
  // The clip was added by its link, so its details came from that link and go with it. Only a title
  // that differs from YouTube's stays, because the person typed it.
  return row.title === known?.title ? UNKNOWN_VIDEO : { ...seen, durationMs: null }
}

/** The linked video's corrections that were made since the clip got its link. */
export function correctionsSinceLinked({ clip, row, known }: LinkGroup): Partial<Corrections> {
  const corrections: Partial<Corrections> = {}
  if (!known) return corrections

  // An automatic link has a placeholder for its time, so it counts from when the row was made.
  const rowLinkedAt = Math.max(row.linkUpdatedAt, row.createdAt)
  const linkedAt = cameWithLink(clip, row) ? clip.videoUpdatedAt : rowLinkedAt
  for (const field of ['correctedTitle', 'correctedChannel', 'correctedUploadedOn'] as const) {
    const isSinceLinked = known[`${field}UpdatedAt`] >= linkedAt
    if (known[field] !== null && isSinceLinked) corrections[field] = known[field]
  }
  return corrections
}

/** A row from 0.1.0 can hold captures beside clips that were added with its link. */
function cameWithLink({ source }: Clip, { origin, youtubeVideoId }: Video): boolean {
  if (!youtubeVideoId) return false
  return origin === 'clip' || (origin === 'unknown' && source !== 'bubble')
}

/** Two devices whose players differ on a video's length make a row each. */
async function otherCapturesOf(sqlite: Sqlite, row: Video): Promise<Row<'videos'>[]> {
  if (row.origin === 'clip') return []
  const captures = await selectCaptures(sqlite, row)
  return captures.filter(
    (other) => other.id !== row.id && other.youtubeVideoId === row.youtubeVideoId
  )
}

async function withClips(sqlite: Sqlite, rows: Row<'videos'>[]): Promise<RowWithClips[]> {
  const rowsWithClips: RowWithClips[] = []
  for (const row of rows) {
    const clips = await selectRows(sqlite, 'clips', 'videoId = ?', [row.id])
    const [added, captured] = partition(clips, (clip) => cameWithLink(clip, row))
    rowsWithClips.push({ row, captured, added })
  }
  return rowsWithClips
}
