import type { RangeEdge } from '@cuepin/core'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'
import type { PlayerControl } from '@/components/player/usePlayer'
import { Icon, Text, type IconName } from '@/components/ui'

interface PlaybackButtonsProps {
  player: PlayerControl
  canPlay: boolean
  onPlay: () => void
  onSetHere: (edge: RangeEdge) => void
}

export function PlaybackButtons({
  player,
  canPlay,
  onPlay,
  onSetHere
}: PlaybackButtonsProps): ReactNode {
  const { isReady, playback, send } = player
  const isPlaying = useStore(playback, (state) => state.isPlaying)

  return (
    <View className="flex-row overflow-hidden rounded-lg border border-line bg-card">
      <Key
        icon="corner-down-right"
        label="Set start here"
        enabled={isReady}
        onPress={() => onSetHere('startMs')}
      />
      {isReady && isPlaying ? (
        <Key icon="pause" label="Pause" enabled onPress={() => send({ type: 'pause' })} />
      ) : (
        <Key icon="play" label="Play clip" enabled={isReady && canPlay} onPress={onPlay} />
      )}
      <Key
        icon="corner-down-left"
        label="Set end here"
        enabled={isReady}
        onPress={() => onSetHere('endMs')}
      />
    </View>
  )
}

interface KeyProps {
  icon: IconName
  label: string
  enabled: boolean
  onPress: () => void
}

function Key({ icon, label, enabled, onPress }: KeyProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!enabled}
      className={joinClasses(
        'min-h-tab flex-1 items-center justify-center gap-1 p-1 active:bg-raised',
        !enabled && 'opacity-40'
      )}
      onPress={onPress}
    >
      <Icon name={icon} size={18} tone="accent" />
      <Text variant="meta" className="text-center font-semibold">
        {label}
      </Text>
    </Pressable>
  )
}
