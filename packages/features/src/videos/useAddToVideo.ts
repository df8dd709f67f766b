import { captureRange, type ShownVideo, type TimeRange } from '@cuepin/core'
import { useRef } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { describeSaved } from '../capture/captureWording.ts'
import { DOUBLE_TAP_MS } from '../capture/moment.ts'
import type { Toasts } from '../platformActions.ts'

export interface AddToVideo {
  /** Keeps the moment as a tap on the bubble would. */
  clipAt: (positionMs: number) => Promise<void>
  clipRange: (range: TimeRange) => Promise<void>
}

export function useAddToVideo(video: ShownVideo, showUndo: Toasts['showUndo']): AddToVideo {
  const { library } = useAccount()
  const lastTapAt = useRef(-Infinity)

  async function clipRange(range: TimeRange): Promise<void> {
    const id = await library.clips.add({
      ...range,
      // The date may be the person's own edit. A copy saved here would outlast undoing that edit.
      video: { ...video, uploadedOn: null },
      note: '',
      boardId: null,
      source: 'manual'
    })
    showUndo(describeSaved(range), async () => {
      await library.clips.remove([id])
    })
  }

  return {
    clipRange,
    clipAt: async (positionMs) => {
      if (performance.now() - lastTapAt.current < DOUBLE_TAP_MS) return
      lastTapAt.current = performance.now()

      const settings = await library.settings.get()
      await clipRange(captureRange({ positionMs, durationMs: video.durationMs }, settings))
    }
  }
}
