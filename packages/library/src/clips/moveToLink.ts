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
import type { EditTransaction } from '../edit.ts'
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
  tx: EditTransaction,
  group: LinkGroup,
  scope: LinkScope,
  link: Link
): Promise<EditedRows> {
  if (scope === 'everyClip' && group.withSameLink.length > 0) {
    return moveEveryClip(tx, group, link)
  }

  const isOnlyCapture = clipsInScope(group, 'captures').length === 1
  const isCapture = group.captures.length > 0
  if (isCapture && (scope === 'captures' || isOnlyCapture)) return moveCaptures(tx, group, link)

  await moveWithWhatWasSeen(tx, [group.clip], group, link)
  return { videos: [], clips: [group.clip] }
}

export async function moveBack(tx: EditTransaction, { videos, clips }: EditedRows): Promise<void> {
  for (const { id, youtubeVideoId, origin, uploadedOn } of videos) {
    const rows = await selectRows(tx.sqlite, 'videos', 'id = ?', [id])
    await tx.update('videos', rows, { youtubeVideoId, origin, uploadedOn })
  }
  for (const [videoId, moved] of Object.entries(groupBy(clips, (clip) => clip.videoId))) {
    // They are read again, since they may have been edited or deleted after the change.
    const ids = moved.map(({ id }) => id)
    const current = await rowsById(tx.sqlite, 'clips', ids)
    await setVideoId(tx, [...current.values()], videoId)
  }
}

async function moveCaptures(
  tx: EditTransaction,
  group: LinkGroup,
  link: Link
): Promise<EditedRows> {
  const before: EditedRows = { videos: [], clips: [] }
  for (const { row, added } of group.captures) {
    // The clips that came with the old link keep it, so they have to leave the row.
    if (row.youtubeVideoId && added.length > 0) {
      const oldLink = group.known ?? { youtubeVideoId: row.youtubeVideoId }
      await moveToOwnRow(tx, added, { ...UNKNOWN_VIDEO, ...NO_CORRECTIONS }, oldLink)
      before.clips.push(...added)
    }
    await setRowLink(tx, row, link)
    before.videos.push(row)
  }
  return before
}

async function moveEveryClip(
  tx: EditTransaction,
  group: LinkGroup,
  link: Link
): Promise<EditedRows> {
  const before: EditedRows = { videos: [], clips: [] }
  for (const { row, captured, added } of group.withSameLink) {
    // These move apart, because only a clip that was made in a player keeps its video's details.
    const [madeInPlayer, madeByHand] = partition(added, ({ source }) => source === 'bubble')
    await moveWithWhatWasSeen(tx, madeInPlayer, { row, known: group.known }, link)
    await moveWithWhatWasSeen(tx, madeByHand, { row, known: group.known }, link)
    before.clips.push(...added)

    if (captured.length === 0) continue
    await setRowLink(tx, row, link)
    before.videos.push(row)
  }
  return before
}

async function setRowLink(tx: EditTransaction, row: Row<'videos'>, link: Link): Promise<void> {
  // A capture sees no upload date, so a linked row's date came from the old link and is dropped.
  // An unlinked row may hold edits from 0.1.0, which become corrections so that they outlast this.
  const details = row.youtubeVideoId ? { uploadedOn: null } : ownCorrections(row)
  await tx.update('videos', [row], {
    ...details,
    youtubeVideoId: link?.youtubeVideoId ?? null,
    origin: row.origin === 'unknown' ? 'capture' : row.origin
  })
}

/** For clips of one row that were made in the same way. */
async function moveWithWhatWasSeen(
  tx: EditTransaction,
  clips: Clip[],
  { row, known }: Pick<LinkGroup, 'row' | 'known'>,
  link: Link
): Promise<void> {
  const [first] = clips
  if (!first) return
  const seen = seenApartFromLink(first, row, known)
  await moveToOwnRow(tx, clips, { ...seen, ...correctionsOf(row) }, link)
}

async function moveToOwnRow(
  tx: EditTransaction,
  clips: Clip[],
  seen: VideoFacts & Corrections,
  link: Link
): Promise<void> {
  // With no title of its own, the row takes the link's, since a 0.1.0 app shows only the row's.
  const { title, channel } = seen.title ? seen : { ...seen, ...link }
  const youtubeVideoId = link?.youtubeVideoId ?? null
  const id = await findOrAddRow(tx, { ...seen, title, channel, youtubeVideoId, origin: 'clip' })
  await setVideoId(tx, clips, id)
}

async function setVideoId(tx: EditTransaction, clips: Clip[], videoId: string): Promise<void> {
  const pace = createPacer()
  for (const batch of chunk(clips, CLIPS_PER_BATCH)) {
    await pace()
    await tx.update('clips', batch, { videoId })
  }
}
