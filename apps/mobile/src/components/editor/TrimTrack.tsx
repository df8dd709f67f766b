import { formatExactTime, formatTime, moveEdge, type RangeEdge, type TimeRange } from '@cuepin/core'
import { RANGE_EDGES } from '@cuepin/features/editor'
import { joinClasses } from '@cuepin/theme'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { useStore, type StoreApi } from 'zustand'
import { Text } from '@/components/ui'
import type { Playback } from '@/hooks/usePlayer'
import { draggedTo, lengthOf, shareOf, stillSuits, ticksOf, windowAround } from '@/lib/trackZoom'

interface TrimTrackProps {
  range: TimeRange
  durationMs: number | null
  /** Null while there is no player to follow. */
  playback: StoreApi<Playback> | null
  /** Called when a handle is let go, with where it was sent. */
  onMove: (edge: RangeEdge, toMs: number) => void
}

/** A stretch of the video, zoomed to the clip, with a handle on each of the clip's edges. */
export function TrimTrack({ range, durationMs, playback, onMove }: TrimTrackProps): ReactNode {
  const [width, setWidth] = useState(1)
  const [drag, setDrag] = useState<{ edge: RangeEdge; toMs: number } | null>(null)
  const [window, setWindow] = useState(() => windowAround(range, durationMs))
  if (!stillSuits(window, range, durationMs)) setWindow(windowAround(range, durationMs))

  const shown = drag ? moveEdge(range, drag.edge, drag.toMs, durationMs).range : range
  const xOf = (ms: number): number => shareOf(window, ms) * width
  const targetOf = (edge: RangeEdge, x: number): number => draggedTo(window, range[edge], x / width)

  return (
    <View className="gap-1.5">
      <View className="h-control rounded-md border border-line bg-card px-4">
        <View
          testID="trim-track"
          className="flex-1 justify-center"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {ticksOf(window).map((ms) => (
            <View key={ms} className="absolute h-3 w-px bg-quiet/40" style={{ left: xOf(ms) }} />
          ))}
          <View
            className="absolute h-full border-y-2 border-accent bg-accent/15"
            style={{ left: xOf(shown.startMs), right: width - xOf(shown.endMs) }}
          />
          {playback && <Needle playback={playback} xOf={xOf} />}
          {RANGE_EDGES.map(({ edge, label }) => (
            <EdgeGrip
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
          {formatTime(window.startMs)}
        </Text>
        <Text variant="meta" tone="accentSoft" tabular className="font-semibold">
          {drag
            ? `${formatExactTime(shown.startMs)}–${formatExactTime(shown.endMs)}`
            : `Length ${formatExactTime(lengthOf(range))}`}
        </Text>
        <Text aria-hidden variant="meta" tone="quiet" tabular>
          {formatTime(window.endMs)}
        </Text>
      </View>
    </View>
  )
}

interface NeedleProps {
  playback: StoreApi<Playback>
  xOf: (ms: number) => number
}

function Needle({ playback, xOf }: NeedleProps): ReactNode {
  const { positionMs } = useStore(playback)
  return (
    <View className="absolute h-9 w-0.5 rounded-full bg-ink" style={{ left: xOf(positionMs) }} />
  )
}

const NUDGE_MS = 1000
const NUDGES = [{ name: 'increment' }, { name: 'decrement' }]

// A grip is drawn just outside the clip, in the middle of a target as wide as a thumb.
const SIDES = {
  startMs: { target: '-ml-8', grip: 'rounded-l-sm' },
  endMs: { target: '-ml-4', grip: 'rounded-r-sm' }
}

interface EdgeGripProps {
  edge: RangeEdge
  label: string
  atMs: number
  x: number
  onDrag: (byX: number) => void
  onDrop: (byX: number) => void
  /** A screen reader's swipe up or down. */
  onNudge: (byMs: number) => void
}

function EdgeGrip({ edge, label, atMs, x, onDrag, onDrop, onNudge }: EdgeGripProps): ReactNode {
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
              SIDES[edge].grip
            )}
          >
            <View className="h-4 w-0.5 rounded-full bg-onAccent" />
          </View>
        </View>
      </GestureDetector>
    </View>
  )
}
