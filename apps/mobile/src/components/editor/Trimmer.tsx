import type { RangeEdge } from '@cuepin/core'
import { RANGE_EDGES, type ClipForm } from '@cuepin/features/editor'
import { joinClasses } from '@cuepin/theme'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'
import { Button, Chip, Icon, Text, type IconName } from '@/components/ui'
import type { PlayerControl } from '@/hooks/usePlayer'
import type { VideoPlayer } from '@/hooks/useVideoPlayer'
import { haptics } from '@/lib/haptics'
import { TimeFields } from './TimeFields'
import { TrimTrack } from './TrimTrack'

interface TrimmerProps {
  form: ClipForm
  player: VideoPlayer
}

/** The ways to set the clip's start and end by time. */
export function Trimmer({ form: { clip, rangeFields: fields }, player }: TrimmerProps): ReactNode {
  const { startMs, endMs } = fields.range ?? clip

  /** The player shows the frame that the edge lands on. */
  function move(edge: RangeEdge, toMs: number): void {
    const stoppedMs = fields.move(edge, toMs)
    if (stoppedMs !== null) player.cue(stoppedMs)
    if (stoppedMs === toMs) haptics.tick()
    else haptics.refuse()
  }

  function step(edge: RangeEdge, byMs: number): void {
    if (fields.times) move(edge, fields.times[edge] + byMs)
  }

  function setHere(edge: RangeEdge): void {
    fields.setToPosition(edge, player.playback.getState().positionMs)
    haptics.tick()
  }

  return (
    <View className="gap-3">
      {player.youtubeVideoId && (
        <PlaybackButtons
          player={player}
          canPlay={fields.range !== null}
          onPlay={() => player.play({ startMs, endMs })}
          onSetHere={setHere}
        />
      )}
      <View className={fields.range ? 'opacity-100' : 'pointer-events-none opacity-40'}>
        <TrimTrack
          range={{ startMs, endMs }}
          durationMs={clip.video.durationMs}
          playback={player.isReady ? player.playback : null}
          onMove={move}
        />
      </View>
      <View className="gap-2">
        <TimeFields fields={fields} />
        <EdgeSteppers disabled={!fields.times} onStep={step} />
        {fields.notice && (
          <Text role="alert" aria-live="polite" variant="meta" tone="warning">
            {fields.notice}
          </Text>
        )}
      </View>
    </View>
  )
}

interface PlaybackButtonsProps {
  player: PlayerControl
  canPlay: boolean
  onPlay: () => void
  onSetHere: (edge: RangeEdge) => void
}

function PlaybackButtons({ player, canPlay, onPlay, onSetHere }: PlaybackButtonsProps): ReactNode {
  const { isReady, playback, send } = player
  const isPlaying = useStore(playback, (state) => state.isPlaying)

  return (
    <View className="flex-row overflow-hidden rounded-lg border border-line bg-card">
      <PlaybackButton
        icon="corner-down-right"
        label="Set start here"
        enabled={isReady}
        onPress={() => onSetHere('startMs')}
      />
      {isReady && isPlaying ? (
        <PlaybackButton
          icon="pause"
          label="Pause"
          enabled
          onPress={() => send({ type: 'pause' })}
        />
      ) : (
        <PlaybackButton
          icon="play"
          label="Play clip"
          enabled={isReady && canPlay}
          onPress={onPlay}
        />
      )}
      <PlaybackButton
        icon="corner-down-left"
        label="Set end here"
        enabled={isReady}
        onPress={() => onSetHere('endMs')}
      />
    </View>
  )
}

interface PlaybackButtonProps {
  icon: IconName
  label: string
  enabled: boolean
  onPress: () => void
}

function PlaybackButton({ icon, label, enabled, onPress }: PlaybackButtonProps): ReactNode {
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

interface EdgeSteppersProps {
  disabled: boolean
  onStep: (edge: RangeEdge, byMs: number) => void
}

const STEP_SIZES_MS = [100, 1000, 5000]

const inSeconds = (ms: number): string => `${ms / 1000} s`

/** A pair of steppers under each time field, and the choice of how far they step. */
function EdgeSteppers({ disabled, onStep }: EdgeSteppersProps): ReactNode {
  const [stepMs, setStepMs] = useState(1000)
  const steps = [
    { byMs: -stepMs, sign: '−', direction: 'earlier' },
    { byMs: stepMs, sign: '+', direction: 'later' }
  ]

  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        {RANGE_EDGES.map(({ edge, label }) => (
          <View key={edge} className="flex-1 flex-row gap-1">
            {steps.map(({ byMs, sign, direction }) => (
              <Button
                key={direction}
                variant="secondary"
                className="flex-1"
                label={sign + inSeconds(stepMs)}
                accessibilityLabel={`${label} ${inSeconds(stepMs)} ${direction}`}
                disabled={disabled}
                onPress={() => onStep(edge, byMs)}
              />
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <Text tone="quiet" className="flex-1">
          Step size
        </Text>
        {STEP_SIZES_MS.map((ms) => (
          <Chip
            key={ms}
            label={inSeconds(ms)}
            accessibilityLabel={`Step by ${inSeconds(ms)}`}
            selected={ms === stepMs}
            onPress={() => setStepMs(ms)}
          />
        ))}
      </View>
    </View>
  )
}
