import { describeError, type FullClip } from '@cuepin/core'
import { useSpokenWords, WHAT_IS_SENT, type SpokenWordsView } from '@cuepin/hooks/summaries'
import { useMutation } from '@tanstack/react-query'
import { Copy, Pencil } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Card, copyText, Dialog, Form, Hint, Problem, Section } from '@/components/ui'

export function SpokenWordsSection({ clip }: { clip: FullClip }): ReactNode {
  const words = useSpokenWords(clip)

  return (
    <Section title="Spoken words">
      <Card>
        {words.text && (
          <p className="users-text max-h-56 overflow-y-auto whitespace-pre-line leading-relaxed">
            {words.text}
          </p>
        )}
        {words.notice && <p role="status">{words.notice}</p>}
        <Hint>{words.byline ?? WHAT_IS_SENT.spokenWords}</Hint>
        <div className="flex flex-wrap gap-2">
          {words.text && (
            <Button icon={Copy} onClick={() => copyText('Quote', words.quote())}>
              Copy quote
            </Button>
          )}
          <EditWords words={words} />
        </div>
      </Card>
    </Section>
  )
}

function EditWords({ words }: { words: SpokenWordsView }): ReactNode {
  const [isOpen, setOpen] = useState(false)
  // Held outside the dialog, so that a stray Escape loses nothing.
  const [typed, setTyped] = useState<string | null>(null)
  const text = typed ?? words.text
  const saving = useMutation({
    mutationFn: () => words.paste(text),
    onSuccess: () => {
      setOpen(false)
      setTyped(null)
    }
  })

  return (
    <>
      <Button icon={Pencil} onClick={() => setOpen(true)}>
        {words.text ? 'Edit words' : 'Paste words'}
      </Button>
      {isOpen && (
        <Dialog title="Spoken words" onClose={() => setOpen(false)}>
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
            <Button type="submit" variant="primary" disabled={text === words.text}>
              Save
            </Button>
          </Form>
        </Dialog>
      )}
    </>
  )
}
