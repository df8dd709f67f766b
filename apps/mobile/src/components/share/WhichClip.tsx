import { countOf, formatRange, seemsAnotherVideo, videoTitle } from '@cuepin/core'
import { AUTOMATIC_LINK } from '@cuepin/features/links'
import type { UnlinkedVideo } from '@cuepin/library'
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow'
import { compact } from 'es-toolkit'
import { useState, type ReactNode } from 'react'
import { VideoCard } from '@/components/addClip/VideoCard'
import { WrongVideoDialog } from '@/components/links/WrongVideoDialog'
import { Button, Icon, Row, Rows, ScrollingForm, Section, Text } from '@/components/ui'
import type { ShareMatch } from '@/lib/matchShare'

interface WhichClipProps {
  match: ShareMatch
  onChoose: (video: UnlinkedVideo) => void
  onOpenClip: (id: string) => void
  onNewClip: () => void
}

/** Offers the likeliest use of a shared link first. */
export function WhichClip({ match, onChoose, onOpenClip, onNewClip }: WhichClipProps): ReactNode {
  const { facts, title, candidates, linkedClip } = match
  const [videoToConfirm, setVideoToConfirm] = useState<UnlinkedVideo | null>(null)
  const shared = { ...facts, title }
  const foundClip = linkedClip?.video.isLinkAutomatic ? linkedClip : undefined
  const isUnrelated = !foundClip && candidates.every(({ seen }) => seemsAnotherVideo(seen, shared))

  function chooseOrAsk(video: UnlinkedVideo): void {
    if (seemsAnotherVideo(video.seen, shared)) setVideoToConfirm(video)
    else onChoose(video)
  }

  const newClip = (
    <Button
      label="New clip"
      icon="plus"
      variant={isUnrelated ? 'primary' : 'secondary'}
      onPress={onNewClip}
    />
  )

  return (
    <ScrollingForm footer={!isUnrelated && newClip}>
      <VideoCard {...shared} placeholder="The video you shared" />
      {isUnrelated && newClip}
      {foundClip && (
        <Rows>
          <Row
            icon="film"
            title={`Open your clip, ${formatRange(foundClip)}`}
            detail={AUTOMATIC_LINK.message}
            trailing={<Icon name="chevron-right" />}
            onPress={() => onOpenClip(foundClip.id)}
          />
        </Rows>
      )}
      {candidates.length > 0 && (
        <Section
          title={isUnrelated ? 'Or is it for one of these?' : 'Which clip is this link for?'}
        >
          <Text tone="quiet">These clips have no link yet.</Text>
          <Rows>
            {candidates.map((video) => (
              <Row
                key={video.id}
                title={videoTitle(video)}
                detail={describeVideo(video)}
                trailing={<Icon name="chevron-right" />}
                onPress={() => chooseOrAsk(video)}
              />
            ))}
          </Rows>
        </Section>
      )}
      {videoToConfirm && (
        <WrongVideoDialog
          seen={videoToConfirm.seen}
          linked={shared}
          confirm={() => onChoose(videoToConfirm)}
          cancel={() => setVideoToConfirm(null)}
        />
      )}
    </ScrollingForm>
  )
}

function describeVideo({ channel, clipCount, newestClipAt }: UnlinkedVideo): string {
  const age = formatDistanceToNow(newestClipAt, { addSuffix: true })
  // On one line, a right-to-left channel name would reorder the words beside it.
  return compact([`${countOf(clipCount, 'clip')} · ${age}`, channel]).join('\n')
}
