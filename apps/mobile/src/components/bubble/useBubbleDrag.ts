import { useCallback, useEffect } from 'react'
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import { useServices } from '@/services/services'
import { bubblePoint, settledPosition, type Anchor, type Point } from './placement'

/** Keeps the bubble's window at its anchor or hidden, and gives the gesture that moves the anchor. */
export function useBubbleDrag({ android, store }: Bubble, anchor: Anchor): PanGesture {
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
