import { colors, fontSizes, joinClasses, radii, spacing } from '@cuepin/theme'
import {
  createContext,
  use,
  useEffect,
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
  type RefObject
} from 'react'
import { View, type TextInput as NativeTextInput } from 'react-native'
import { TextInput } from 'react-native-paper'
import { Text } from './Text'

type InputProps = Omit<ComponentProps<typeof TextInput>, 'label' | 'error' | 'mode'>

interface TextFieldProps extends InputProps {
  label: string
  error?: string | null
  /** Shown under the field while it has no error. */
  hint?: string | null
  /** A control beside the field, such as a Paste button. */
  trailing?: ReactNode
  className?: string
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  className,
  style,
  autoFocus,
  ...props
}: TextFieldProps): ReactNode {
  const input = useAutoFocus(autoFocus)
  const size = props.multiline ? { minHeight: spacing.control * 2 } : { height: spacing.control }

  return (
    <View className={joinClasses('gap-1.5', className)}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <TextInput
            ref={input}
            mode="outlined"
            aria-label={label}
            error={Boolean(error)}
            outlineStyle={{ borderRadius: radii.lg, borderWidth: 1 }}
            style={[{ backgroundColor: colors.card, fontSize: fontSizes.input }, size, style]}
            {...props}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="meta" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null
  return (
    <Text role="alert" aria-live="polite" variant="meta" tone="danger">
      {message}
    </Text>
  )
}

type Input = ComponentRef<typeof NativeTextInput>

/** True inside a sheet that is still sliding in. Opening the keyboard then would misplace it. */
export const IsSlidingInContext = createContext(false)

/** A ref that focuses its field, after any sheet around it has finished sliding in. */
function useAutoFocus(isWanted = false): RefObject<Input | null> {
  const input = useRef<Input>(null)
  const isSlidingIn = use(IsSlidingInContext)

  useEffect(() => {
    if (isWanted && !isSlidingIn) input.current?.focus()
  }, [isWanted, isSlidingIn])

  return input
}
