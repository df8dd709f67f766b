import { LIST_LABELS } from '@cuepin/features'
import {
  CLIP_IS_GONE,
  DISCARD_DRAFT,
  RESTORE_THE_CLIP,
  useDeletedClipDraft
} from '@cuepin/features/drafts'
import { Copy, Trash2 } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useNavigate } from 'react-router'
import {
  Banner,
  BlankState,
  Button,
  Card,
  ConfirmDialog,
  copyText,
  Problem,
  Screen,
  showError
} from '@/components/ui'

/** Takes a deleted clip's place, and offers back what was typed for it. */
export function GoneClip({ clipId }: { clipId: string }): ReactNode {
  const navigate = useNavigate()
  const draft = useDeletedClipDraft(clipId)
  const [isAsking, setAsking] = useState(false)
  const close = (): void => void navigate('/')

  if (!draft) {
    return (
      <BlankState icon={Trash2} {...CLIP_IS_GONE}>
        <Button onClick={close}>{LIST_LABELS.backToLibrary}</Button>
      </BlankState>
    )
  }

  return (
    <Screen title="Deleted clip" onBack={close}>
      <Banner>{draft.message}</Banner>
      <Card className="users-text whitespace-pre-wrap">{draft.text}</Card>
      <Problem>{draft.problem}</Problem>
      <div className="flex flex-wrap gap-2 *:grow">
        <Button
          variant="primary"
          className="w-full"
          isBusy={draft.isRestoring}
          onClick={draft.restoreClip}
        >
          {RESTORE_THE_CLIP}
        </Button>
        <Button icon={Copy} onClick={() => copyText('Text', draft.text)}>
          Copy text
        </Button>
        <Button variant="danger" onClick={() => setAsking(true)}>
          Discard text
        </Button>
      </div>
      {isAsking && (
        <ConfirmDialog
          {...DISCARD_DRAFT}
          confirm={() => void draft.discard().then(close, showError)}
          cancel={() => setAsking(false)}
        />
      )}
    </Screen>
  )
}
