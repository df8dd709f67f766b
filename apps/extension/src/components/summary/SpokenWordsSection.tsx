import type { FullClip } from '@cuepin/core'
import { useHasDraft } from '@cuepin/hooks/drafts'
import { useSpokenWords, WHAT_IS_SENT } from '@cuepin/hooks/summaries'
import { Copy, Pencil } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Card, copyText, Hint, Section } from '@/components/ui'
import { WordsDialog } from './WordsDialog'

export function SpokenWordsSection({ clip }: { clip: FullClip }): ReactNode {
  const words = useSpokenWords(clip)
  const [isEditing, setEditing] = useState(useHasDraft('words', clip.id))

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
      {isEditing && (
        <WordsDialog clipId={clip.id} words={words} onClose={() => setEditing(false)} />
      )}
    </Section>
  )
}
