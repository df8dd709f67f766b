import { timedLink } from '@cuepin/core'
import { useAccount } from '@cuepin/features'
import { useSetLink } from '@cuepin/features/links'
import type { UnlinkedVideo } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { isEqual } from 'es-toolkit'
import { router, useNavigation } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { haptics, showToast, showUndo } from '@/components/ui'
import { useServices } from '@/services/services'
import type { Share } from '@/services/shares'
import { matchShare, type ShareMatch } from './matchShare'

export interface SharedLink {
  /** Set when the person has to say which clip the link belongs to. */
  undecided: ShareMatch | null
  error: Error | null
  attach: (match: ShareMatch, video: UnlinkedVideo) => void
  openClip: (id: string) => void
}

/** Takes a share to its clip, or to a new one, unless that would be a guess. */
export function useSharedLink(share: Share): SharedLink {
  const { library } = useAccount()
  const { capture, lookUpTitle } = useServices()
  const navigation = useNavigation()
  const setLink = useSetLink({ showToast, showUndo })
  const [undecided, setUndecided] = useState<ShareMatch | null>(null)

  const matching = useMutation({
    mutationFn: async () => {
      // The clip on an open card is the likeliest to want this link, so it is saved first.
      const cardClip = await capture.store.getState().bubble?.moments.save()
      return { match: await matchShare(share, library, lookUpTitle), cardClipId: cardClip?.id }
    }
  })
  const attaching = useMutation({
    mutationFn: ({ clipId, facts }: ShareMatch & { clipId: string }) => setLink(clipId, facts),
    onSuccess: haptics.confirm
  })

  function openClip(id: string): void {
    // The person may have left this clip's editor open while they fetched its link.
    const isOpen = isEqual(navigation.getState()?.routes.at(-2)?.params, { id })
    if (isOpen) router.back()
    else router.replace(`/clip/${id}`)
  }

  function attach(match: ShareMatch, { newestClipId: clipId }: UnlinkedVideo): void {
    attaching.mutate({ ...match, clipId }, { onSuccess: () => openClip(clipId) })
  }

  function followMatch(match: ShareMatch, cardClipId: string | undefined): void {
    const { linkedClip, certainVideo, candidates } = match
    if (linkedClip && linkedClip.id === cardClipId) return openClip(linkedClip.id)
    if (certainVideo) return attach(match, certainVideo)

    // The person may not know that Cuepin has found this link, and may not want a second clip.
    const mayBeForAClip = candidates.length > 0 || linkedClip?.video.isLinkAutomatic
    if (mayBeForAClip) setUndecided(match)
    else startNewClip(match)
  }

  // A callback given to `mutate` is dropped if the person has left during the look-up.
  const handleShare = useEffectEvent(() =>
    matching.mutate(undefined, {
      onSuccess: ({ match, cardClipId }) => followMatch(match, cardClipId)
    })
  )
  useEffect(() => handleShare(), [share])

  return {
    undecided: matching.isPending ? null : undecided,
    error: matching.error ?? attaching.error,
    attach,
    openClip
  }
}

export function startNewClip({ link, title }: ShareMatch): void {
  const sharedLink = timedLink(link.videoId, link.startMs ?? 0)
  router.replace({ pathname: '/add-clip', params: { sharedLink, title } })
}
