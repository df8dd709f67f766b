import type { LinkField } from '@cuepin/hooks/editor'
import type { ReactNode } from 'react'
import { Button, IconButton, showError, TextField } from '@/components/ui'
import { useServices } from '@/services/services'

interface LinkFormProps {
  link: LinkField
  label: string
  onSaved?: () => void
}

export function LinkForm({ link, label, onSaved }: LinkFormProps): ReactNode {
  const { clipboard } = useServices()
  const { forAll } = link
  const save = (): void => link.save(onSaved)
  const paste = (): void => void clipboard.paste().then(link.type, showError)

  return (
    <>
      <TextField
        label={label}
        placeholder="https://youtu.be/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={link.text}
        error={link.problem}
        trailing={<IconButton icon="clipboard" label="Paste" tone="accent" onPress={paste} />}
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
