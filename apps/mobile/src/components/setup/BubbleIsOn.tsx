import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { BlankState, Button, Page } from '@/components/ui'
import { useBubbleHint } from './useBubbleHint'

/** The end of Setup. The bubble hides while Cuepin is in front, so nothing else shows that it is on. */
export function BubbleIsOn(): ReactNode {
  const { whenItShows, openYouTube } = useBubbleHint()

  function goToLibrary(): void {
    router.dismissTo('/')
  }

  function leaveForYouTube(): void {
    goToLibrary()
    openYouTube()
  }

  return (
    <Page>
      <ScrollView contentContainerClassName="grow">
        <BlankState
          icon="check-circle"
          title="The bubble is on"
          message={`${whenItShows} Play a video and tap the bubble to keep the moment.`}
          action={{ label: 'Open YouTube', onPress: leaveForYouTube }}
        >
          <Button label="Go to the Library" variant="plain" onPress={goToLibrary} />
        </BlankState>
      </ScrollView>
    </Page>
  )
}
