import { describeError, type FullClip } from '@cuepin/core'
import { useSpokenWords, WHAT_IS_SENT, type SpokenWordsView } from '@cuepin/hooks/summaries'
import { useMutation } from '@tanstack/react-query'
import { Copy, Pencil } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Card, copyText, Dialog, Form, Hint, Problem, Section } from '@/components/ui'

export function SpokenWordsSection({ clip }: { clip: FullClip }): ReactNode {
  const words = useSpokenWords(clip)
  const [isEditing, setEditing] = useState(false)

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
          <Button icon={Pencil} onClick={() => setEditing(true)}>
            {words.text ? 'Edit words' : 'Paste words'}
          </Button>
        </div>
      </Card>
      {isEditing && <WordsDialog words={words} onClose={() => setEditing(false)} />}
    </Section>
  )
}

function WordsDialog({
  words,
  onClose
}: {
  words: SpokenWordsView
  onClose: () => void
}): ReactNode {
  const [text, setText] = useState(words.text)
  const saving = useMutation({ mutationFn: () => words.paste(text), onSuccess: onClose })

  return (
    <Dialog title="Spoken words" onClose={onClose}>
      <Form onSubmit={() => saving.mutate()}>
        <textarea
          dir="auto"
          rows={10}
          aria-label="Spoken words"
          className="field py-2"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <Hint>Leave it blank to go back to the video’s captions.</Hint>
        <Problem>{saving.error && describeError(saving.error)}</Problem>
        <Button type="submit" variant="primary" disabled={text === words.text}>
          Save
        </Button>
      </Form>
    </Dialog>
  )
}
