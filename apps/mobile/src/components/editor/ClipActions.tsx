import { clipLink, type FullClip } from '@cuepin/core'
import { DELETED_CLIPS_STAY } from '@cuepin/features/deletions'
import type { ClipForm } from '@cuepin/features/editor'
import { CITE_IN_A_STYLE, clipsOf, EXPORT_VIDEO_CLIPS } from '@cuepin/features/exports'
import { CHANGE_LINK } from '@cuepin/features/links'
import { useClipActions } from '@cuepin/features/selection'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { CiteSheet } from '@/components/exports/CitationSheets'
import { ExportSheet } from '@/components/exports/ExportSheet'
import { ShareSheet } from '@/components/exports/ShareSheet'
import { useCopyCitation } from '@/components/library/ClipMenu'
import { LinkSheet } from '@/components/links/LinkSheet'
import {
  Button,
  ConfirmDialog,
  goBack,
  Icon,
  IconButton,
  Row,
  Rows,
  Sheet,
  showError,
  showToast,
  showUndo,
  Text
} from '@/components/ui'
import { useServices } from '@/services/services'

/** The ways to cite a clip, hand it on and reach its video. */
export function ClipActions({ clip }: { clip: FullClip }): ReactNode {
  const { browser } = useServices()
  const copyCitation = useCopyCitation(clip)
  const [opened, setOpened] = useState<'share' | 'menu' | 'cite' | 'export' | 'link' | null>(null)
  const close = (): void => setOpened(null)
  const link = clipLink(clip)

  return (
    <View>
      <View className="-mr-3 flex-row">
        <Button
          label="Copy citation"
          icon="copy"
          variant="secondary"
          className="mr-2 grow"
          onPress={copyCitation}
        />
        <Button
          label="Share"
          icon="share-2"
          variant="secondary"
          className="grow"
          onPress={() => setOpened('share')}
        />
        <IconButton icon="more-vertical" label="Clip options" onPress={() => setOpened('menu')} />
      </View>
      {link && (
        <Pressable
          role="button"
          accessibilityHint="Changes or removes the link"
          className="min-h-control flex-row items-center gap-2 active:opacity-70"
          onPress={() => setOpened('link')}
        >
          <Icon name="link" size={16} tone="accentSoft" />
          <Text tone="quiet" numberOfLines={1} className="flex-1">
            {link}
          </Text>
        </Pressable>
      )}

      <Sheet title="Clip options" isOpen={opened === 'menu'} onClose={close}>
        <Rows>
          <Row
            icon="book-open"
            title={CITE_IN_A_STYLE}
            detail="APA, MLA, Chicago or BibTeX"
            onPress={() => setOpened('cite')}
          />
          <Row icon="download" title={EXPORT_VIDEO_CLIPS} onPress={() => setOpened('export')} />
          {link && (
            <>
              <Row
                icon="external-link"
                title="Open in YouTube"
                onPress={() => void browser.openLink(link).then(close, showError)}
              />
              <Row icon="link" title={CHANGE_LINK.title} onPress={() => setOpened('link')} />
            </>
          )}
        </Rows>
      </Sheet>
      <ShareSheet source={clipsOf.clip(clip)} isOpen={opened === 'share'} onClose={close} />
      <CiteSheet clip={clip} isOpen={opened === 'cite'} onClose={close} />
      <ExportSheet
        source={clipsOf.video(clip.video)}
        isOpen={opened === 'export'}
        onClose={close}
      />
      <LinkSheet clip={clip} isOpen={opened === 'link'} onClose={close} />
    </View>
  )
}

/** Deletes with an Undo. It asks first only over unsaved changes, which Undo cannot bring back. */
export function DeleteClip({ form }: { form: ClipForm }): ReactNode {
  const { remove } = useClipActions({ showToast, showUndo })
  const [isAsking, setIsAsking] = useState(false)

  function deleteClip(): void {
    setIsAsking(false)
    form.discard()
    remove([form.clip.id]).then(goBack, showError)
  }

  return (
    <Rows isDestructive>
      <Row
        isDestructive
        icon="trash-2"
        title="Delete clip"
        onPress={form.hasChanges ? () => setIsAsking(true) : deleteClip}
      />
      <ConfirmDialog
        isOpen={isAsking}
        title="Delete this clip?"
        message={`Your unsaved changes are lost. ${DELETED_CLIPS_STAY}`}
        actions={[{ label: 'Delete', variant: 'danger', onPress: deleteClip }]}
        onCancel={() => setIsAsking(false)}
      />
    </Rows>
  )
}
