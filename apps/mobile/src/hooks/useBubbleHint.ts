import { YOUTUBE_HOME_LINK } from '@cuepin/core'
import { useStore } from 'zustand'
import { showError } from '@/components/ui'
import { useServices } from '@/services/services'

interface BubbleHint {
  isOn: boolean
  whenItShows: string
  openYouTube: () => void
}

/** For a screen that tells a newcomer where to find the bubble. */
export function useBubbleHint(): BubbleHint {
  const { browser, capture, flags } = useServices()
  const isOn = useStore(capture.store, (state) => state.canCapture && state.isRunning)
  const onlyWithVideo = useStore(flags, (state) => state.onlyWithVideo)

  return {
    isOn,
    whenItShows: onlyWithVideo
      ? 'It shows while a video is open.'
      : 'It shows when you leave Cuepin.',
    openYouTube: () => void browser.openLink(YOUTUBE_HOME_LINK).catch(showError)
  }
}
