import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useTapGesture,
  type PanGesture
} from 'react-native-gesture-handler'
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import {
  bubblePoint,
  MARGIN,
  settledPosition,
  useAnchor,
  type Anchor,
  type Point
} from '@/capture/placement'
import { useServices } from '@/services/services'
import { BubbleCircle } from './BubbleCircle'

const SHAKE_OFFSETS = [-MARGIN, MARGIN, -MARGIN, MARGIN / 2, 0]
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Open in the editor' }
]

export function BubbleButton({ bubble }: { bubble: Bubble }): ReactNode {
  const anchor = useAnchor(bubble)
  const [isPressed, setIsPressed] = useState(false)

  const gesture = useCompetingGestures(
    useBubbleDrag(bubble, anchor),
    useLongPressGesture({
      testID: 'bubble-long-press',
      disableReanimated: true,
      onActivate: () => void bubble.longPress()
    }),
    useTapGesture({
      testID: 'bubble-tap',
      disableReanimated: true,
      onBegin: () => setIsPressed(true),
      onActivate: () => void bubble.tap(),
      onFinalize: () => setIsPressed(false)
    })
  )

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label="Capture this moment"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'activate') void bubble.tap()
          else void bubble.longPress()
        }}
        style={{ width: anchor.size, height: anchor.size, padding: MARGIN }}
      >
        <ShakeOnRefusal bubble={bubble}>
          <BubbleCircle size={anchor.size} isPressed={isPressed} />
        </ShakeOnRefusal>
      </View>
    </GestureDetector>
  )
}

function ShakeOnRefusal({ bubble, children }: { bubble: Bubble; children: ReactNode }): ReactNode {
  const { toast } = useStore(bubble.toasts.store)
  const offset = useSharedValue(0)
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  useEffect(() => {
    if (toast?.kind !== 'refused') return
    offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 60 }))))
  }, [toast, offset])

  return (
    <Animated.View testID="bubble-circle" style={[{ flex: 1 }, shakeStyle]}>
      {children}
    </Animated.View>
  )
}

/** Places or hides the bubble's window, and returns the gesture that drags it to a new place. */
function useBubbleDrag({ android, store }: Bubble, anchor: Anchor): PanGesture {
  const { flags } = useServices()
  const { size } = anchor
  const isHidden = useStore(store, (state) => state.isHidden)
  const topLeft = useSharedValue(bubblePoint(anchor))
  const fingerOffset = useSharedValue<Point>({ x: 0, y: 0 })

  const place = useCallback(
    ({ x, y }: Point) => {
      // Read afresh, because a frame of the animation can arrive after the bubble has been hidden.
      const frame = store.getState().isHidden ? null : { x, y, width: size, height: size }
      android.placeWindow('bubble', frame)
    },
    [android, size, store]
  )
  const settle = (point: Point): void => {
    flags.setState({ bubblePosition: settledPosition(point, anchor) })
  }

  useAnimatedReaction(
    () => topLeft.get(),
    (point) => scheduleOnRN(place, point)
  )

  useEffect(() => {
    // Placing the window also wakes React Native, without which the animation would not run.
    place(topLeft.get())
    topLeft.set(withTiming({ ...bubblePoint(anchor) }, { duration: 180 }))
  }, [anchor, topLeft, isHidden, place])

  // The window moves under the finger, so only the event's screen coordinates stay true.
  return usePanGesture({
    testID: 'bubble-drag',
    onBegin: ({ absoluteX, absoluteY }) => {
      fingerOffset.set({ x: absoluteX - topLeft.get().x, y: absoluteY - topLeft.get().y })
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      topLeft.set({ x: absoluteX - fingerOffset.get().x, y: absoluteY - fingerOffset.get().y })
    },
    onDeactivate: () => scheduleOnRN(settle, topLeft.get())
  })
}
