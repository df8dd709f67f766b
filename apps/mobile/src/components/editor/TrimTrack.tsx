import { formatExactTime, formatTime, moveEdge, type RangeEdge, type TimeRange } from '@cuepin/core'
import { RANGE_EDGES } from '@cuepin/features/editor'
import { joinClasses } from '@cuepin/theme'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useStore, type StoreApi } from 'zustand'
import { Text } from '@/components/ui'
import type { PlaybackState } from '@/hooks/usePlayer'
import {
  draggedTo,
  fractionOf,
  lengthOf,
  ticksOf,
  zoomAround,
  zoomStillFits
} from '@/lib/trackZoom'

interface TrimTrackProps {
  range: TimeRange
  durationMs: number | null
  /** Null while there is no player to follow. */
  playback: StoreApi<PlaybackState> | null
  /** Called when a handle is let go, with where it was sent. */
  onMove: (edge: RangeEdge, toMs: number) => void
}

/** A stretch of the video, zoomed to the clip, with a handle on each of the clip's edges. */
export function TrimTrack({ range, durationMs, playback, onMove }: TrimTrackProps): ReactNode {
  const [width, setWidth] = useState(1)
  const [drag, setDrag] = useState<{ edge: RangeEdge; toMs: number } | null>(null)
  const [zoom, setZoom] = useState(() => zoomAround(range, durationMs))
  if (!zoomStillFits(zoom, range, durationMs)) setZoom(zoomAround(range, durationMs))

  const shown = drag ? moveEdge(range, drag.edge, drag.toMs, durationMs).range : range
  const xOf = (ms: number): number => fractionOf(zoom, ms) * width
  const targetOf = (edge: RangeEdge, x: number): number => draggedTo(zoom, range[edge], x / width)

  return (
    <View className="gap-1.5">
      <View className="h-control rounded-md border border-line bg-card px-4">
        <View
          testID="trim-track"
          className="flex-1 justify-center"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {ticksOf(zoom).map((ms) => (
            <View key={ms} className="absolute h-3 w-px bg-quiet/40" style={{ left: xOf(ms) }} />
          ))}
          <View
            className="absolute h-full border-y-2 border-accent bg-accent/15"
            style={{ left: xOf(shown.startMs), right: width - xOf(shown.endMs) }}
          />
          {playback && <Playhead playback={playback} xOf={xOf} />}
          {RANGE_EDGES.map(({ edge, label }) => (
            <EdgeHandle
              key={edge}
              edge={edge}
              label={`${label} handle`}
              atMs={shown[edge]}
              x={xOf(shown[edge])}
              onDrag={(byX) => setDrag({ edge, toMs: targetOf(edge, byX) })}
              onDrop={(byX) => {
                setDrag(null)
                onMove(edge, targetOf(edge, byX))
              }}
              onNudge={(byMs) => onMove(edge, range[edge] + byMs)}
            />
          ))}
        </View>
      </View>

      <View className="flex-row justify-between">
        <Text aria-hidden variant="meta" tone="quiet" tabular>
          {formatTime(zoom.startMs)}
        </Text>
        <Text variant="meta" tone="accentSoft" tabular className="font-semibold">
          {drag
            ? `${formatExactTime(shown.startMs)}–${formatExactTime(shown.endMs)}`
            : `Length ${formatExactTime(lengthOf(range))}`}
        </Text>
        <Text aria-hidden variant="meta" tone="quiet" tabular>
          {formatTime(zoom.endMs)}
        </Text>
      </View>
    </View>
  )
}

interface PlayheadProps {
  playback: StoreApi<PlaybackState>
  xOf: (ms: number) => number
}

function Playhead({ playback, xOf }: PlayheadProps): ReactNode {
  const { positionMs } = useStore(playback)
  return (
    <View className="absolute h-9 w-0.5 rounded-full bg-ink" style={{ left: xOf(positionMs) }} />
  )
}

const NUDGE_MS = 1000
const NUDGES = [{ name: 'increment' }, { name: 'decrement' }]

// A handle is drawn just outside the clip, in the middle of a target as wide as a thumb.
const SIDES = {
  startMs: { target: '-ml-8', handle: 'rounded-l-sm' },
  endMs: { target: '-ml-4', handle: 'rounded-r-sm' }
}

interface EdgeHandleProps {
  edge: RangeEdge
  label: string
  atMs: number
  x: number
  onDrag: (byX: number) => void
  onDrop: (byX: number) => void
  /** A screen reader's swipe up or down. */
  onNudge: (byMs: number) => void
}

function EdgeHandle({ edge, label, atMs, x, onDrag, onDrop, onNudge }: EdgeHandleProps): ReactNode {
  const pan = usePanGesture({
    testID: label,
    runOnJS: true,
    // A mostly vertical move belongs to the page, which scrolls.
    activeOffsetX: [-3, 3],
    failOffsetY: [-12, 12],
    onUpdate: ({ translationX }) => onDrag(translationX),
    onDeactivate: ({ translationX }) => onDrop(translationX)
  })

  return (
    <View className={joinClasses('absolute', SIDES[edge].target)} style={{ left: x }}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={formatExactTime(atMs)}
          accessibilityActions={NUDGES}
          onAccessibilityAction={({ nativeEvent }) =>
            onNudge(nativeEvent.actionName === 'increment' ? NUDGE_MS : -NUDGE_MS)
          }
          className="h-control w-control items-center py-px"
        >
          <View
            className={joinClasses(
              'w-4 flex-1 items-center justify-center bg-accent',
              SIDES[edge].handle
            )}
          >
            <View className="h-4 w-0.5 rounded-full bg-onAccent" />
          </View>
        </View>
      </GestureDetector>
    </View>
  )
}
