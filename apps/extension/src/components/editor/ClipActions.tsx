import { citeClip, clipLink, type FullClip } from '@cuepin/core'
import { CITE_IN_A_STYLE, clipsOf, EXPORT_VIDEO_CLIPS } from '@cuepin/features/exports'
import { CHANGE_LINK } from '@cuepin/features/links'
import { BookOpen, Download, EllipsisVertical, Link2, Quote, Share2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { CiteDialog } from '@/components/exports/CiteDialog'
import { ExportDialog } from '@/components/exports/ExportDialog'
import { ShareDialog } from '@/components/exports/ShareDialog'
import { LinkDialog } from '@/components/links/LinkDialog'
import { Button, copyText, Dialog, IconButton } from '@/components/ui'

/** The ways to cite a clip, hand it on and reach its video. */
export function ClipActions({ clip }: { clip: FullClip }): ReactNode {
  const [dialog, setDialog] = useState<'share' | 'menu' | 'cite' | 'export' | 'link' | null>(null)
  const close = (): void => setDialog(null)
  const link = clipLink(clip)

  return (
    <div className="-mr-2 flex flex-wrap gap-y-2">
      <Button
        icon={Quote}
        className="mr-2 flex-1"
        onClick={() => copyText('Citation', citeClip(clip))}
      >
        Copy citation
      </Button>
      <Button icon={Share2} className="mr-1 flex-1" onClick={() => setDialog('share')}>
        Share
      </Button>
      <IconButton icon={EllipsisVertical} label="Clip options" onClick={() => setDialog('menu')} />
      {link && (
        <a
          href={link}
          target="_blank"
          rel="noreferrer"
          className="w-full text-meta text-quiet underline"
        >
          {link}
        </a>
      )}

      {dialog === 'menu' && (
        <Dialog title="Clip options" onClose={close}>
          <Button icon={BookOpen} onClick={() => setDialog('cite')}>
            {CITE_IN_A_STYLE}
          </Button>
          <Button icon={Download} onClick={() => setDialog('export')}>
            {EXPORT_VIDEO_CLIPS}
          </Button>
          {link && (
            <Button icon={Link2} onClick={() => setDialog('link')}>
              {CHANGE_LINK.title}
            </Button>
          )}
        </Dialog>
      )}
      {dialog === 'share' && <ShareDialog source={clipsOf.clip(clip)} onClose={close} />}
      {dialog === 'cite' && <CiteDialog clip={clip} onClose={close} />}
      {dialog === 'export' && <ExportDialog source={clipsOf.video(clip.video)} onClose={close} />}
      {dialog === 'link' && <LinkDialog clip={clip} onClose={close} />}
    </div>
  )
}
