import type { FullClip } from '@cuepin/core'
import { showError, showToast } from '@/components/ui'
import { createPlayerTab } from '@/services/playerTab'

/** Plays a clip on YouTube, and says why if it cannot. */
export function playClip({ video: { youtubeVideoId }, startMs, endMs }: FullClip): void {
  if (!youtubeVideoId) return showToast('Add link first')
  createPlayerTab()
    .play({ youtubeVideoId, startMs, endMs })
    .then((outcome) => {
      if (outcome.type === 'unplayable') showToast(outcome.reason)
    }, showError)
}
