import type { FullClip } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { rowsById } from '../database/rows.ts'
import { syncStatesOf, type SyncState } from '../sync/outbox.ts'
import { loadVideos } from '../videos/loadVideos.ts'

export interface LibraryClip extends FullClip {
  noteUpdatedAt: number
  syncState: SyncState
}

/** These clips in this order, without any that is deleted or whose video has not arrived. */
export async function loadClips(sqlite: Sqlite, ids: string[]): Promise<LibraryClip[]> {
  const clipsById = await rowsById(sqlite, 'clips', ids)
  const clips = ids.flatMap((id) => clipsById.get(id) ?? [])

  const videos = await loadVideos(
    sqlite,
    clips.map(({ videoId }) => videoId)
  )
  const boards = await rowsById(
    sqlite,
    'boards',
    clips.map(({ boardId }) => boardId)
  )
  const summaries = await rowsById(sqlite, 'summaries', ids)
  const spokenWords = await rowsById(sqlite, 'spokenWords', ids)
  const syncStates = await syncStatesOf(sqlite, ids)

  return clips.flatMap((clip) => {
    const video = videos.get(clip.videoId)
    if (!video) return []
    return {
      ...clip,
      video,
      board: boards.get(clip.boardId ?? '') ?? null,
      summary: summaries.get(clip.id) ?? null,
      spokenWords: spokenWords.get(clip.id) ?? null,
      syncState: syncStates.get(clip.id) ?? 'synced'
    }
  })
}
