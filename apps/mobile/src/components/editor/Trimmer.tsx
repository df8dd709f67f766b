import { clipLink, formatExactTime, type RangeEdge } from '@cuepin/core'
import type { ClipForm } from '@cuepin/hooks/editor'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { View } from 'react-native'
import { PlayerFrame } from '@/components/player/PlayerFrame'
import { usePlayer } from '@/components/player/usePlayer'
import { haptics, Text } from '@/components/ui'
import { EdgeSteppers } from './EdgeSteppers'
import { PlaybackButtons } from './PlaybackButtons'
import { TimeFields } from './TimeFields'
import { TrimTrack } from './TrimTrack'

interface TrimmerProps {
  form: ClipForm
  isCovered: boolean
}

/** The player, and every way to set the clip's start and end. */
export function Trimmer({
  form: { clip, rangeFields: fields },
  isCovered
}: TrimmerProps): ReactNode {
  const { youtubeVideoId: videoId, durationMs } = clip.video
  const player = usePlayer({ video: clip.video, isCovered })
  const { startMs, endMs } = fields.range ?? clip

  function cue(atMs: number): void {
    if (videoId) player.send({ type: 'cue', videoId, atMs })
  }

  const cueStart = useEffectEvent(() => cue(startMs))
  useEffect(() => cueStart(), [player.isReady])

  /** The player shows the frame that the edge lands on. */
  function move(edge: RangeEdge, toMs: number): void {
    const stoppedMs = fields.move(edge, toMs)
    if (stoppedMs !== null) cue(stoppedMs)
    if (stoppedMs === toMs) haptics.tick()
    else haptics.refuse()
  }

  /** Taken as typed, not clamped, so that a later passage can be marked start first. */
  function setHere(edge: RangeEdge): void {
    const { positionMs } = player.playback.getState()
    fields.type(edge, formatExactTime(positionMs - (positionMs % 100)))
    haptics.tick()
  }

  return (
    <View className="gap-3">
      {videoId && (
        <View className="gap-2">
          <PlayerFrame player={player} link={clipLink({ ...clip, startMs })} />
          <PlaybackButtons
            player={player}
            canPlay={fields.range !== null}
            onPlay={() => player.send({ type: 'playClip', videoId, startMs, endMs })}
            onSetHere={setHere}
          />
        </View>
      )}
      <View className={fields.range ? 'opacity-100' : 'pointer-events-none opacity-40'}>
        <TrimTrack
          range={{ startMs, endMs }}
          durationMs={durationMs}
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
