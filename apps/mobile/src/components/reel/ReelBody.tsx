import { REEL_ENDINGS, type Reel } from '@cuepin/hooks/reel'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { BlankState, ErrorState, goBack } from '@/components/ui'
import { ReelPlayer } from './ReelPlayer'
import { SkippedClips } from './SkippedClips'

export function ReelBody({ reel }: { reel: Reel }): ReactNode {
  if (reel.error) return <ErrorState error={reel.error} onRetry={reel.restart} />
  if (!reel.ending) return <ReelPlayer reel={reel} />

  const waysOn = {
    empty: { icon: 'film', action: { label: 'Go back', onPress: goBack } },
    finished: { icon: 'check', action: { label: 'Play again', onPress: reel.restart } },
    unplayable: { icon: 'video-off', action: { label: 'Try again', onPress: reel.restart } }
  } as const

  return (
    <ScrollView contentContainerClassName="grow px-gutter pb-6">
      <BlankState {...REEL_ENDINGS[reel.ending]} {...waysOn[reel.ending]} />
      <SkippedClips clips={reel.skipped} />
    </ScrollView>
  )
}
