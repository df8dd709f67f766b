import { describeError } from '@cuepin/core'
import { useState, type ReactNode } from 'react'
import { Button, Sheet, TextField, useAskBeforeClosing } from '@/components/ui'

interface WordsProps {
  savedText: string
  onSave: (text: string) => Promise<void>
}

export function PasteWordsButton({ savedText, onSave }: WordsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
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
        <WordsForm savedText={savedText} onSave={onSave} onDone={close} />
      </Sheet>
    </>
  )
}

function WordsForm({ savedText, onSave, onDone }: WordsProps & { onDone: () => void }): ReactNode {
  // Null until the person types, so that captions which arrive meanwhile still show.
  const [typed, setTyped] = useState<string | null>(null)
  const [problem, setProblem] = useState<string | null>(null)
  const text = typed ?? savedText
  useAskBeforeClosing(text !== savedText)

  function save(): void {
    if (text === savedText) return onDone()
    onSave(text).then(onDone, (error: unknown) => setProblem(describeError(error)))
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
          setTyped(changed)
          setProblem(null)
        }}
      />
      <Button label="Save words" onPress={save} />
    </>
  )
}
