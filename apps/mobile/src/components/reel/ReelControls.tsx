import type { Reel } from '@cuepin/hooks/reel'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'
import { shareOf } from '@/components/editor/trackWindow'
import type { PlayerControl } from '@/components/player/usePlayer'
import { Button, Icon, IconButton } from '@/components/ui'

interface ReelControlsProps {
  reel: Reel
  player: PlayerControl
}

export function ReelControls({ reel, player }: ReelControlsProps): ReactNode {
  const isPlaying = useStore(player.playback, (playback) => playback.isPlaying)

  return (
    <View>
      <ClipProgress reel={reel} player={player} />
      <View className="flex-row items-center gap-2 py-3 pl-3 pr-gutter">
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
        <IconButton icon="skip-back" label="Previous" onPress={reel.previous} />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          disabled={!player.isReady}
          onPress={() => player.send({ type: isPlaying ? 'pause' : 'resume' })}
        />
        <Button label="Next" icon="skip-forward" className="ml-2 flex-1" onPress={reel.next} />
      </View>
    </View>
  )
}

function ClipProgress({ reel: { clip }, player }: ReelControlsProps): ReactNode {
  const { positionMs } = useStore(player.playback)
  const share = clip ? shareOf(clip, positionMs) : 0
  return (
    <View className="h-0.5 bg-line">
      <View className="h-full bg-accent" style={{ width: `${share * 100}%` }} />
    </View>
  )
}
