import type { ShownVideo } from '@cuepin/core'
import { LINK_MISSING, type LinkField } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { Card } from '@/components/ui'
import { FindLink } from './FindLink'
import { LinkForm } from './LinkForm'

export function MissingLink({ link, video }: { link: LinkField; video: ShownVideo }): ReactNode {
  return (
    <Card className="gap-2 border-warning/30 bg-warning/10 p-3">
      <LinkForm link={link} label={LINK_MISSING} hint={link.firstLinkHint} />
      {video.title && <FindLink video={video} />}
    </Card>
  )
}
