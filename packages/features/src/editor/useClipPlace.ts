import { countOf, type FullClip } from '@cuepin/core'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import { clipsOfVideo } from '../videos/useVideoPage.ts'

export interface ClipPlace {
  previousId: string | undefined
  nextId: string | undefined
  /** "3 of 25", or undefined for a video's only clip. */
  label: string | undefined
  /** The words of the link to the video's page. */
  pageLabel: string
}

/** Where a clip stands among the clips of its video, in playing order. */
export function useClipPlace({ id, video }: FullClip): ClipPlace {
  const { data: stored = [] } = useLibraryQuery(['clipIdsOfVideo', video.id], ({ clips }) =>
    clips.ids(clipsOfVideo(video.id))
  )
  // A clip that was deleted while it is open is no longer in the list, so it gets no neighbours.
  const ids = stored.includes(id) ? stored : [id]
  const index = ids.indexOf(id)
  const hasOthers = ids.length > 1

  return {
    previousId: ids[index - 1],
    nextId: ids[index + 1],
    label: hasOthers ? `${index + 1} of ${ids.length}` : undefined,
    pageLabel: hasOthers
      ? `All ${countOf(ids.length, 'clip')} and transcript`
      : 'Video and transcript'
  }
}
