import type { Size } from '@cuepin/android-capture'
import { joinClasses } from '@cuepin/theme'
import { useLayoutEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Bubble } from '@/capture/bubble'
import { panelPoint, panelRoom, useAnchor } from '@/capture/placement'

interface PanelWindowProps {
  bubble: Bubble
  isShown?: boolean
  takesKeyboard?: boolean
  className: string
  onTouchStart?: () => void
  children: ReactNode
}

/** Fits the window to its content, since any spare part would swallow touches meant for YouTube. */
export function PanelWindow({
  bubble,
  isShown = true,
  takesKeyboard = false,
  className,
  onTouchStart,
  children
}: PanelWindowProps): ReactNode {
  const { android } = bubble
  const anchor = useAnchor(bubble)
  const room = panelRoom(anchor)
  const [size, setSize] = useState<Size | null>(null)

  useLayoutEffect(() => {
    if (!isShown || !size?.width) return
    const point = panelPoint(size, anchor, takesKeyboard)
    android.placeWindow('panel', { ...size, ...point, takesKeyboard })
  }, [android, anchor, isShown, size, takesKeyboard])

  useLayoutEffect(() => {
    if (isShown) return () => android.placeWindow('panel', null)
  }, [android, isShown])

  // The outer view is absolute, so that the window's present size does not limit the content.
  return (
    <View
      className="absolute items-start"
      style={{ width: room.width, display: isShown ? 'flex' : 'none' }}
    >
      <View
        testID="panel"
        className={joinClasses('max-w-full border border-line bg-card', className)}
        style={{ maxHeight: room.height }}
        onTouchStart={onTouchStart}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {children}
      </View>
    </View>
  )
}
