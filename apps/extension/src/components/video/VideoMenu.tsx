import { videoTitle } from '@cuepin/core'
import { useHasDraft } from '@cuepin/features/drafts'
import { clipsOf } from '@cuepin/features/exports'
import type { VideoWithClips } from '@cuepin/features/videos'
import { BookOpen, Download, EllipsisVertical, Pencil, Share2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { ExportDialog } from '@/components/exports/ExportDialog'
import { ReferenceDialog } from '@/components/exports/ReferenceDialog'
import { ShareDialog } from '@/components/exports/ShareDialog'
import { DetailsDialog } from '@/components/links/DetailsDialog'
import { LinkNotices } from '@/components/links/LinkNotices'
import { Button, Dialog, IconButton } from '@/components/ui'

type DialogName = 'menu' | 'share' | 'export' | 'references' | 'details'

export function VideoMenu({ video, clips }: VideoWithClips): ReactNode {
  const hasDraft = useHasDraft('videoDetails', video.id)
  const [dialog, setDialog] = useState<DialogName | null>(hasDraft ? 'details' : null)
  const close = (): void => setDialog(null)
  const source = clipsOf.video(video)
  const linkedByCuepin = clips.find((clip) => clip.video.isLinkAutomatic)
  if (clips.length === 0) return null

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="Video options"
        className="-mr-2"
        onClick={() => setDialog('menu')}
      />
      {dialog === 'menu' && (
        <Dialog title={videoTitle(video)} onClose={close}>
          {linkedByCuepin && <LinkNotices clip={linkedByCuepin} />}
          <div className="grid grid-cols-2 gap-2">
            <Button icon={Share2} onClick={() => setDialog('share')}>
              Share
            </Button>
            <Button icon={Download} onClick={() => setDialog('export')}>
              Export
            </Button>
            <Button icon={BookOpen} onClick={() => setDialog('references')}>
              Reference list
            </Button>
            <Button icon={Pencil} onClick={() => setDialog('details')}>
              Video details
            </Button>
          </div>
        </Dialog>
      )}
      {dialog === 'share' && <ShareDialog source={source} onClose={close} />}
      {dialog === 'export' && <ExportDialog source={source} onClose={close} />}
      {dialog === 'references' && <ReferenceDialog source={source} onClose={close} />}
      {dialog === 'details' && <DetailsDialog video={video} onClose={close} />}
    </>
  )
}
