import { NO_CLIPS_YET } from '@cuepin/features'
import type { ReactNode } from 'react'
import { useBubbleHint } from '@/components/setup/useBubbleHint'
import { BlankState, Button, Text } from '@/components/ui'

export function NoClipsYet(): ReactNode {
  const { isOn, whenItShows, openYouTube } = useBubbleHint()

  return (
    <BlankState
      icon="film"
      title={NO_CLIPS_YET}
      message="Start the bubble, open a video, tap the bubble."
    >
      {isOn && (
        <>
          <Text tone="success" className="max-w-72 text-center">
            The bubble is on.{'\n'}
            {whenItShows}
          </Text>
          <Button
            label="Open YouTube"
            variant="secondary"
            className="min-w-40"
            onPress={openYouTube}
          />
        </>
      )}
    </BlankState>
  )
}
