import { createContext, use, useEffect, useRef, type ComponentRef, type RefObject } from 'react'
import type { TextInput } from 'react-native'

type Input = ComponentRef<typeof TextInput>

/** True inside a sheet that is still sliding in, which a keyboard would knock off its course. */
export const IsSlidingIn = createContext(false)

/** A ref that focuses its field once the field is at rest. */
export function useAutoFocus(isWanted = false): RefObject<Input | null> {
  const input = useRef<Input>(null)
  const isSlidingIn = use(IsSlidingIn)

  useEffect(() => {
    if (isWanted && !isSlidingIn) input.current?.focus()
  }, [isWanted, isSlidingIn])

  return input
}
