import { describeError } from '@cuepin/core'
import { useDraft } from '@cuepin/hooks/drafts'
import type { SpokenWordsView } from '@cuepin/hooks/summaries'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Button, Form, FormDialog, Hint, Problem } from '@/components/ui'

interface WordsDialogProps {
  clipId: string
  words: SpokenWordsView
  onClose: () => void
}

export function WordsDialog({ clipId, words, onClose }: WordsDialogProps): ReactNode {
  const draft = useDraft('words', clipId, { text: words.text })
  const { hasChanges } = draft
  const { text } = draft.values
  const saving = useMutation({
    mutationFn: async () => {
      await words.paste(text)
      draft.markSaved({ text })
    },
    onSuccess: onClose
  })

  return (
    <FormDialog
      title="Spoken words"
      hasChanges={hasChanges}
      onDiscard={draft.discard}
      onClose={onClose}
    >
      <Form onSubmit={() => saving.mutate()}>
        <textarea
          dir="auto"
          rows={10}
          aria-label="Spoken words"
          className="field py-2"
          value={text}
          onChange={(event) => draft.change({ text: event.target.value })}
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
