import { videoTitle } from '@cuepin/core'
import { clipsOf } from '@cuepin/hooks/exports'
import type { VideoWithClips } from '@cuepin/hooks/videos'
import { BookOpen, Download, EllipsisVertical, Link2, Pencil, Share2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { ExportDialog } from '@/components/exports/ExportDialog'
import { ReferenceDialog } from '@/components/exports/ReferenceDialog'
import { ShareDialog } from '@/components/exports/ShareDialog'
import { DetailsDialog } from '@/components/links/DetailsDialog'
import { LinkDialog } from '@/components/links/LinkDialog'
import { Button, Dialog, IconButton } from '@/components/ui'

type Shown = 'menu' | 'share' | 'export' | 'references' | 'details' | 'link'

export function VideoMenu({ video, clips: [firstClip] }: VideoWithClips): ReactNode {
  const [shown, show] = useState<Shown | null>(null)
  const close = (): void => show(null)
  const source = clipsOf.video(video)
  if (!firstClip) return null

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
          <div className="grid grid-cols-2 gap-2">
            <Button icon={Share2} className="col-span-2" onClick={() => show('share')}>
              Share
            </Button>
            <Button icon={Download} onClick={() => show('export')}>
              Export
            </Button>
            <Button icon={BookOpen} onClick={() => show('references')}>
              References
            </Button>
            <Button icon={Pencil} onClick={() => show('details')}>
              Video details
            </Button>
            <Button icon={Link2} disabled={!video.youtubeVideoId} onClick={() => show('link')}>
              Change link
            </Button>
          </div>
        </Dialog>
      )}
      {shown === 'share' && <ShareDialog source={source} onClose={close} />}
      {shown === 'export' && <ExportDialog source={source} onClose={close} />}
      {shown === 'references' && <ReferenceDialog source={source} onClose={close} />}
      {shown === 'details' && <DetailsDialog video={video} onClose={close} />}
      {shown === 'link' && <LinkDialog clip={firstClip} onClose={close} />}
    </>
  )
}
