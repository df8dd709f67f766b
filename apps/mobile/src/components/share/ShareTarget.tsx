import { describeError, holdsClipList } from '@cuepin/core'
import { handOverList } from '@cuepin/features/imports'
import { Redirect, router } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { BackButton, BlankState, goBack, LoadingState, Page, TopBar } from '@/components/ui'
import { useServices } from '@/services/services'
import type { Share } from '@/services/shares'
import { startNewClip, useSharedLink } from './useSharedLink'
import { WhichClip } from './WhichClip'

/** Deals with the waiting share, which stops waiting when this screen is left. */
export function ShareTarget(): ReactNode {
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
  if (!undecided) return <LoadingState message="Looking up the video" />
  return (
    <WhichClip
      match={undecided}
      onChoose={(video) => attach(undecided, video)}
      onOpenClip={openClip}
      onNewClip={() => startNewClip(undecided)}
    />
  )
}
