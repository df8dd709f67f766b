import { spacing } from '@cuepin/theme'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

interface ScrollingFormProps {
  /** Stays at the bottom, and rides above the keyboard: the place for Save. */
  footer?: ReactNode
  children: ReactNode
}

/** A page's scrolling body, which keeps the focused field clear of the keyboard. */
export function ScrollingForm({ footer, children }: ScrollingFormProps): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.control}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-section px-gutter pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="gap-2 border-t border-line bg-page px-gutter py-3"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  )
}
