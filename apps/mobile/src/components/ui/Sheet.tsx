import { DISCARD_CHANGES } from '@cuepin/features/editor'
import { colors, radii, spacing } from '@cuepin/theme'
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps
} from '@gorhom/bottom-sheet'
import { noop } from 'es-toolkit'
import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref
} from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBackPress } from '@/hooks/useBackPress'
import { ConfirmDialog } from './ConfirmDialog'
import { IconButton } from './IconButton'
import { ModalLayer } from './ModalLayer'
import { Text } from './Text'
import { IsSlidingInContext } from './TextField'

export interface SheetProps {
  isOpen: boolean
  onClose: () => void
}

/** What a sheet knows of the form inside it. */
interface SheetForm {
  hasChanges: boolean
  discard: () => void
}

const SheetFormContext = createContext<Ref<SheetForm>>(null)

interface OpenSheetProps extends Pick<SheetProps, 'onClose'> {
  title: string
  children: ReactNode
}

/** Its children exist only while it is open, so a form in it starts afresh each time. */
export function Sheet({ isOpen, ...props }: SheetProps & OpenSheetProps): ReactNode {
  if (!isOpen) return null
  return (
    <ModalLayer>
      <OpenSheet {...props} />
    </ModalLayer>
  )
}

function OpenSheet({ title, onClose, children }: OpenSheetProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets()
  const sheet = useRef<BottomSheet>(null)
  const form = useRef<SheetForm>(null)
  const [isSlidingIn, setIsSlidingIn] = useState(true)
  const [isAsking, setIsAsking] = useState(false)
  useBackPress(true, closeOrAsk)

  function closeOrAsk(): void {
    if (form.current?.hasChanges) setIsAsking(true)
    else onClose()
  }

  function discard(): void {
    form.current?.discard()
    onClose()
  }

  function keepEditing(): void {
    setIsAsking(false)
    // A swipe, or a tap beside the sheet, has already slid it away.
    sheet.current?.expand()
  }

  // The sheet's frame shrinks with the keyboard, so any text field can go in it.
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View className="flex-1">
        <BottomSheet
          ref={sheet}
          accessible={false}
          enablePanDownToClose
          android_keyboardInputMode="adjustResize"
          topInset={top + spacing.card}
          backdropComponent={Backdrop}
          backgroundStyle={{ backgroundColor: colors.card, borderRadius: radii.sheet }}
          handleIndicatorStyle={{ backgroundColor: colors.line, width: 40 }}
          onChange={() => setIsSlidingIn(false)}
          onClose={closeOrAsk}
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
              <IconButton icon="x" label="Close" tone="quiet" onPress={closeOrAsk} />
            </View>
            <View className="gap-section px-gutter pb-gutter">
              <IsSlidingInContext value={isSlidingIn}>
                <SheetFormContext value={form}>{children}</SheetFormContext>
              </IsSlidingInContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <ConfirmDialog
        isOpen={isAsking}
        {...DISCARD_CHANGES}
        actions={[{ label: DISCARD_CHANGES.confirmLabel, variant: 'danger', onPress: discard }]}
        onCancel={keepEditing}
      />
    </KeyboardAvoidingView>
  )
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />
}

/**
 * For a form in a sheet: while it has changes, every way of closing the sheet asks first.
 * A form that keeps a draft passes the function that discards it.
 */
export function useAskBeforeClosing(hasChanges: boolean, discard: () => void = noop): void {
  useImperativeHandle(use(SheetFormContext), () => ({ hasChanges, discard }))
}
