import { LOOKING_UP_VIDEO, type LinkedVideo } from '@cuepin/features/imports'
import type { ReactNode } from 'react'
import { Card, Hint, Thumbnail } from '@/components/ui'

/** Shows which video a link leads to. */
export function LinkedVideoCard({
  video: { facts, isLookingUp }
}: {
  video: LinkedVideo
}): ReactNode {
  if (!facts.title && !isLookingUp) return null
  return (
    <Card aria-live="polite" className="flex-row items-center p-3">
      <Thumbnail video={facts} lengthMs={null} />
      <div className="min-w-0">
        <p className="users-text line-clamp-2 font-semibold">{facts.title || LOOKING_UP_VIDEO}</p>
        <Hint>{facts.channel}</Hint>
      </div>
    </Card>
  )
}
