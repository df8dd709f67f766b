import { timedLink } from '@cuepin/core'
import { useAccount } from '@cuepin/hooks'
import { useSetLink } from '@cuepin/hooks/links'
import type { UnlinkedVideo } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { isEqual } from 'es-toolkit'
import { router, useNavigation } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { haptics, showToast, showUndo } from '@/components/ui'
import { useServices } from '@/services/services'
import type { Share } from '@/services/shares'
import { placeShare, type Placement } from './placeShare'

export interface SharedLink {
  /** Set when the person has to say which clip the link belongs to. */
  undecided: Placement | null
  error: Error | null
  attach: (placement: Placement, video: UnlinkedVideo) => void
  openClip: (id: string) => void
}

/** Takes a share to its clip, or to a new one, unless that would be a guess. */
export function useSharedLink(share: Share): SharedLink {
  const { library } = useAccount()
  const { capture, lookUpTitle } = useServices()
  const navigation = useNavigation()
  const setLink = useSetLink({ showToast, showUndo })
  const [undecided, setUndecided] = useState<Placement | null>(null)

  const placing = useMutation({
    mutationFn: async () => {
      // The clip on an open card is the likeliest to want this link, so it is saved first.
      const cardClip = await capture.store.getState().bubble?.moments.save()
      return { placement: await placeShare(share, library, lookUpTitle), cardClipId: cardClip?.id }
    }
  })
  const attaching = useMutation({
    mutationFn: ({ clipId, facts }: Placement & { clipId: string }) => setLink(clipId, facts),
    onSuccess: haptics.confirm
  })

  function openClip(id: string): void {
    // The person may have left this clip's editor open while they fetched its link.
    const isOpen = isEqual(navigation.getState()?.routes.at(-2)?.params, { id })
    if (isOpen) router.back()
    else router.replace(`/clip/${id}`)
  }

  function attach(placement: Placement, { newestClipId: clipId }: UnlinkedVideo): void {
    attaching.mutate({ ...placement, clipId }, { onSuccess: () => openClip(clipId) })
  }

  function goOnOrAsk(placement: Placement, cardClipId: string | undefined): void {
    const { linkedClip, match, candidates } = placement
    if (linkedClip && linkedClip.id === cardClipId) openClip(linkedClip.id)
    else if (match) attach(placement, match)
    else if (candidates.length > 0 || linkedClip?.video.isLinkAutomatic) setUndecided(placement)
    else startNewClip(placement)
  }

  // A callback given to `mutate` is dropped if the person has left during the look-up.
  const place = useEffectEvent(() =>
    placing.mutate(undefined, {
      onSuccess: ({ placement, cardClipId }) => goOnOrAsk(placement, cardClipId)
    })
  )
  useEffect(() => place(), [share])

  return {
    undecided: placing.isPending ? null : undecided,
    error: placing.error ?? attaching.error,
    attach,
    openClip
  }
}

export function startNewClip({ link, title }: Placement): void {
  const sharedLink = timedLink(link.videoId, link.startMs ?? 0)
  router.replace({ pathname: '/add-clip', params: { sharedLink, title } })
}
