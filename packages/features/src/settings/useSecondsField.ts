import { describeError, parseTime } from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import type { SecondsSetting } from './secondsSettings.ts'

export interface SecondsField {
  typed: string
  setTyped: (text: string) => void
  error: string | null
  save: (time: string) => void
}

export function useSecondsField(
  { field }: SecondsSetting,
  seconds: number,
  onSaved?: () => void
): SecondsField {
  const { library } = useAccount()
  const [typed, setTyped] = useState(String(seconds))
  const { mutate: save, error } = useMutation({
    mutationFn: (time: string) => library.settings.edit({ [field]: parseTime(time) / 1000 }),
    onSuccess: onSaved
  })
  return { typed, setTyped, error: error && describeError(error), save }
}
