import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture
} from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming
} from 'react-native-reanimated'
import { useStore } from 'zustand'
import type { Bubble } from '@/capture/bubble'
import { BubbleCircle } from './BubbleCircle'
import { MARGIN } from './placement'
import { useAnchor } from './useAnchor'
import { useBubbleDrag } from './useBubbleDrag'

const SHAKE = [-MARGIN, MARGIN, -MARGIN, MARGIN / 2, 0]
const SPOKEN_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Open in the editor' }]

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
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          void (nativeEvent.actionName === 'activate' ? bubble.tap() : bubble.longPress())
        }
        style={{ width: anchor.side, height: anchor.side, padding: MARGIN }}
      >
        <ShakeOnRefusal bubble={bubble}>
          <BubbleCircle side={anchor.side} isPressed={isPressed} />
        </ShakeOnRefusal>
      </View>
    </GestureDetector>
  )
}

function ShakeOnRefusal({ bubble, children }: { bubble: Bubble; children: ReactNode }): ReactNode {
  const { toast } = useStore(bubble.toasts.store)
  const offset = useSharedValue(0)
  const shaken = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  useEffect(() => {
    if (toast?.kind !== 'refused') return
    offset.set(withSequence(...SHAKE.map((x) => withTiming(x, { duration: 60 }))))
  }, [toast, offset])

  return (
    <Animated.View testID="bubble-circle" style={[{ flex: 1 }, shaken]}>
      {children}
    </Animated.View>
  )
}
