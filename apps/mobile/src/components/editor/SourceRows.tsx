import { citeClip, clipLink, type FullClip } from '@cuepin/core'
import { clipsOf } from '@cuepin/hooks/exports'
import { useState, type ReactNode } from 'react'
import { CiteRow } from '@/components/exports/CiteRow'
import { ExportRow } from '@/components/exports/ExportRow'
import { LinkSheet } from '@/components/links/LinkSheet'
import { Icon, Row, Rows, showError, showToast } from '@/components/ui'
import { useServices } from '@/services/services'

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
          <LinkRow clip={clip} link={link} />
        </>
      )}
    </Rows>
  )
}

function LinkRow({ clip, link }: { clip: FullClip; link: string }): ReactNode {
  const [isChanging, setIsChanging] = useState(false)

  return (
    <>
      <Row
        icon="link"
        title="Video link"
        detail={link}
        trailing={<Icon name="edit-2" size={18} />}
        onPress={() => setIsChanging(true)}
      />
      <LinkSheet clip={clip} isOpen={isChanging} onClose={() => setIsChanging(false)} />
    </>
  )
}
