import type { Share, ShareListenerProps, Shares } from '@cuepin/mobile/src/services/shares'
import { useEffect } from 'react'
import { create } from 'zustand'

export interface StandInShares extends Shares {
  /** Shares to Cuepin. As on a phone, a share sent before the app is open waits for it. */
  send: (share: Share) => void
}

export function createStandInShares(): StandInShares {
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
