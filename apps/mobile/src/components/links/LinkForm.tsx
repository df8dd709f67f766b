import { USE_THIS_LINK, type LinkField } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { Button } from '@/components/ui'
import { LinkInput } from './LinkInput'
import { WrongVideoDialog } from './WrongVideoDialog'

interface LinkFormProps {
  link: LinkField
  label: string
  hint?: string
  onSaved?: () => void
  /** Goes between the field and its button. */
  children?: ReactNode
}

export function LinkForm({ link, label, hint, onSaved, children }: LinkFormProps): ReactNode {
  function save(): void {
    Keyboard.dismiss()
    link.save(onSaved)
  }

  return (
    <>
      <LinkInput
        label={label}
        value={link.text}
        hint={hint}
        error={link.problem}
        onChangeText={link.type}
        onSubmitEditing={save}
      />
      {children}
      {link.text !== '' && (
        <Button label={USE_THIS_LINK} icon="link" loading={link.isSaving} onPress={save} />
      )}
      {link.question && <WrongVideoDialog {...link.question} />}
    </>
  )
}
