// Clips get another link in one of two ways. A row of captures takes the link itself, so that its
// later captures get it too. Any other clip moves to a row that no capture joins.
import {
  correctionsOf,
  createPacer,
  NO_CORRECTIONS,
  ownCorrections,
  UNKNOWN_VIDEO,
  type Clip,
  type Corrections,
  type Row,
  type Video,
  type VideoFacts,
  type YouTubeFacts
} from '@cuepin/core'
import { chunk, groupBy, partition } from 'es-toolkit'
import { rowsById, selectRows } from '../database/rows.ts'
import type { Edit } from '../edit.ts'
import { findOrAddRow } from '../videos/matchVideo.ts'
import { clipsInScope, seenApartFromLink, type LinkGroup, type LinkScope } from './linkGroup.ts'

const CLIPS_PER_BATCH = 50

type Link = YouTubeFacts | null

/** The rows that a change of link edited, as they were before it. */
export interface EditedRows {
  videos: Video[]
  clips: Clip[]
}

export async function moveToLink(
  edit: Edit,
  group: LinkGroup,
  scope: LinkScope,
  link: Link
): Promise<EditedRows> {
  if (scope === 'everyClip' && group.withSameLink.length > 0)
    return moveEveryClip(edit, group, link)

  const isOnlyCapture = clipsInScope(group, 'captures').length === 1
  const isCapture = group.captures.length > 0
  if (isCapture && (scope === 'captures' || isOnlyCapture)) return moveCaptures(edit, group, link)

  await moveWithWhatWasSeen(edit, [group.clip], group, link)
  return { videos: [], clips: [group.clip] }
}

export async function moveBack(edit: Edit, { videos, clips }: EditedRows): Promise<void> {
  for (const { id, youtubeVideoId, origin, uploadedOn } of videos) {
    const rows = await selectRows(edit.sqlite, 'videos', 'id = ?', [id])
    await edit.update('videos', rows, { youtubeVideoId, origin, uploadedOn })
  }
  for (const [videoId, moved] of Object.entries(groupBy(clips, (clip) => clip.videoId))) {
    // They are read again, since they may have been edited or deleted after the change.
    const ids = moved.map(({ id }) => id)
    const current = await rowsById(edit.sqlite, 'clips', ids)
    await setVideoId(edit, [...current.values()], videoId)
  }
}

async function moveCaptures(edit: Edit, group: LinkGroup, link: Link): Promise<EditedRows> {
  const before: EditedRows = { videos: [], clips: [] }
  for (const { row, added } of group.captures) {
    // The clips that came with the old link keep it, so they have to leave the row.
    if (row.youtubeVideoId && added.length > 0) {
      const oldLink = group.known ?? { youtubeVideoId: row.youtubeVideoId }
      await moveToOwnRow(edit, added, { ...UNKNOWN_VIDEO, ...NO_CORRECTIONS }, oldLink)
      before.clips.push(...added)
    }
    await setRowLink(edit, row, link)
    before.videos.push(row)
  }
  return before
}

async function moveEveryClip(edit: Edit, group: LinkGroup, link: Link): Promise<EditedRows> {
  const before: EditedRows = { videos: [], clips: [] }
  for (const { row, captured, added } of group.withSameLink) {
    // One row can hold both kinds, and only a clip that was made in a player has seen its video.
    for (const clips of partition(added, ({ source }) => source === 'bubble')) {
      await moveWithWhatWasSeen(edit, clips, { row, known: group.known }, link)
    }
    before.clips.push(...added)

    if (captured.length === 0) continue
    await setRowLink(edit, row, link)
    before.videos.push(row)
  }
  return before
}

async function setRowLink(edit: Edit, row: Row<'videos'>, link: Link): Promise<void> {
  // No capture sees a date, so a linked row's date came with its link, and goes with it. An
  // unlinked row can have been overwritten only by the person, in 0.1.0, and those edits stay.
  const details = row.youtubeVideoId ? { uploadedOn: null } : ownCorrections(row)
  await edit.update('videos', [row], {
    ...details,
    youtubeVideoId: link?.youtubeVideoId ?? null,
    origin: row.origin === 'unknown' ? 'capture' : row.origin
  })
}

/** For clips of one row that were made in the same way. */
async function moveWithWhatWasSeen(
  edit: Edit,
  clips: Clip[],
  { row, known }: Pick<LinkGroup, 'row' | 'known'>,
  link: Link
): Promise<void> {
  const [first] = clips
  if (!first) return
  const seen = seenApartFromLink(first, row, known)
  await moveToOwnRow(edit, clips, { ...seen, ...correctionsOf(row) }, link)
}

async function moveToOwnRow(
  edit: Edit,
  clips: Clip[],
  seen: VideoFacts & Corrections,
  link: Link
): Promise<void> {
  // Add Clip stores the link's title in the same way. It is the only one that a 0.1.0 app can show.
  const { title, channel } = seen.title ? seen : { ...seen, ...link }
  const youtubeVideoId = link?.youtubeVideoId ?? null
  const id = await findOrAddRow(edit, { ...seen, title, channel, youtubeVideoId, origin: 'clip' })
  await setVideoId(edit, clips, id)
}

async function setVideoId(edit: Edit, clips: Clip[], videoId: string): Promise<void> {
  const pace = createPacer()
  for (const batch of chunk(clips, CLIPS_PER_BATCH)) {
    await pace()
    await edit.update('clips', batch, { videoId })
  }
}
