import type { FullClip } from '@cuepin/core'
import type { ClipForm } from '@cuepin/features/editor'
import { LINK_MISSING, useLinkField } from '@cuepin/features/links'
import { useState, type ReactNode } from 'react'
import { UnsavedGuard } from '@/components/editor/UnsavedGuard'
import { FindLinkButton } from '@/components/findLink/FindLinkButton'
import { Banner, Card, Sheet, showToast, showUndo, useAskBeforeClosing } from '@/components/ui'
import { useServices } from '@/services/services'
import { LinkForm } from './LinkForm'

/** In the editor, takes the player's place until the clip's video has a link. */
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

/** The same on a video's page. A link that is given to one of its clips goes to all of them. */
export function AddLinkBanner({ clip }: { clip: FullClip }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Banner
        icon="link-2"
        tone="warning"
        message="It needs a link to play"
        action={{ label: 'Add link', onPress: () => setIsOpen(true) }}
      />
      <Sheet title="Add the link" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <FirstLinkForm clip={clip} />
      </Sheet>
    </>
  )
}

function FirstLinkForm({ clip }: { clip: FullClip }): ReactNode {
  const link = useLinkField(clip.id, useServices().lookUpTitle, { showToast, showUndo })
  useAskBeforeClosing(link.text !== '', link.discard)
  return (
    <>
      <LinkForm link={link} label={LINK_MISSING} hint={link.firstLinkHint} />
      <FindLinkButton video={clip.video} />
    </>
  )
}
