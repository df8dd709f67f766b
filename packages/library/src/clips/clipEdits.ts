import {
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
import type { Edit } from '../edit.ts'
import { endOfBoard, moveRow, type Move, type PlacedRow } from '../places.ts'
import type { Store } from '../store.ts'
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
  /** Files clips at the end of a board. */
  move: (ids: string[], boardId: string | null) => Promise<void>
  /** Puts a clip after another on its board, or first. */
  reorder: (id: string, afterId: string | null) => Promise<void>
  /** Blank text clears the words, which lets the video's transcript fill them again. */
  pasteSpokenWords: (id: string, text: string) => Promise<void>
  /** Gives the deleted clips, for Undo to hand to `bringBack`. */
  remove: (ids: string[]) => Promise<Clip[]>
  bringBack: (deleted: Clip[]) => Promise<void>
}

export function createClipEdits(store: Store): ClipEdits {
  return {
    add: (clip) => store.edit((edit) => addClip(edit, clip)),
    addMany: (batch) => store.edit((edit) => addBatch(edit, batch)),
    edit: (lastSeen, fields) => store.edit((edit) => editClip(edit, lastSeen, fields)),
    pasteSpokenWords: async (id, text) => {
      // Reading a long transcript takes a while, and no capture may have to wait for it.
      const lines = await readTranscript(text)
      await store.edit(async (edit) => pasteSpokenWords(edit, await getClip(edit, id), text, lines))
    },
    move: (ids, boardId) =>
      store.edit(async (edit) => fileClips(edit, await findClips(edit, ids), boardId)),
    reorder: (id, afterId) => store.edit((edit) => reorderClip(edit, { id, afterId })),
    remove: (ids) => store.edit((edit) => removeClips(edit, ids)),
    bringBack: (deleted) => store.edit((edit) => edit.keep('clips', deleted))
  }
}

async function addClip(edit: Edit, { video, ...clip }: NewClip): Promise<string> {
  if (clip.id && (await findRow(edit.sqlite, 'clips', clip.id))) return clip.id

  checkRange(clip, video.durationMs)
  const videoId = await findOrAddVideo(edit, video, clip.source)
  const row = edit.newRow()
  const id = clip.id ?? row.id
  const place = placeAt(await endOfBoard(edit, clip.boardId))
  await edit.save('clips', [{ ...clip, ...row, ...place, id, videoId }])
  return id
}

async function addBatch(edit: Edit, { clips, boardId, laterCount }: ClipBatch): Promise<string[]> {
  const firstPlace = await endOfBoard(edit, boardId)
  const videoIds = new Map<string, string>()
  const rows: RowInput<'clips'>[] = []

  for (const [index, { video, ...clip }] of clips.entries()) {
    const key = JSON.stringify(video)
    const videoId = videoIds.get(key) ?? (await findOrAddVideo(edit, video, 'manual'))
    videoIds.set(key, videoId)
    // Each clip is a millisecond older than the next, so that sorting by date keeps the list's order.
    const createdAt = edit.now - laterCount - (clips.length - 1 - index)
    const row = { ...edit.newRow(), createdAt }
    rows.push({
      ...clip,
      ...row,
      ...placeAt(firstPlace + index),
      videoId,
      boardId,
      source: 'manual'
    })
  }
  await edit.save('clips', rows)
  return rows.map(({ id }) => id)
}

async function editClip(edit: Edit, lastSeen: Clip, fields: ClipFields): Promise<void> {
  if (!(await findRow(edit.sqlite, 'clips', lastSeen.id))) await edit.keep('clips', [lastSeen])
  const clip = await getClip(edit, lastSeen.id)
  const edited = { ...clip, ...fields }

  if (edited.startMs !== clip.startMs || edited.endMs !== clip.endMs) {
    const video = (await loadVideos(edit.sqlite, [clip.videoId])).get(clip.videoId)
    checkRange(edited, video?.durationMs ?? null)
  }
  const isFiled = edited.boardId !== clip.boardId
  const place = isFiled ? placeAt(await endOfBoard(edit, edited.boardId)) : {}
  if (edited.note !== clip.note) await keepNoteIfUnsent(edit.sqlite, clip)
  await edit.update('clips', [clip], { ...fields, ...place })
}

async function fileClips(edit: Edit, clips: Clip[], boardId: string | null): Promise<void> {
  const end = await endOfBoard(edit, boardId)
  const elsewhere = clips.filter((clip) => clip.boardId !== boardId)
  const filed = sortBy(elsewhere, ['sortOrder', 'sortRank', 'id']).map((clip, index) =>
    editRow('clips', clip, { boardId, ...placeAt(end + index) }, edit.now)
  )
  await edit.save('clips', compact(filed))
}

async function reorderClip(edit: Edit, move: Move): Promise<void> {
  const onItsBoard = await edit.sqlite.query<PlacedRow>(
    `SELECT id, sortOrder, sortRank FROM clips
     WHERE boardId = (SELECT boardId FROM clips WHERE id = ?) AND deletedAt IS NULL
     ORDER BY sortOrder, sortRank, id`,
    [move.id]
  )
  await moveRow(edit, 'clips', onItsBoard, move)
}

async function removeClips(edit: Edit, ids: string[]): Promise<Clip[]> {
  const clips = await findClips(edit, ids)
  await edit.remove('clips', clips)
  return clips
}

async function findClips({ sqlite }: Edit, ids: string[]): Promise<Row<'clips'>[]> {
  return [...(await rowsById(sqlite, 'clips', ids)).values()]
}

export async function getClip({ sqlite }: Pick<Edit, 'sqlite'>, id: string): Promise<Row<'clips'>> {
  const clip = await findRow(sqlite, 'clips', id)
  if (!clip) throw new InputError('clip-deleted', 'That clip has been deleted')
  return clip
}

function checkRange(range: TimeRange, durationMs: number | null): void {
  const problem = rangeProblem(range, durationMs)
  if (problem) throw new InputError('range', problem)
}
