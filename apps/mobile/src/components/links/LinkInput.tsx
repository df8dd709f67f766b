import { LINK_PLACEHOLDER } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { Button, showError, TextField } from '@/components/ui'
import { useServices } from '@/services/services'

interface LinkInputProps {
  label: string
  value: string
  hint?: string
  error: string | null
  onChangeText: (text: string) => void
  onSubmitEditing?: () => void
}

export function LinkInput(props: LinkInputProps): ReactNode {
  const { clipboard } = useServices()
  const paste = (): void => void clipboard.paste().then(props.onChangeText, showError)

  return (
    <TextField
      placeholder={LINK_PLACEHOLDER}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<Button label="Paste" variant="secondary" onPress={paste} />}
      {...props}
    />
  )
}
