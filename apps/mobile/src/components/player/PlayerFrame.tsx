import { useIsOnline } from '@cuepin/features'
import { colors, spacing } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button, Card, Icon, showError, Text } from '@/components/ui'
import type { PlayerControl } from '@/hooks/usePlayer'
import { useServices } from '@/services/services'

/** YouTube asks for at least this, which 16:9 misses on a narrow phone. */
const MIN_HEIGHT = 200

interface PlayerFrameProps {
  player: PlayerControl
  /** Where "Open in YouTube" leads if the player fails. */
  link: string | null
  fillsParent?: boolean
}

/** The embedded player or, in its place, why it cannot play and the ways on. */
export function PlayerFrame({ player, link, fillsParent }: PlayerFrameProps): ReactNode {
  const { Player } = useServices()
  const { status, attach, receive } = player
  const screen = useWindowDimensions()
  const widescreenHeight = ((screen.width - 2 * spacing.gutter) * 9) / 16
  const usualHeight = Math.max(MIN_HEIGHT, Math.min(widescreenHeight, screen.height / 2))
  const height = fillsParent ? '100%' : usualHeight

  if (status.phase === 'refused' || status.phase === 'unavailable') {
    return (
      <Card className="items-center justify-center" style={{ minHeight: height }}>
        <PlayerFailure player={player} link={link} />
      </Card>
    )
  }

  return (
    <View className="overflow-hidden rounded-lg bg-black" style={{ height }}>
      <Player ref={attach} onEvent={receive} />
      {status.phase === 'loading' && (
        <ActivityIndicator
          aria-label="Loading the player"
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

function PlayerFailure({ player: { status, reload }, link }: PlayerFrameProps): ReactNode {
  const { browser } = useServices()
  const isOnline = useIsOnline()
  const reason = status.phase === 'refused' ? status.reason : 'The player did not load'

  return (
    <>
      <Icon name={isOnline ? 'video-off' : 'wifi-off'} size={26} />
      <View role="alert" className="gap-0.5">
        <Text variant="label" className="text-center">
          {isOnline ? reason : 'You are offline'}
        </Text>
        <Text variant="meta" tone="quiet" className="text-center">
          {isOnline ? 'Your clip and note are safe.' : 'The video loads when you are back online.'}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        {link && (
          <Button
            label="Open in YouTube"
            variant="secondary"
            onPress={() => void browser.openLink(link).catch(showError)}
          />
        )}
        <Button label="Try again" variant="plain" onPress={reload} />
      </View>
    </>
  )
}
