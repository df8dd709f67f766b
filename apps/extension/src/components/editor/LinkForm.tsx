import { createTitleLookUp } from '@cuepin/backend-client'
import { useLinkField } from '@cuepin/hooks/editor'
import type { ReactNode } from 'react'
import { Button, Form, TextField } from '@/components/ui'

const lookUpTitle = createTitleLookUp()

interface LinkFormProps {
  clipId: string
  label: string
  onSaved?: () => void
}

export function LinkForm({ clipId, label, onSaved }: LinkFormProps): ReactNode {
  const link = useLinkField(clipId, lookUpTitle)
  return (
    <Form onSubmit={() => link.save(onSaved)}>
      <TextField
        label={label}
        placeholder="https://youtu.be/…"
        value={link.text}
        problem={link.problem}
        onType={link.type}
      >
        <Button type="submit" isBusy={link.isSaving}>
          Attach
        </Button>
      </TextField>
      {link.forAll && (
        <Button
          className="mt-2 w-full"
          disabled={link.isSaving}
          onClick={() => link.forAll?.save(onSaved)}
        >
          {link.forAll.label}
        </Button>
      )}
    </Form>
  )
}
