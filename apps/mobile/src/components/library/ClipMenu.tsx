import { citeClip, formatRange, type FullClip } from '@cuepin/core'
import { LIST_LABELS, menuLabel } from '@cuepin/features'
import { clipsOf } from '@cuepin/features/exports'
import { useClipActions } from '@cuepin/features/selection'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { BoardSheet } from '@/components/boards/BoardSheet'
import { ShareSheet } from '@/components/exports/ShareSheet'
import { IconButton, Row, Rows, Sheet, showError, showToast, showUndo } from '@/components/ui'
import { useServices } from '@/services/services'

export function ClipMenuButton({
  clip,
  onPress
}: {
  clip: FullClip
  onPress: () => void
}): ReactNode {
  const label = menuLabel(formatRange(clip))
  return <IconButton icon="more-vertical" tone="quiet" label={label} onPress={onPress} />
}

interface ClipMenuProps {
  clip: FullClip
  /** The place that a tap on the clip's row does not already lead to. */
  leadsTo: 'editor' | 'video'
  onClose: () => void
}

/** What a row's ⋮ opens. The list holds it, since a row may be reused for another clip. */
export function ClipMenu({ clip, leadsTo, onClose }: ClipMenuProps): ReactNode {
  const { move, remove } = useClipActions({ showToast, showUndo })
  const copyCitation = useCopyCitation(clip)
  const [opened, setOpened] = useState<'menu' | 'share' | 'move'>('menu')

  function closeAnd(action: () => void): void {
    onClose()
    action()
  }

  return (
    <>
      <Sheet title={formatRange(clip)} isOpen={opened === 'menu'} onClose={onClose}>
        <Rows>
          {leadsTo === 'editor' ? (
            <Row
              icon="edit-2"
              title="Edit clip"
              onPress={() => closeAnd(() => router.navigate(`/clip/${clip.id}`))}
            />
          ) : (
            <Row
              icon="film"
              title={LIST_LABELS.goToVideo}
              onPress={() => closeAnd(() => router.navigate(`/video/${clip.video.id}`))}
            />
          )}
          <Row icon="share-2" title="Share" onPress={() => setOpened('share')} />
          <Row icon="copy" title="Copy citation" onPress={() => closeAnd(copyCitation)} />
          <Row icon="folder" title={LIST_LABELS.moveToBoard} onPress={() => setOpened('move')} />
        </Rows>
        <Rows isDestructive>
          <Row
            isDestructive
            icon="trash-2"
            title="Delete clip"
            onPress={() => closeAnd(() => void remove([clip.id]).catch(showError))}
          />
        </Rows>
      </Sheet>
      <ShareSheet source={clipsOf.clip(clip)} isOpen={opened === 'share'} onClose={onClose} />
      <BoardSheet
        boardId={clip.board?.id ?? null}
        isOpen={opened === 'move'}
        onClose={onClose}
        onPick={(boardId) => void move([clip.id], boardId).catch(showError)}
      />
    </>
  )
}

export function useCopyCitation(clip: FullClip): () => void {
  const { clipboard } = useServices()
  return () => {
    clipboard.copy(citeClip(clip)).then(() => showToast('Citation copied'), showError)
  }
}
