import type { FullClip, ShownVideo } from '@cuepin/core'
import { ADD_LINK_FIRST } from '@cuepin/features/links'
import { reelRoute } from '@cuepin/features/reel'
import type { ClipQuery } from '@cuepin/library'
import { useNavigate } from 'react-router'
import { showError, showToast } from '@/components/ui'
import { openPanelAt, isInPanel } from '@/services/panel'
import { createPlayerTab } from '@/services/playerTab'

export function playClip({ video, startMs, endMs }: FullClip): void {
  play(video, startMs, endMs)
}

export function playFrom(video: ShownVideo, startMs: number): void {
  play(video, startMs, null)
}

/** Plays on YouTube, and says why if it cannot. */
function play({ youtubeVideoId }: ShownVideo, startMs: number, endMs: number | null): void {
  if (!youtubeVideoId) return showToast(ADD_LINK_FIRST)
  createPlayerTab()
    .play({ youtubeVideoId, startMs, endMs })
    .then((outcome) => {
      if (outcome.type === 'unplayable') showToast(outcome.reason)
    }, showError)
}

/** A reel runs in the side panel, where its notes stay in view beside YouTube's player. */
export function usePlayAll(): (query: ClipQuery) => void {
  const navigate = useNavigate()

  return (query) => {
    const route = reelRoute(query)
    if (isInPanel()) void navigate(route)
    else openPanelAt(route).catch(showError)
  }
}
