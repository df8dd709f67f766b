import type { FullClip } from '@cuepin/core'
import { AUTOMATIC_LINK, describePastEnd, useSetLink } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { Banner, showError, showToast, showUndo } from '@/components/ui'

/** The reasons, if there are any, to take a second look at a clip's link. */
export function LinkNotices({ clip }: { clip: FullClip }): ReactNode {
  const setLink = useSetLink({ showToast, showUndo })
  const removeLink = (): void => void setLink(clip.id, null).catch(showError)
  const pastEnd = describePastEnd(clip)

  return (
    <>
      {pastEnd && <Banner icon="alert-circle" tone="warning" message={pastEnd} />}
      {clip.video.isLinkAutomatic && (
        <Banner
          icon="link"
          message={AUTOMATIC_LINK.message}
          action={{ label: AUTOMATIC_LINK.remove, onPress: removeLink }}
        />
      )}
    </>
  )
}
