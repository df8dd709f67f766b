import type { Share, ShareListenerProps, Shares } from '@cuepin/mobile/services/shares'
import type { Phone } from '@cuepin/mobile/services/startServices'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { create } from 'zustand'
import { sampleVideos } from '../sample/videos.ts'
import { createSwitchableNetwork, type SwitchableNetwork } from '../switchableNetwork.ts'
import { createCaptureStandIn, type CaptureStandIn } from './captureDevice'
import { samplePicture } from './samplePictures'
import { StandInNoteEditor } from './StandInNoteEditor'
import { StandInPlayer } from './StandInPlayer'

export interface StandInPhone extends Pick<
  Phone,
  | 'lookUpTitle'
  | 'thumbnailLink'
  | 'downloadThumbnail'
  | 'onVisibilityChange'
  | 'Player'
  | 'NoteEditor'
> {
  captureDevice: CaptureStandIn
  network: SwitchableNetwork
  shares: StandInShares
  /** Brings Cuepin to the foreground, as coming back from another app does. */
  returnToApp: () => void
}

/** What neither Jest nor a browser has. Screen tests and the preview each add the rest. */
export function createStandInPhone(): StandInPhone {
  const network = createSwitchableNetwork()
  const visibilityListeners = new Set<(isVisible: boolean) => void>()
  const captureDevice = createCaptureStandIn((route) => {
    returnToApp()
    router.navigate(route)
  })

  function returnToApp(): void {
    captureDevice.store.setState({ isAppInFront: true })
    for (const listener of visibilityListeners) listener(true)
  }

  captureDevice.store.subscribe(({ isAppInFront }, before) => {
    const hasLeftApp = before.isAppInFront && !isAppInFront
    if (!hasLeftApp) return
    for (const listener of visibilityListeners) listener(false)
  })

  return {
    network,
    returnToApp,
    onVisibilityChange: (listener) => {
      visibilityListeners.add(listener)
      return () => visibilityListeners.delete(listener)
    },
    captureDevice,
    lookUpTitle: (id) => {
      const video = Object.values(sampleVideos).find(({ youtubeVideoId }) => youtubeVideoId === id)
      const isFound = video && network.isOnline()
      return Promise.resolve(isFound ? { title: video.title, channel: video.channel } : null)
    },
    thumbnailLink: samplePicture,
    downloadThumbnail: (id) => Promise.resolve(network.isOnline() ? samplePicture(id) : null),
    shares: createStandInShares(),
    Player: StandInPlayer,
    NoteEditor: StandInNoteEditor
  }
}

interface StandInShares extends Shares {
  /** Shares to Cuepin. As on a phone, a share sent before the app is open waits for it. */
  send: (share: Share) => void
}

function createStandInShares(): StandInShares {
  const useInbox = create<{ share: Share | null }>(() => ({ share: null }))

  function Listener({ onShare }: ShareListenerProps): null {
    const { share } = useInbox()
    useEffect(() => {
      if (!share) return
      useInbox.setState({ share: null })
      onShare(share)
    }, [share, onShare])
    return null
  }

  return { Listener, send: (share) => useInbox.setState({ share }) }
}
