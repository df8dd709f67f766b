import { InputError, rangeProblem, type Clip, type TimeRange, type VideoFacts } from '@cuepin/core'
import { findRow, rowsById } from '../database/rows.ts'
import type { Edit } from '../edit.ts'
import type { Store } from '../store.ts'
import { DELETION_HOLD_MS } from '../sync/outbox.ts'
import { findOrAddVideo } from '../videos/matchVideo.ts'
import { wholeVideos } from '../videos/wholeVideos.ts'

export interface NewClip extends Pick<Clip, 'startMs' | 'endMs' | 'note' | 'boardId' | 'source'> {
  /** A draft that brings its own id can be saved twice and still be one clip. */
  id?: string
  video: VideoFacts
}

export type ClipFields = Partial<Pick<Clip, 'startMs' | 'endMs' | 'note' | 'boardId'>>

export interface ClipEdits {
  /** Gives the new clip's id. */
  add: (clip: NewClip) => Promise<string>
  /**
   * Pass only the fields that the person changed. If the clip was deleted elsewhere while they
   * typed, it comes back as they last saw it.
   */
  edit: (lastSeen: Clip, fields: ClipFields) => Promise<void>
  move: (ids: string[], boardId: string | null) => Promise<void>
  /** Blank text clears the words, which lets the server fill in captions again. */
  pasteSpokenWords: (id: string, text: string) => Promise<void>
  /** Gives the deleted clips, for Undo to hand to `bringBack`. */
  remove: (ids: string[]) => Promise<Clip[]>
  bringBack: (deleted: Clip[]) => Promise<void>
}

export function createClipEdits(store: Store): ClipEdits {
  return {
    add: (clip) => store.edit((edit) => addClip(edit, clip)),
    edit: (lastSeen, fields) => store.edit((edit) => editClip(edit, lastSeen, fields)),
    pasteSpokenWords: (id, text) => store.edit((edit) => pasteSpokenWords(edit, id, text)),
    move: (ids, boardId) =>
      store.edit(async (edit) => edit.update('clips', await findClips(edit, ids), { boardId })),
    remove: (ids) => store.edit((edit) => removeClips(edit, ids)),
    bringBack: (deleted) => store.edit((edit) => edit.save('clips', stampedLater(edit, deleted)))
  }
}

async function addClip(edit: Edit, { video, ...clip }: NewClip): Promise<string> {
  if (clip.id && (await findRow(edit.sqlite, 'clips', clip.id))) return clip.id

  checkRange(clip, video.durationMs)
  const videoId = await findOrAddVideo(edit, video)
  const row = edit.newRow()
  const id = clip.id ?? row.id
  await edit.save('clips', [{ ...clip, ...row, id, videoId, noteUpdatedAt: row.updatedAt }])
  return id
}

async function editClip(edit: Edit, lastSeen: Clip, fields: ClipFields): Promise<void> {
  const clip = (await findRow(edit.sqlite, 'clips', lastSeen.id)) ?? lastSeen
  const edited = { ...clip, ...fields }

  if (edited.startMs !== clip.startMs || edited.endMs !== clip.endMs) {
    const video = (await wholeVideos(edit.sqlite, [clip.videoId])).get(clip.videoId)
    checkRange(edited, video?.durationMs ?? null)
  }
  if (edited.note !== clip.note) edited.noteUpdatedAt = edit.stampAfter(clip.noteUpdatedAt)
  await edit.update('clips', [clip], edited)
}

async function pasteSpokenWords(edit: Edit, id: string, text: string): Promise<void> {
  const { startMs, endMs } = await getClip(edit, id)
  const previous = await findRow(edit.sqlite, 'spokenWords', id)
  const updatedAt = edit.stampAfter(previous?.updatedAt ?? 0)
  await edit.save('spokenWords', [
    {
      id,
      text: text.trim(),
      source: 'pasted',
      errorCode: null,
      youtubeVideoId: null,
      startMs,
      endMs,
      updatedAt
    }
  ])
}

async function removeClips(edit: Edit, ids: string[]): Promise<Clip[]> {
  const clips = await findClips(edit, ids)
  await edit.remove('clips', clips, DELETION_HOLD_MS)
  // With the deletion's stamp, so that bringing them back is later still.
  return stampedLater(edit, clips)
}

function stampedLater({ stampAfter }: Edit, clips: Clip[]): Clip[] {
  return clips.map((clip) => ({ ...clip, updatedAt: stampAfter(clip.updatedAt) }))
}

async function findClips({ sqlite }: Edit, ids: string[]): Promise<Clip[]> {
  return [...(await rowsById(sqlite, 'clips', ids)).values()]
}

export async function getClip({ sqlite }: Edit, id: string): Promise<Clip> {
  const clip = await findRow(sqlite, 'clips', id)
  if (!clip) throw new InputError('clip-deleted', 'That clip has been deleted')
  return clip
}

function checkRange(range: TimeRange, durationMs: number | null): void {
  const problem = rangeProblem(range, durationMs)
  if (problem) throw new InputError('range', problem)
}
