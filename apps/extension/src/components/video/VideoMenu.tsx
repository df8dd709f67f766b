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

type Shown = 'menu' | 'share' | 'export' | 'references' | 'details'

export function VideoMenu({ video, clips }: VideoWithClips): ReactNode {
  const hasDraft = useHasDraft('videoDetails', video.id)
  const [shown, show] = useState<Shown | null>(hasDraft ? 'details' : null)
  const close = (): void => show(null)
  const source = clipsOf.video(video)
  const linkedByCuepin = clips.find((clip) => clip.video.isLinkAutomatic)
  if (clips.length === 0) return null

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="Video options"
        className="-mr-2"
        onClick={() => show('menu')}
      />
      {shown === 'menu' && (
        <Dialog title={videoTitle(video)} onClose={close}>
          {linkedByCuepin && <LinkNotices clip={linkedByCuepin} />}
          <div className="grid grid-cols-2 gap-2">
            <Button icon={Share2} onClick={() => show('share')}>
              Share
            </Button>
            <Button icon={Download} onClick={() => show('export')}>
              Export
            </Button>
            <Button icon={BookOpen} onClick={() => show('references')}>
              Reference list
            </Button>
            <Button icon={Pencil} onClick={() => show('details')}>
              Video details
            </Button>
          </div>
        </Dialog>
      )}
      {shown === 'share' && <ShareDialog source={source} onClose={close} />}
      {shown === 'export' && <ExportDialog source={source} onClose={close} />}
      {shown === 'references' && <ReferenceDialog source={source} onClose={close} />}
      {shown === 'details' && <DetailsDialog video={video} onClose={close} />}
    </>
  )
}
