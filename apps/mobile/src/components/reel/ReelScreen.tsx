import { REEL_ENDINGS, reelQuery, useReel, type Reel } from '@cuepin/features/reel'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import { BackButton, BlankState, ErrorState, goBack, Page, TopBar } from '@/components/ui'
import { ReelPlayer } from './ReelPlayer'
import { SkippedClips } from './SkippedClips'

export function ReelScreen(): ReactNode {
  const reel = useReel(reelQuery(useLocalSearchParams()))
  const { width, height } = useWindowDimensions()
  const hasPlayer = !reel.error && !reel.ending
  const isFullScreen = hasPlayer && width > height
  const skipped = reel.skipped.length > 0 ? ` · ${reel.skipped.length} skipped` : ''

  return (
    <Page>
      {!isFullScreen && (
        <TopBar
          title="Reel"
          subtitle={reel.position && reel.position + skipped}
          leading={<BackButton />}
        />
      )}
      {hasPlayer ? <ReelPlayer reel={reel} isFullScreen={isFullScreen} /> : <Ending reel={reel} />}
    </Page>
  )
}

function Ending({ reel }: { reel: Reel }): ReactNode {
  if (!reel.ending) return <ErrorState error={reel.error} onRetry={reel.restart} />

  const endingProps = {
    empty: { icon: 'film', action: { label: 'Go back', onPress: goBack } },
    finished: { icon: 'check', action: { label: 'Play again', onPress: reel.restart } },
    unplayable: { icon: 'video-off', action: { label: 'Try again', onPress: reel.restart } }
  } as const

  return (
    <ScrollView contentContainerClassName="grow px-gutter pb-6">
      <BlankState {...REEL_ENDINGS[reel.ending]} {...endingProps[reel.ending]} />
      <SkippedClips clips={reel.skipped} />
    </ScrollView>
  )
}
