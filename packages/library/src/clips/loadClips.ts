import type { FullClip } from '@cuepin/core'
import { compact } from 'es-toolkit'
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
  const clips = compact(ids.map((id) => clipsById.get(id)))
  const videoIds = clips.map(({ videoId }) => videoId)
  const boardIds = clips.map(({ boardId }) => boardId)

  const videos = await loadVideos(sqlite, videoIds)
  const boards = await rowsById(sqlite, 'boards', boardIds)
  const summaries = await rowsById(sqlite, 'summaries', ids)
  const spokenWords = await rowsById(sqlite, 'spokenWords', ids)
  const syncStates = await syncStatesOf(sqlite, ids)

  const loaded: LibraryClip[] = []
  for (const clip of clips) {
    const video = videos.get(clip.videoId)
    if (!video) continue
    loaded.push({
      ...clip,
      video,
      board: boards.get(clip.boardId ?? '') ?? null,
      summary: summaries.get(clip.id) ?? null,
      spokenWords: spokenWords.get(clip.id) ?? null,
      syncState: syncStates.get(clip.id) ?? 'synced'
    })
  }
  return loaded
}
