import type { Board } from './board.ts'
import type { Clip } from './clip.ts'
import type { SpokenWords } from './spokenWords.ts'
import type { Summary } from './summary.ts'
import type { ShownVideo } from '../videos/shownVideo.ts'

/** A clip with every row that belongs to it: what the editor shows and an export writes. */
export interface FullClip extends Clip {
  video: ShownVideo
  /** Null too when the clip's board was deleted or has not arrived. */
  board: Board | null
  summary: Summary | null
  spokenWords: SpokenWords | null
}
