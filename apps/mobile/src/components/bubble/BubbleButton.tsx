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
import { MARGIN, useAnchor } from './placement'
import { useBubbleDrag } from './useBubbleDrag'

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
