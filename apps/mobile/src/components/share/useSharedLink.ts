import { countOf, timedLink } from '@cuepin/core'
import { useAccount } from '@cuepin/hooks'
import type { UnlinkedVideo } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { isEqual } from 'es-toolkit'
import { router, useNavigation } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { haptics, showToast } from '@/components/ui'
import { useServices } from '@/services/services'
import type { Share } from '@/services/shares'
import { placeShare, type Placement } from './placeShare'

export interface SharedLink {
  /** Set when the person has to say which clip the link belongs to. */
  undecided: Placement | null
  error: Error | null
  attach: (placement: Placement, video: UnlinkedVideo) => void
}

/** Takes a share to its clip, or to a new one, unless that would be a guess. */
export function useSharedLink(share: Share): SharedLink {
  const { library } = useAccount()
  const { lookUpTitle } = useServices()
  const navigation = useNavigation()
  const placing = useMutation({ mutationFn: () => placeShare(share, library, lookUpTitle) })
  const attaching = useMutation({
    mutationFn: ({ clipId, link, title, channel }: Placement & { clipId: string }) =>
      library.clips.setLink(clipId, { youtubeVideoId: link.videoId, title, channel })
  })

  function attach(placement: Placement, { newestClipId: clipId, clipCount }: UnlinkedVideo): void {
    const openClip = (): void => {
      haptics.confirm()
      showToast(`Link added to ${countOf(clipCount, 'clip')}`)
      // The person may have left this clip's editor open while they fetched its link.
      const isOpen = isEqual(navigation.getState()?.routes.at(-2)?.params, { id: clipId })
      if (isOpen) router.back()
      else router.replace(`/clip/${clipId}`)
    }
    attaching.mutate({ ...placement, clipId }, { onSuccess: openClip })
  }

  function goOnIfSure(placement: Placement): void {
    if (placement.match) attach(placement, placement.match)
    else if (placement.candidates.length === 0) startNewClip(placement)
  }

  // A callback given to `mutate` is dropped if the person has left during the look-up.
  const place = useEffectEvent(() => placing.mutate(undefined, { onSuccess: goOnIfSure }))
  useEffect(() => place(), [share])

  const placement = placing.data
  return {
    undecided: placement && !placement.match && placement.candidates.length > 0 ? placement : null,
    error: placing.error ?? attaching.error,
    attach
  }
}

export function startNewClip({ link, title }: Placement): void {
  const sharedLink = timedLink(link.videoId, link.startMs ?? 0)
  router.replace({ pathname: '/add-clip', params: { sharedLink, title } })
}
