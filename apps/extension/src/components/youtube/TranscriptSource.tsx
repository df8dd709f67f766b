import { useTranscriptStatus } from '@cuepin/features/transcripts'
import type { ReactNode } from 'react'
import { Card, Hint } from '@/components/ui'
import { TranscriptButton } from './TranscriptButton'
import { TranscriptNotice } from './TranscriptNotice'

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
