import type { FullClip } from '@cuepin/core'
import { useHasDraft } from '@cuepin/features/drafts'
import { useSpokenWords, WORDS_STILL_FIT } from '@cuepin/features/transcripts'
import { Check, Copy, Pencil } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Card, copyText, Hint, Section, showError } from '@/components/ui'
import { TranscriptButton } from '@/components/youtube/TranscriptButton'
import { TranscriptNotice } from '@/components/youtube/transcriptStatus'
import { WordsDialog } from './WordsDialog'

export function SpokenWordsSection({ clip }: { clip: FullClip }): ReactNode {
  const words = useSpokenWords(clip)
  const [isEditing, setEditing] = useState(useHasDraft('words', clip.id))
  const { quote, keep, videoToTranscribe } = words
  const status = words.isOutOfDate && (
    <span className="text-meta font-semibold text-warning">Out of date</span>
  )

  return (
    <Section title="Spoken words" actions={status}>
      <Card>
        {words.text && (
          <p className="users-text max-h-56 overflow-y-auto whitespace-pre-line leading-relaxed">
            {words.text}
          </p>
        )}
        <Hint>{words.byline}</Hint>
        <TranscriptNotice status={words} />
        <div className="flex flex-wrap gap-2">
          {quote && (
            <Button icon={Copy} onClick={() => copyText('Quote', quote())}>
              Copy quote
            </Button>
          )}
          <Button icon={Pencil} onClick={() => setEditing(true)}>
            {words.editLabel}
          </Button>
          {keep && (
            <Button icon={Check} onClick={() => void keep().catch(showError)}>
              {WORDS_STILL_FIT}
            </Button>
          )}
          {videoToTranscribe && (
            <TranscriptButton youtubeVideoId={videoToTranscribe} source={null} />
          )}
        </div>
      </Card>
      {isEditing && (
        <WordsDialog clipId={clip.id} savedText={words.text} onClose={() => setEditing(false)} />
      )}
    </Section>
  )
}
