import {
  createPacer,
  editRow,
  InputError,
  placeAt,
  rangeProblem,
  readTranscript,
  type Clip,
  type Row,
  type RowInput,
  type TimeRange,
  type VideoFacts
} from '@cuepin/core'
import { compact, sortBy } from 'es-toolkit'
import { findRow, rowsById } from '../database/rows.ts'
import type { EditTransaction } from '../edit.ts'
import { endOfBoard, moveRow, type Move, type PlacedRow } from '../places.ts'
import type { LibraryContext } from '../context.ts'
import { loadVideos } from '../videos/loadVideos.ts'
import { pasteSpokenWords } from '../transcripts/pasteSpokenWords.ts'
import { findOrAddVideo } from '../videos/matchVideo.ts'
import { keepNoteIfUnsent } from './unsentNotes.ts'

export interface NewClip extends Pick<Clip, 'startMs' | 'endMs' | 'note' | 'boardId' | 'source'> {
  /** A draft that brings its own id can be saved twice and still be one clip. */
  id?: string
  video: VideoFacts
}

export interface ClipBatch {
  clips: Pick<NewClip, 'video' | 'startMs' | 'endMs' | 'note'>[]
  boardId: string | null
  /** How many clips of the same import come after this batch. */
  laterCount: number
}

export type ClipFields = Partial<Pick<Clip, 'startMs' | 'endMs' | 'note' | 'boardId'>>

export interface ClipEdits {
  /** Gives the new clip's id. */
  add: (clip: NewClip) => Promise<string>
  /** One transaction of `importClips`. Gives the new clips' ids. */
  addMany: (batch: ClipBatch) => Promise<string[]>
  /**
   * Pass only the fields that the person changed. If the clip was deleted elsewhere while they
   * typed, it comes back as they last saw it.
   */
  edit: (lastSeen: Clip, fields: ClipFields) => Promise<void>
  /** Moves clips to the end of a board. */
  move: (ids: string[], boardId: string | null) => Promise<void>
  /** Puts a clip after another on its board, or first. */
  reorder: (id: string, afterId: string | null) => Promise<void>
  /** Blank text clears the words, which lets the video's transcript fill them again. */
  pasteSpokenWords: (id: string, text: string) => Promise<void>
  /** Gives the deleted clips, for Undo to hand to `bringBack`. */
  remove: (ids: string[]) => Promise<Clip[]>
  bringBack: (deleted: Clip[]) => Promise<void>
}

export function createClipEdits(context: LibraryContext): ClipEdits {
  return {
    add: (clip) => context.edit((tx) => addClip(tx, clip)),
    addMany: (batch) => context.edit((tx) => addBatch(tx, batch)),
    edit: (lastSeen, fields) => context.edit((tx) => editClip(tx, lastSeen, fields)),
    pasteSpokenWords: async (id, text) => {
      // Reading a long transcript takes a while, and no capture may have to wait for it.
      const lines = await readTranscript(text)
      await context.edit(async (tx) => pasteSpokenWords(tx, await getClip(tx, id), text, lines))
    },
    move: (ids, boardId) =>
      context.edit(async (tx) => moveToBoard(tx, await clipsWithIds(tx, ids), boardId)),
    reorder: (id, afterId) => context.edit((tx) => reorderClip(tx, { id, afterId })),
    remove: (ids) => context.edit((tx) => removeClips(tx, ids)),
    bringBack: (deleted) => context.edit((tx) => tx.keep('clips', deleted))
  }
}

async function addClip(tx: EditTransaction, { video, ...clip }: NewClip): Promise<string> {
  if (clip.id && (await findRow(tx.sqlite, 'clips', clip.id))) return clip.id

  checkRange(clip, video.durationMs)
  const videoId = await findOrAddVideo(tx, video, clip.source)
  const row = tx.newRow()
  if (clip.id) row.id = clip.id
  const place = placeAt(await endOfBoard(tx, clip.boardId))
  await tx.save('clips', [{ ...clip, ...row, ...place, videoId }])
  return row.id
}

async function addBatch(
  tx: EditTransaction,
  { clips, boardId, laterCount }: ClipBatch
): Promise<string[]> {
  const pace = createPacer()
  const firstPlace = await endOfBoard(tx, boardId)
  const videoIds = new Map<string, string>()
  const rows: RowInput<'clips'>[] = []

  for (const [index, { video, ...clip }] of clips.entries()) {
    const key = JSON.stringify(video)
    const videoId = videoIds.get(key) ?? (await findOrAddVideo(tx, video, 'manual'))
    videoIds.set(key, videoId)
    // Each clip is a millisecond older than the next, so that sorting by date keeps the list's order.
    const createdAt = tx.now - laterCount - (clips.length - 1 - index)
    const row = { ...tx.newRow(), createdAt }
    rows.push({
      ...clip,
      ...row,
      ...placeAt(firstPlace + index),
      videoId,
      boardId,
      source: 'manual'
    })
    await pace()
  }
  await tx.save('clips', rows)
  return rows.map(({ id }) => id)
}

async function editClip(tx: EditTransaction, lastSeen: Clip, fields: ClipFields): Promise<void> {
  if (!(await findRow(tx.sqlite, 'clips', lastSeen.id))) await tx.keep('clips', [lastSeen])
  const clip = await getClip(tx, lastSeen.id)
  const edited = { ...clip, ...fields }

  if (edited.startMs !== clip.startMs || edited.endMs !== clip.endMs) {
    const video = (await loadVideos(tx.sqlite, [clip.videoId])).get(clip.videoId)
    checkRange(edited, video?.durationMs ?? null)
  }
  const changesBoard = edited.boardId !== clip.boardId
  const place = changesBoard ? placeAt(await endOfBoard(tx, edited.boardId)) : {}
  if (edited.note !== clip.note) await keepNoteIfUnsent(tx.sqlite, clip)
  await tx.update('clips', [clip], { ...fields, ...place })
}

async function moveToBoard(
  tx: EditTransaction,
  clips: Clip[],
  boardId: string | null
): Promise<void> {
  const end = await endOfBoard(tx, boardId)
  const elsewhere = clips.filter((clip) => clip.boardId !== boardId)
  const moved = sortBy(elsewhere, ['sortOrder', 'sortRank', 'id']).map((clip, index) =>
    editRow('clips', clip, { boardId, ...placeAt(end + index) }, tx.now)
  )
  await tx.save('clips', compact(moved))
}

async function reorderClip(tx: EditTransaction, move: Move): Promise<void> {
  const onItsBoard = await tx.sqlite.query<PlacedRow>(
    `SELECT id, sortOrder, sortRank FROM clips
     WHERE boardId = (SELECT boardId FROM clips WHERE id = ?) AND deletedAt IS NULL
     ORDER BY sortOrder, sortRank, id`,
    [move.id]
  )
  await moveRow(tx, 'clips', onItsBoard, move)
}

async function removeClips(tx: EditTransaction, ids: string[]): Promise<Clip[]> {
  const clips = await clipsWithIds(tx, ids)
  await tx.remove('clips', clips)
  return clips
}

async function clipsWithIds({ sqlite }: EditTransaction, ids: string[]): Promise<Row<'clips'>[]> {
  return [...(await rowsById(sqlite, 'clips', ids)).values()]
}

export async function getClip(
  { sqlite }: Pick<EditTransaction, 'sqlite'>,
  id: string
): Promise<Row<'clips'>> {
  const clip = await findRow(sqlite, 'clips', id)
  if (!clip) throw new InputError('clip-deleted', 'That clip has been deleted')
  return clip
}

function checkRange(range: TimeRange, durationMs: number | null): void {
  const problem = rangeProblem(range, durationMs)
  if (problem) throw new InputError('range', problem)
}
