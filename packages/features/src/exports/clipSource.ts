import { videoTitle, type Board, type FullClip, type ShownVideo } from '@cuepin/core'
import type { ClipQuery, ClipSort } from '@cuepin/library'

/** Which clips to export or list, and what to call them in a heading and a file's name. */
export interface ClipSource {
  title: string
  query: ClipQuery
}

const source = (title: string, query: ClipQuery): ClipSource => ({
  title,
  query: { sort: 'title', ...query }
})

export const clipsOf = {
  library: (): ClipSource => source('All clips', {}),
  board: ({ id, name }: Board): ClipSource => source(name, { boardId: id, sort: 'board' }),
  video: (video: ShownVideo): ClipSource => source(videoTitle(video), { videoId: video.id }),
  clip: ({ id, video }: FullClip): ClipSource => source(videoTitle(video), { ids: [id] }),
  /** `sort` is the order that the screen shows them in. */
  selection: (ids: string[], sort: ClipSort = 'title'): ClipSource =>
    source('Selected clips', { ids, sort })
}
