import { reelQuery, useReel } from '@cuepin/hooks/reel'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ReelBody } from '@/components/reel/ReelBody'
import { BackButton, Page, TopBar } from '@/components/ui'

export default function ReelRoute(): ReactNode {
  const reel = useReel(reelQuery(useLocalSearchParams()))
  const skipped = reel.skipped.length > 0 ? ` · ${reel.skipped.length} skipped` : ''

  return (
    <Page>
      <TopBar title="Reel" subtitle={reel.place && reel.place + skipped} leading={<BackButton />} />
      <ReelBody reel={reel} />
    </Page>
  )
}
