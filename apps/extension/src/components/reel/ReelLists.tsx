import type { Reel } from '@cuepin/hooks/reel'
import { CircleSlash } from 'lucide-react'
import type { ReactNode } from 'react'
import { ClipHeadline } from '@/components/library/ClipHeadline'
import { Card, Row, Section } from '@/components/ui'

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
  if (reel.skipped.length === 0) return null
  return (
    <Section title="Skipped">
      <Card>
        {reel.skipped.map(({ id, name, reason }) => (
          <Row key={id} icon={CircleSlash} title={name} detail={reason} />
        ))}
      </Card>
    </Section>
  )
}
