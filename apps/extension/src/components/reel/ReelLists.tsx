import { useSkippedClips, type Reel } from '@cuepin/features/reel'
import { CircleSlash } from 'lucide-react'
import type { ReactNode } from 'react'
import { ClipHeadline } from '@/components/library/ClipHeadline'
import { Button, Card, Row, Section } from '@/components/ui'

export function UpNext({ reel }: { reel: Reel }): ReactNode {
  if (reel.upNext.length === 0) return null
  return (
    <Section title="Up next">
      {reel.upNext.map((clip) => (
        <button
          key={clip.id}
          type="button"
          className="rounded-lg border bg-card p-3 hover:bg-raised"
          onClick={() => reel.jumpTo(clip.id)}
        >
          <ClipHeadline clip={clip} />
        </button>
      ))}
    </Section>
  )
}

export function Skipped({ reel }: { reel: Reel }): ReactNode {
  const { title, rows, showMore } = useSkippedClips(reel.skipped)
  if (rows.length === 0) return null
  return (
    <Section title={title}>
      <Card>
        {rows.map(({ id, name, reason }) => (
          <Row key={id} icon={CircleSlash} title={name} detail={reason} />
        ))}
      </Card>
      {showMore && <Button onClick={showMore}>Show more</Button>}
    </Section>
  )
}
