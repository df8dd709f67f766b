import { describeError } from '@cuepin/core'
import { useDraft, useHasDraft } from '@cuepin/hooks/drafts'
import { useState, type ReactNode } from 'react'
import { Button, Sheet, TextField, useAskBeforeClosing } from '@/components/ui'

interface WordsProps {
  clipId: string
  savedText: string
  onSave: (text: string) => Promise<void>
}

export function PasteWordsButton({ clipId, savedText, onSave }: WordsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(useHasDraft('words', clipId))
  const close = (): void => setIsOpen(false)

  return (
    <>
      <Button
        label={savedText ? 'Edit words' : 'Paste words'}
        icon={savedText ? 'edit-2' : 'clipboard'}
        variant="secondary"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Spoken words" isOpen={isOpen} onClose={close}>
        <WordsForm clipId={clipId} savedText={savedText} onSave={onSave} onDone={close} />
      </Sheet>
    </>
  )
}

function WordsForm({
  clipId,
  savedText,
  onSave,
  onDone
}: WordsProps & { onDone: () => void }): ReactNode {
  const draft = useDraft('words', clipId, { text: savedText })
  const [problem, setProblem] = useState<string | null>(null)
  const { text } = draft.values
  useAskBeforeClosing(draft.hasChanges, draft.discard)

  async function save(): Promise<void> {
    try {
      if (draft.hasChanges) await onSave(text)
      draft.markSaved({ text })
      onDone()
    } catch (error) {
      setProblem(describeError(error))
    }
  }

  return (
    <>
      <TextField
        multiline
        autoFocus
        label="What is said in this clip"
        hint="Search and summaries use these words. Leave it empty to go back to the captions."
        error={problem}
        style={{ maxHeight: 160 }}
        value={text}
        onChangeText={(changed) => {
          draft.change({ text: changed })
          setProblem(null)
        }}
      />
      <Button label="Save words" onPress={() => void save()} />
    </>
  )
}
