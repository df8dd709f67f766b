import type { ClipForm } from '@cuepin/features/editor'
import { LINK_MISSING, useLinkField } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { UnsavedGuard } from '@/components/editor/UnsavedGuard'
import { FindLinkButton } from '@/components/findLink/FindLinkButton'
import { Card, showToast, showUndo } from '@/components/ui'
import { useServices } from '@/services/services'
import { LinkForm } from './LinkForm'

/** Takes the player's place until the clip's video has a link. */
export function MissingLink({ form: { clip, hasChanges } }: { form: ClipForm }): ReactNode {
  const link = useLinkField(clip.id, useServices().lookUpTitle, { showToast, showUndo })

  return (
    <Card>
      <LinkForm link={link} label={LINK_MISSING} hint={link.firstLinkHint} />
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
