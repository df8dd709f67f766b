import { colors, radii, spacing } from '@cuepin/theme'
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps
} from '@gorhom/bottom-sheet'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Text } from './Text'
import { useBackPress } from './useBackPress'

export interface SheetProps {
  isOpen: boolean
  onClose: () => void
}

/** Its children exist only while it is open, so a form in it starts afresh each time. */
export function Sheet({
  isOpen,
  onClose,
  title,
  children
}: SheetProps & { title: string; children: ReactNode }): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets()
  useBackPress(isOpen, onClose)
  if (!isOpen) return null

  // The sheet's frame shrinks with the keyboard, so any text field can go in it.
  return (
    <Overlay>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View className="flex-1">
          <BottomSheet
            accessible={false}
            enablePanDownToClose
            android_keyboardInputMode="adjustResize"
            topInset={top + spacing.card}
            backdropComponent={Backdrop}
            backgroundStyle={{ backgroundColor: colors.card, borderRadius: radii.sheet }}
            handleIndicatorStyle={{ backgroundColor: colors.line, width: 40 }}
            onClose={onClose}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                paddingRight: right,
                paddingBottom: bottom,
                paddingLeft: left
              }}
            >
              <View className="flex-row items-center pb-1 pl-gutter pr-2">
                <Text role="heading" variant="sheet" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="x" label="Close" tone="quiet" onPress={onClose} />
              </View>
              <View className="gap-section px-gutter pb-gutter">{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />
}
