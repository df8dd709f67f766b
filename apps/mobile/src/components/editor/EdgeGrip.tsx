import { formatExactTime, type RangeEdge } from '@cuepin/core'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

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

export function EdgeGrip({
  edge,
  label,
  atMs,
  x,
  onDrag,
  onDrop,
  onNudge
}: EdgeGripProps): ReactNode {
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
