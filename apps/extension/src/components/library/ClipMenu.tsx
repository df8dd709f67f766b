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
  const [shown, show] = useState<'menu' | 'share' | null>(null)
  const close = (): void => show(null)

  const closeAnd = (action: () => void) => (): void => {
    close()
    action()
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={menuLabel(formatRange(clip))}
        className={className}
        onClick={() => show('menu')}
      />
      {shown === 'menu' && (
        <Dialog title={formatRange(clip)} onClose={close}>
          {leadsTo === 'editor' ? (
            <Button icon={Pencil} onClick={() => void navigate(editorRouteFromVideo(clip.id))}>
              Edit clip
            </Button>
          ) : (
            <Button icon={Film} onClick={closeAnd(() => void navigate(`/videos/${clip.video.id}`))}>
              {LIST_LABELS.goToVideo}
            </Button>
          )}
          <div className="grid grid-cols-2 gap-2">
            <Button icon={Share2} onClick={() => show('share')}>
              Share
            </Button>
            <Button icon={Quote} onClick={closeAnd(() => copyText('Citation', citeClip(clip)))}>
              Copy citation
            </Button>
          </div>
          <Button
            variant="danger"
            icon={Trash2}
            onClick={closeAnd(() => void remove([clip.id]).catch(showError))}
          >
            Delete clip
          </Button>
        </Dialog>
      )}
      {shown === 'share' && <ShareDialog source={clipsOf.clip(clip)} onClose={close} />}
    </>
  )
}
