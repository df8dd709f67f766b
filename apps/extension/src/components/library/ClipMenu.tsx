import { citeClip, formatRange, type FullClip } from '@cuepin/core'
import { LIST_LABELS, menuLabel } from '@cuepin/features'
import { clipsOf } from '@cuepin/features/exports'
import { useClipActions } from '@cuepin/features/selection'
import { EllipsisVertical, Film, Pencil, Quote, Share2, Trash2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { ShareDialog } from '@/components/exports/ShareDialog'
import {
  Button,
  copyText,
  Dialog,
  IconButton,
  showError,
  showToast,
  showUndo
} from '@/components/ui'
import { editorRouteFromVideo } from '@/lib/routes'

interface ClipMenuProps {
  clip: FullClip
  /** The place that a click on the clip's row does not already lead to. */
  leadsTo: 'editor' | 'video'
  className?: string
}

/** A row's ⋮, with the dialogs that follow from it. */
export function ClipMenu({ clip, leadsTo, className }: ClipMenuProps): ReactNode {
  const navigate = useNavigate()
  const { remove } = useClipActions({ showToast, showUndo })
  const [dialog, setDialog] = useState<'menu' | 'share' | null>(null)
  const close = (): void => setDialog(null)

  function goToVideo(): void {
    close()
    void navigate(`/videos/${clip.video.id}`)
  }

  function copyCitation(): void {
    close()
    copyText('Citation', citeClip(clip))
  }

  function deleteClip(): void {
    close()
    remove([clip.id]).catch(showError)
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={menuLabel(formatRange(clip))}
        className={className}
        onClick={() => setDialog('menu')}
      />
      {dialog === 'menu' && (
        <Dialog title={formatRange(clip)} onClose={close}>
          {leadsTo === 'editor' ? (
            <Button icon={Pencil} onClick={() => void navigate(editorRouteFromVideo(clip.id))}>
              Edit clip
            </Button>
          ) : (
            <Button icon={Film} onClick={goToVideo}>
              {LIST_LABELS.goToVideo}
            </Button>
          )}
          <div className="grid grid-cols-2 gap-2">
            <Button icon={Share2} onClick={() => setDialog('share')}>
              Share
            </Button>
            <Button icon={Quote} onClick={copyCitation}>
              Copy citation
            </Button>
          </div>
          <Button variant="danger" icon={Trash2} onClick={deleteClip}>
            Delete clip
          </Button>
        </Dialog>
      )}
      {dialog === 'share' && <ShareDialog source={clipsOf.clip(clip)} onClose={close} />}
    </>
  )
}
