import { describeError } from '@cuepin/core'
import { useState, type ReactNode } from 'react'
import { Button, ConfirmDialog, Sheet, TextField } from '@/components/ui'

interface PasteWordsButtonProps {
  savedText: string
  onSave: (text: string) => Promise<void>
}

export function PasteWordsButton({ savedText, onSave }: PasteWordsButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  // Null until the person types. It outlives the sheet, which a stray swipe can close.
  const [draft, setDraft] = useState<string | null>(null)
  const isChanged = draft !== null && draft !== savedText

  async function save(): Promise<void> {
    if (isChanged) await onSave(draft)
    setDraft(null)
    setIsOpen(false)
  }

  return (
    <>
      <Button
        label={savedText ? 'Edit words' : 'Paste words'}
        icon={savedText ? 'edit-2' : 'clipboard'}
        variant="secondary"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Spoken words" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <WordsForm initialText={draft ?? savedText} onChange={setDraft} onSave={save} />
      </Sheet>
      <ConfirmDialog
        isOpen={!isOpen && isChanged}
        title="Discard these words?"
        message="Your changes to the spoken words are not saved."
        actions={[{ label: 'Discard', variant: 'danger', onPress: () => setDraft(null) }]}
        cancelLabel="Keep editing"
        onCancel={() => setIsOpen(true)}
      />
    </>
  )
}

interface WordsFormProps {
  initialText: string
  onChange: (text: string) => void
  onSave: () => Promise<void>
}

function WordsForm({ initialText, onChange, onSave }: WordsFormProps): ReactNode {
  const [text, setText] = useState(initialText)
  const [problem, setProblem] = useState<string | null>(null)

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
        onChangeText={(typed) => {
          setText(typed)
          setProblem(null)
          onChange(typed)
        }}
      />
      <Button
        label="Save words"
        onPress={() => void onSave().catch((error: unknown) => setProblem(describeError(error)))}
      />
    </>
  )
}
