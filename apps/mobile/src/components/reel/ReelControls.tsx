import type { Reel } from '@cuepin/features/reel'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'
import { BackButton, Button, Icon, IconButton, Text } from '@/components/ui'
import type { PlayerControl } from '@/hooks/usePlayer'
import { fractionOf } from '@/lib/trackZoom'

interface ReelControlsProps {
  reel: Reel
  player: PlayerControl
  onPlay: () => void
}

export function ReelControls({ reel, player, onPlay }: ReelControlsProps): ReactNode {
  return (
    <View>
      <ClipProgress reel={reel} player={player} />
      <View className="flex-row items-center gap-2 py-3 pl-3 pr-gutter">
        <RepeatSwitch reel={reel} />
        <IconButton icon="skip-back" label="Previous" onPress={reel.previous} />
        <PlayButton player={player} onPlay={onPlay} />
        <Button label="Next" icon="skip-forward" className="ml-2 flex-1" onPress={reel.next} />
      </View>
    </View>
  )
}

/** The controls in full screen. They go beside the player, because YouTube forbids covering it. */
export function SideControls({ reel, player, onPlay }: ReelControlsProps): ReactNode {
  return (
    <View className="w-16 items-center justify-between py-1">
      <BackButton />
      <View className="items-center">
        <Text variant="badge" tone="quiet" tabular className="text-center">
          {reel.position}
        </Text>
        <IconButton icon="skip-back" label="Previous" onPress={reel.previous} />
        <PlayButton player={player} onPlay={onPlay} />
        <IconButton icon="skip-forward" label="Next" tone="accent" onPress={reel.next} />
      </View>
      <RepeatSwitch reel={reel} />
    </View>
  )
}

function PlayButton({ player, onPlay }: Omit<ReelControlsProps, 'reel'>): ReactNode {
  const isPlaying = useStore(player.playback, (playback) => playback.isPlaying)
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      disabled={!player.isReady}
      onPress={isPlaying ? () => player.send({ type: 'pause' }) : onPlay}
    />
  )
}

function RepeatSwitch({ reel }: { reel: Reel }): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label="Repeat"
      aria-checked={reel.isRepeating}
      className={joinClasses(
        'h-control w-control items-center justify-center rounded-lg active:bg-raised',
        reel.isRepeating && 'bg-accent/15'
      )}
      onPress={reel.toggleRepeat}
    >
      <Icon name="repeat" size={22} tone={reel.isRepeating ? 'accent' : 'quiet'} />
    </Pressable>
  )
}

function ClipProgress({ reel: { clip }, player }: Omit<ReelControlsProps, 'onPlay'>): ReactNode {
  const { positionMs } = useStore(player.playback)
  const fraction = clip ? fractionOf(clip, positionMs) : 0
  return (
    <View className="h-0.5 bg-line">
      <View className="h-full bg-accent" style={{ width: `${fraction * 100}%` }} />
    </View>
  )
}
