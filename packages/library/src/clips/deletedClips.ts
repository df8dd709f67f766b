import { UNKNOWN_VIDEO, type Clip, type SyncApi, type VideoFacts } from '@cuepin/core'
import { rowsById } from '../database/rows.ts'
import type { LibraryContext } from '../context.ts'
import { loadVideos } from '../videos/loadVideos.ts'

export interface DeletedClip {
  /** Restore it with `clips.bringBack`. Its summary and words follow with the next sync. */
  clip: Clip
  video: VideoFacts
  deletedAt: number
}

export interface DeletedClipsPage {
  clips: DeletedClip[]
  /** The offset of the next page, if there is one. */
  next: number | null
}

/** Recently deleted. Only the server keeps these clips, so each call needs the network. */
export interface DeletedClips {
  page: (offset: number) => Promise<DeletedClipsPage>
  erase: (id: string) => Promise<void>
  eraseAll: () => Promise<void>
}

export function createDeletedClips({ database }: LibraryContext, api: SyncApi): DeletedClips {
  async function page(offset: number): Promise<DeletedClipsPage> {
    const { clips, next } = await api.listDeletedClips(offset)
    const ids = clips.map(({ clip }) => clip.id)
    const videoIds = clips.map(({ clip }) => clip.videoId)

    return database.read(async (sqlite) => {
      // The server lists a restored clip until this device's edit has reached it.
      const restored = await rowsById(sqlite, 'clips', ids)
      const videos = await loadVideos(sqlite, videoIds)
      const stillDeleted = clips
        .filter(({ clip }) => !restored.has(clip.id))
        .map((deleted) => ({
          ...deleted,
          video: videos.get(deleted.clip.videoId) ?? UNKNOWN_VIDEO
        }))
      return { clips: stillDeleted, next }
    })
  }

  return {
    page,
    erase: (id) => api.eraseDeletedClip(id),
    eraseAll: () => api.eraseAllDeletedClips()
  }
}
