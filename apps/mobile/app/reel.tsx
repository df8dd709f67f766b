import { useReel } from '@cuepin/hooks/reel'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ReelBody } from '@/components/reel/ReelBody'
import { BackButton, Page, TopBar } from '@/components/ui'

type ReelParams = { search?: string; boardId?: string; videoId?: string }

export default function ReelRoute(): ReactNode {
  const { search, boardId, videoId } = useLocalSearchParams<ReelParams>()
  const reel = useReel({ search, boardId, videoId })

  return (
    <Page>
      <TopBar title="Reel" subtitle={reel.place} leading={<BackButton />} />
      <ReelBody reel={reel} />
    </Page>
  )
}
