import type { FullClip } from '@cuepin/core'
import { LINK_MISSING, useLinkField } from '@cuepin/features/links'
import { useState, type ReactNode } from 'react'
import { FindLinkButton } from '@/components/findLink/FindLinkButton'
import { LinkForm } from '@/components/links/LinkForm'
import { Banner, Sheet, showToast, showUndo, useAskBeforeClosing } from '@/components/ui'
import { useServices } from '@/services/services'

/** Takes the player's place until the video has a link. One given to any clip serves them all. */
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
