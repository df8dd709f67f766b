import type { LinkField } from '@cuepin/hooks/editor'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui'
import { LinkInput } from './LinkInput'

interface LinkFormProps {
  link: LinkField
  label: string
  onSaved?: () => void
}

export function LinkForm({ link, label, onSaved }: LinkFormProps): ReactNode {
  const { forAll } = link
  const save = (): void => link.save(onSaved)

  return (
    <>
      <LinkInput
        label={label}
        value={link.text}
        error={link.problem}
        onChangeText={link.type}
        onSubmitEditing={save}
      />
      {link.text !== '' && (
        <Button label="Use this link" icon="link" loading={link.isSaving} onPress={save} />
      )}
      {forAll && (
        <Button
          label={forAll.label}
          variant="secondary"
          disabled={link.isSaving}
          onPress={() => forAll.save(onSaved)}
        />
      )}
    </>
  )
}
