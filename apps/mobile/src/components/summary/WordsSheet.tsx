import { PASTE_WORDS_HINT, useWordsForm } from '@cuepin/features/transcripts'
import type { ReactNode } from 'react'
import { Button, Sheet, TextField, useAskBeforeClosing } from '@/components/ui'

interface WordsProps {
  clipId: string
  savedText: string
  onClose: () => void
}

export function WordsSheet({ isOpen, ...words }: WordsProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet title="Spoken words" isOpen={isOpen} onClose={words.onClose}>
      <WordsFields {...words} />
    </Sheet>
  )
}

function WordsFields({ clipId, savedText, onClose }: WordsProps): ReactNode {
  const form = useWordsForm(clipId, savedText, onClose)
  useAskBeforeClosing(form.hasChanges, form.discard)

  return (
    <>
      <TextField
        multiline
        autoFocus
        label="What is said in this clip"
        hint={PASTE_WORDS_HINT}
        error={form.problem}
        style={{ maxHeight: 160 }}
        value={form.text}
        onChangeText={form.type}
      />
      <Button label="Save words" loading={form.isSaving} onPress={form.save} />
    </>
  )
}
