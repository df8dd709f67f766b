import type { FullClip } from '@cuepin/core'
import { useSummary, WHAT_A_SUMMARY_SENDS } from '@cuepin/features/summaries'
import { PASTE_WORDS } from '@cuepin/features/transcripts'
import { Pencil, TextAlignStart } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Card, Hint, Problem, Section } from '@/components/ui'
import { ConsentDialog } from '@/components/youtube/ConsentDialog'
import { WordsDialog } from './WordsDialog'

interface SummarySectionProps {
  clip: FullClip
  hasUnsavedTimes: boolean
}

export function SummarySection({ clip, hasUnsavedTimes }: SummarySectionProps): ReactNode {
  const summary = useSummary(clip, hasUnsavedTimes)
  const [isPasting, setPasting] = useState(false)
  if (summary.notSetUp) return <Hint>{summary.notSetUp}</Hint>

  return (
    <Section
      title="Summary"
      actions={
        <span role="status" className="text-meta font-semibold text-quiet">
          {summary.statusLabel}
        </span>
      }
    >
      <Card>
        {summary.text && (
          <p className="users-text whitespace-pre-line leading-relaxed">{summary.text}</p>
        )}
        <Hint>{summary.byline ?? WHAT_A_SUMMARY_SENDS}</Hint>
        <Problem>{summary.problem}</Problem>
        <div className="flex items-center gap-3">
          {summary.needsPastedWords ? (
            <Button icon={Pencil} onClick={() => setPasting(true)}>
              {PASTE_WORDS}
            </Button>
          ) : (
            <Button
              icon={TextAlignStart}
              isBusy={summary.status === 'requested'}
              disabled={!summary.canSummarize}
              onClick={() => summary.summarize()}
            >
              {summary.buttonLabel}
            </Button>
          )}
          <Hint>{summary.hint}</Hint>
        </div>
      </Card>
      <ConsentDialog question={summary.question} />
      {isPasting && <WordsDialog clipId={clip.id} savedText="" onClose={() => setPasting(false)} />}
    </Section>
  )
}
