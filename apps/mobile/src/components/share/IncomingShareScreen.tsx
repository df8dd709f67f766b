import { describeError, holdsClipList, timedLink } from '@cuepin/core'
import { useAccount } from '@cuepin/features'
import { handOverList, LOOKING_UP_VIDEO } from '@cuepin/features/imports'
import { useSetLink } from '@cuepin/features/links'
import type { UnlinkedVideo } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { isEqual } from 'es-toolkit'
import { Redirect, router, useNavigation } from 'expo-router'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import {
  BackButton,
  BlankState,
  goBack,
  LoadingState,
  Page,
  showToast,
  showUndo,
  TopBar
} from '@/components/ui'
import { haptics } from '@/lib/haptics'
import { matchShare, type ShareMatch } from '@/lib/matchShare'
import { useServices } from '@/services/services'
import type { Share } from '@/services/shares'
import { WhichClip } from './WhichClip'

/** Handles what another app has shared to Cuepin. Leaving this screen forgets the share. */
export function IncomingShareScreen(): ReactNode {
  const { flags } = useServices()
  const share = useStore(flags, ({ waitingShare }) => waitingShare)
  useEffect(() => () => void flags.setState({ waitingShare: null }), [flags])

  if (!share) return <Redirect href="/" />
  if (share.file || holdsClipList(share.text)) return <SharedList share={share} />
  return (
    <Page>
      <TopBar title="Shared link" leading={<BackButton />} />
      <ShareOutcome share={share} />
    </Page>
  )
}

function SharedList({ share: { file, text } }: { share: Share }): null {
  const { files } = useServices()
  useEffect(() => {
    handOverList(file ? files.open(file) : text)
    router.replace('/import')
  }, [files, file, text])
  return null
}

function ShareOutcome({ share }: { share: Share }): ReactNode {
  const { undecided, error, attach, openClip } = useSharedLink(share)

  if (error) {
    return (
      <BlankState
        icon="link-2"
        title="Nothing was added"
        message={describeError(error)}
        action={{ label: 'Close', variant: 'secondary', onPress: goBack }}
      />
    )
  }
  if (!undecided) return <LoadingState message={LOOKING_UP_VIDEO} />
  return (
    <WhichClip
      match={undecided}
      onChoose={(video) => attach(undecided, video)}
      onOpenClip={openClip}
      onNewClip={() => startNewClip(undecided)}
    />
  )
}

interface SharedLink {
  /** Set when the person has to say which clip the link belongs to. */
  undecided: ShareMatch | null
  error: Error | null
  attach: (match: ShareMatch, video: UnlinkedVideo) => void
  openClip: (id: string) => void
}

/** Takes a share to its clip, or to a new one, unless that would be a guess. */
function useSharedLink(share: Share): SharedLink {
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
    const screenBelow = navigation.getState()?.routes.at(-2)
    const isEditorBelow = isEqual(screenBelow?.params, { id })
    if (isEditorBelow) router.back()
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

  // The callback goes to `mutate`, which drops it on unmount, so someone who has left is not led back.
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

function startNewClip({ link, title }: ShareMatch): void {
  const sharedLink = timedLink(link.videoId, link.startMs ?? 0)
  router.replace({ pathname: '/add-clip', params: { sharedLink, title } })
}
