import { useShareIntent } from 'expo-share-intent'
import { useEffect, useEffectEvent, type ComponentType } from 'react'

/** What another app sent to Cuepin through Android's share sheet. */
export interface Share {
  text: string
  /** YouTube often leaves it out. */
  title?: string
  file?: { name: string; uri: string }
}

export interface ShareListenerProps {
  onShare: (share: Share) => void
}

export interface Shares {
  /** Reports each share while it is mounted, the one that started the app too. Mount only one. */
  Listener: ComponentType<ShareListenerProps>
}

function Listener({ onShare }: ShareListenerProps): null {
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent()

  // The library forgets a share when the app leaves the screen, so it is handed on at once.
  const handOn = useEffectEvent(() => {
    // A browser may send a picture of the page along with its link.
    const sent = shareIntent.files?.find(({ mimeType }) => !mimeType.startsWith('image/'))
    const file = sent && { name: sent.fileName, uri: sent.path }
    onShare({ text: shareIntent.text ?? '', title: shareIntent.meta?.title, file })
    resetShareIntent()
  })
  useEffect(() => {
    if (hasShareIntent) handOn()
  }, [hasShareIntent])

  return null
}

export const androidShares: Shares = { Listener }
