import type { FullClip } from '@cuepin/core'
import { AUTOMATIC_LINK, describePastEnd, useSetLink } from '@cuepin/features/links'
import { Link2 } from 'lucide-react'
import type { ReactNode } from 'react'
import { Banner, Button, Card, Row, showError, showToast, showUndo } from '@/components/ui'

/** The reasons, if there are any, to take a second look at a clip's link. */
export function LinkNotices({ clip }: { clip: FullClip }): ReactNode {
  const setLink = useSetLink({ showToast, showUndo })

  return (
    <>
      <Banner>{describePastEnd(clip)}</Banner>
      {clip.video.isLinkAutomatic && (
        <Card className="py-1 pr-1">
          <Row icon={Link2} title={AUTOMATIC_LINK.message}>
            <Button variant="plain" onClick={() => void setLink(clip.id, null).catch(showError)}>
              {AUTOMATIC_LINK.remove}
            </Button>
          </Row>
        </Card>
      )}
    </>
  )
}
