import { videoTitle, type Board, type ShownVideo } from '@cuepin/core'
import type { ClipQuery } from '@cuepin/library'

/** Which clips to export or list, and what to call them in a heading and a file's name. */
export interface ClipSource {
  title: string
  query: ClipQuery
}

const source = (title: string, query: ClipQuery): ClipSource => ({
  title,
  query: { ...query, sort: 'title' }
})

export const clipsOf = {
  library: (): ClipSource => source('All clips', {}),
  board: ({ id, name }: Board): ClipSource => source(name, { boardId: id }),
  video: (video: ShownVideo): ClipSource => source(videoTitle(video), { videoId: video.id }),
  selection: (ids: string[]): ClipSource => source('Selected clips', { ids })
}
