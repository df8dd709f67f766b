import { useTranscriptStatus, type WordsStatus } from '@cuepin/features/transcripts'
import { LoaderCircle } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button, Card, Hint } from '@/components/ui'
import { ConsentDialog } from './ConsentDialog'
import { TranscriptButton } from './TranscriptButton'

/** Where a video's transcript is from, or why it has none and how to get one. */
export function TranscriptSource({ youtubeVideoId }: { youtubeVideoId: string | null }): ReactNode {
  const status = useTranscriptStatus(youtubeVideoId)
  const button = youtubeVideoId && (
    <TranscriptButton youtubeVideoId={youtubeVideoId} source={status.source} />
  )

  if (status.source) {
    return (
      <div className="flex items-center justify-between gap-3">
        <Hint>{status.byline}</Hint>
        {button}
      </div>
    )
  }
  if (!status.notice) return null
  return (
    <Card>
      <TranscriptNotice status={status} />
      {button}
    </Card>
  )
}

/** Says that words are on their way, or why they are not, beside the step that would bring them. */
export function TranscriptNotice({ status }: { status: WordsStatus }): ReactNode {
  const { notice, isFetching, action, question } = status
  if (!notice) return null

  return (
    <div className="flex items-center gap-2.5">
      {isFetching && <LoaderCircle size={16} className="animate-spin text-accent" />}
      <p role="status" className="flex-1 text-quiet">
        {notice}
      </p>
      {action && (
        <Button variant="plain" onClick={action.run}>
          {action.label}
        </Button>
      )}
      <ConsentDialog question={question} />
    </div>
  )
}
