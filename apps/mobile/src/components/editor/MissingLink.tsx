import { LINK_MISSING, useLinkField, type ClipForm } from '@cuepin/hooks/editor'
import type { ReactNode } from 'react'
import { FindLinkButton } from '@/components/findLink/FindLinkButton'
import { Card } from '@/components/ui'
import { useServices } from '@/services/services'
import { LinkForm } from './LinkForm'
import { UnsavedGuard } from './UnsavedGuard'

/** Takes the player's place until the clip's video has a link. */
export function MissingLink({ form: { clip, hasChanges } }: { form: ClipForm }): ReactNode {
  const link = useLinkField(clip.id, useServices().lookUpTitle)

  return (
    <Card>
      <LinkForm link={link} label={LINK_MISSING} />
      <FindLinkButton video={clip.video} />
      {/* One question at a time: the clip's own changes are asked about first. */}
      <UnsavedGuard
        hasChanges={link.text !== '' && !hasChanges}
        canSave={!link.problem}
        save={link.save}
        discard={link.discard}
      />
    </Card>
  )
}
