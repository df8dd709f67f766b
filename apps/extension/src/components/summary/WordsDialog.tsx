import { describeError } from '@cuepin/core'
import type { SpokenWordsView } from '@cuepin/hooks/summaries'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { Button, Form, FormDialog, Hint, Problem } from '@/components/ui'

interface WordsDialogProps {
  words: SpokenWordsView
  onClose: () => void
}

export function WordsDialog({ words, onClose }: WordsDialogProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null)
  const text = typed ?? words.text
  const hasChanges = text !== words.text
  const saving = useMutation({ mutationFn: () => words.paste(text), onSuccess: onClose })

  return (
    <FormDialog title="Spoken words" hasChanges={hasChanges} onClose={onClose}>
      <Form onSubmit={() => saving.mutate()}>
        <textarea
          dir="auto"
          rows={10}
          aria-label="Spoken words"
          className="field py-2"
          value={text}
          onChange={(event) => setTyped(event.target.value)}
        />
        <Hint>Leave it blank to go back to the video’s captions.</Hint>
        <Problem>{saving.error && describeError(saving.error)}</Problem>
        <Button type="submit" variant="primary" disabled={!hasChanges}>
          Save
        </Button>
      </Form>
    </FormDialog>
  )
}
