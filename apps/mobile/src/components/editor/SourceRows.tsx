import { citeClip, clipLink, type FullClip } from '@cuepin/core'
import { useLinkField } from '@cuepin/hooks/editor'
import { clipsOf } from '@cuepin/hooks/exports'
import { useState, type ReactNode } from 'react'
import { CiteRow } from '@/components/exports/CiteRow'
import { ExportRow } from '@/components/exports/ExportRow'
import {
  Icon,
  Row,
  Rows,
  Sheet,
  showError,
  showToast,
  Text,
  useAskBeforeClosing
} from '@/components/ui'
import { useServices } from '@/services/services'
import { LinkForm } from './LinkForm'

/** The ways to cite a clip and to reach its video. */
export function SourceRows({ clip }: { clip: FullClip }): ReactNode {
  const { browser, clipboard } = useServices()
  const link = clipLink(clip)

  function copyCitation(): void {
    clipboard.copy(citeClip(clip)).then(() => showToast('Citation copied'), showError)
  }

  return (
    <Rows>
      <Row icon="copy" title="Copy citation" onPress={copyCitation} />
      <CiteRow clip={clip} />
      <ExportRow title="Export this video’s clips" source={clipsOf.video(clip.video)} />
      {link && (
        <>
          <Row
            icon="external-link"
            title="Open in YouTube"
            onPress={() => void browser.openLink(link).catch(showError)}
          />
          <LinkRow clipId={clip.id} link={link} />
        </>
      )}
    </Rows>
  )
}

function LinkRow({ clipId, link }: { clipId: string; link: string }): ReactNode {
  const [isChanging, setIsChanging] = useState(false)
  const close = (): void => setIsChanging(false)

  return (
    <>
      <Row
        icon="link"
        title="Video link"
        detail={link}
        trailing={<Icon name="edit-2" size={18} />}
        onPress={() => setIsChanging(true)}
      />
      <Sheet title="Change the link" isOpen={isChanging} onClose={close}>
        <Text tone="quiet">This clip moves to the other video. Its times and note stay.</Text>
        <NewLink clipId={clipId} onSaved={close} />
      </Sheet>
    </>
  )
}

function NewLink({ clipId, onSaved }: { clipId: string; onSaved: () => void }): ReactNode {
  const link = useLinkField(clipId, useServices().lookUpTitle)
  useAskBeforeClosing(link.text !== '', link.discard)
  return <LinkForm link={link} label="New link" onSaved={onSaved} />
}
