import { videoTitle, watchLink } from '@cuepin/core'
import { useHasDraft } from '@cuepin/features/drafts'
import { clipsOf } from '@cuepin/features/exports'
import type { VideoWithClips } from '@cuepin/features/videos'
import { useState, type ReactNode } from 'react'
import { ReferenceSheet } from '@/components/exports/CitationSheets'
import { ExportSheet } from '@/components/exports/ExportSheet'
import { ShareSheet } from '@/components/exports/ShareSheet'
import { LinkNotices } from '@/components/links/LinkNotices'
import { VideoDetailsSheet } from '@/components/links/VideoDetailsSheet'
import { IconButton, Row, Rows, Sheet, showError } from '@/components/ui'
import { useServices } from '@/services/services'

type SheetName = 'menu' | 'share' | 'export' | 'references' | 'details'

/** The button that opens a video's menu, with the sheets that follow from it. */
export function VideoMenu({ video, clips }: VideoWithClips): ReactNode {
  const { browser } = useServices()
  const hasDraft = useHasDraft('videoDetails', video.id)
  const [opened, setOpened] = useState<SheetName | null>(hasDraft ? 'details' : null)
  const close = (): void => setOpened(null)
  const linkedByCuepin = clips.find((clip) => clip.video.isLinkAutomatic)
  const source = clipsOf.video(video)
  const link = video.youtubeVideoId && watchLink(video.youtubeVideoId)

  return (
    <>
      <IconButton icon="more-vertical" label="Video options" onPress={() => setOpened('menu')} />
      <Sheet title={videoTitle(video)} isOpen={opened === 'menu'} onClose={close}>
        {linkedByCuepin && <LinkNotices clip={linkedByCuepin} />}
        {clips.length > 0 && (
          <Rows>
            <Row icon="share-2" title="Share" onPress={() => setOpened('share')} />
            <Row icon="download" title="Export" onPress={() => setOpened('export')} />
            <Row icon="book-open" title="Reference list" onPress={() => setOpened('references')} />
          </Rows>
        )}
        <Rows>
          <Row icon="edit-2" title="Video details" onPress={() => setOpened('details')} />
          {link && (
            <Row
              icon="external-link"
              title="Open in YouTube"
              onPress={() => void browser.openLink(link).then(close, showError)}
            />
          )}
        </Rows>
      </Sheet>
      <ShareSheet source={source} isOpen={opened === 'share'} onClose={close} />
      <ExportSheet source={source} isOpen={opened === 'export'} onClose={close} />
      <ReferenceSheet source={source} isOpen={opened === 'references'} onClose={close} />
      <VideoDetailsSheet video={video} isOpen={opened === 'details'} onClose={close} />
    </>
  )
}
