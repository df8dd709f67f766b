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
  const [shown, show] = useState<'share' | 'menu' | 'cite' | 'export' | 'link' | null>(null)
  const close = (): void => show(null)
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
      <Button icon={Share2} className="mr-1 flex-1" onClick={() => show('share')}>
        Share
      </Button>
      <IconButton icon={EllipsisVertical} label="Clip options" onClick={() => show('menu')} />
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

      {shown === 'menu' && (
        <Dialog title="Clip options" onClose={close}>
          <Button icon={BookOpen} onClick={() => show('cite')}>
            {CITE_IN_A_STYLE}
          </Button>
          <Button icon={Download} onClick={() => show('export')}>
            {EXPORT_VIDEO_CLIPS}
          </Button>
          {link && (
            <Button icon={Link2} onClick={() => show('link')}>
              {CHANGE_LINK.title}
            </Button>
          )}
        </Dialog>
      )}
      {shown === 'share' && <ShareDialog source={clipsOf.clip(clip)} onClose={close} />}
      {shown === 'cite' && <CiteDialog clip={clip} onClose={close} />}
      {shown === 'export' && <ExportDialog source={clipsOf.video(clip.video)} onClose={close} />}
      {shown === 'link' && <LinkDialog clip={clip} onClose={close} />}
    </div>
  )
}
