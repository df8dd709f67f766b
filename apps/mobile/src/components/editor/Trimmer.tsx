import type { RangeEdge } from '@cuepin/core'
import type { ClipForm } from '@cuepin/features/editor'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { VideoPlayer } from '@/components/player/useVideoPlayer'
import { haptics, Text } from '@/components/ui'
import { EdgeSteppers } from './EdgeSteppers'
import { PlaybackButtons } from './PlaybackButtons'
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
        <EdgeSteppers
          disabled={!fields.times}
          onStep={(edge, byMs) => fields.times && move(edge, fields.times[edge] + byMs)}
        />
        {fields.notice && (
          <Text role="alert" aria-live="polite" variant="meta" tone="warning">
            {fields.notice}
          </Text>
        )}
      </View>
    </View>
  )
}
