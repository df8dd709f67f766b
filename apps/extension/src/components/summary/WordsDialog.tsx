import { PASTE_WORDS_HINT, useWordsForm } from '@cuepin/features/transcripts'
import type { ReactNode } from 'react'
import { Button, Form, FormDialog, Hint, Problem } from '@/components/ui'

interface WordsDialogProps {
  clipId: string
  savedText: string
  onClose: () => void
}

export function WordsDialog({ clipId, savedText, onClose }: WordsDialogProps): ReactNode {
  const form = useWordsForm(clipId, savedText, onClose)
  return (
    <FormDialog
      title="Spoken words"
      hasChanges={form.hasChanges}
      onDiscard={form.discard}
      onClose={onClose}
    >
      <Form onSubmit={form.save}>
        <textarea
          dir="auto"
          rows={10}
          aria-label="Spoken words"
          className="field py-2"
          value={form.text}
          onChange={(event) => form.type(event.target.value)}
        />
        <Hint>{PASTE_WORDS_HINT}</Hint>
        <Problem>{form.problem}</Problem>
        <Button type="submit" variant="primary" isBusy={form.isSaving} disabled={!form.hasChanges}>
          Save
        </Button>
      </Form>
    </FormDialog>
  )
}
