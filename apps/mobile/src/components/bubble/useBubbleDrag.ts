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
  const { side } = anchor
  const isHidden = useStore(store, (state) => state.isHidden)
  const corner = useSharedValue(bubblePoint(anchor))
  const grip = useSharedValue<Point>({ x: 0, y: 0 })

  const place = useCallback(
    ({ x, y }: Point) => {
      // Read afresh, because a frame of the glide can arrive after the bubble has been hidden.
      const frame = store.getState().isHidden ? null : { x, y, width: side, height: side }
      android.placeWindow('bubble', frame)
    },
    [android, side, store]
  )
  const settle = (point: Point): void => {
    flags.setState({ bubblePosition: settledPosition(point, anchor) })
  }

  useAnimatedReaction(
    () => corner.get(),
    (point) => scheduleOnRN(place, point)
  )

  useEffect(() => {
    // Placing the window also wakes React Native, without which the glide would not run.
    place(corner.get())
    corner.set(withTiming({ ...bubblePoint(anchor) }, { duration: 180 }))
  }, [anchor, corner, isHidden, place])

  // The window moves under the finger, so only the event's screen coordinates stay true.
  return usePanGesture({
    testID: 'bubble-drag',
    onBegin: ({ absoluteX, absoluteY }) => {
      grip.set({ x: absoluteX - corner.get().x, y: absoluteY - corner.get().y })
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      corner.set({ x: absoluteX - grip.get().x, y: absoluteY - grip.get().y })
    },
    onDeactivate: () => scheduleOnRN(settle, corner.get())
  })
}
