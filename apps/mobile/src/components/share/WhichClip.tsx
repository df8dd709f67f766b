import { countOf, videoTitle } from '@cuepin/core'
import type { UnlinkedVideo } from '@cuepin/library'
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow'
import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { VideoCard } from '@/components/addClip/VideoCard'
import { Button, Icon, Row, Rows, ScrollingForm, Section, Text } from '@/components/ui'
import type { Placement } from './placeShare'

interface WhichClipProps {
  placement: Placement
  onChoose: (video: UnlinkedVideo) => void
  onNewClip: () => void
}

export function WhichClip({ placement, onChoose, onNewClip }: WhichClipProps): ReactNode {
  const { link, title, channel, candidates } = placement
  return (
    <ScrollingForm
      footer={<Button label="New clip" icon="plus" variant="secondary" onPress={onNewClip} />}
    >
      <VideoCard
        youtubeVideoId={link.videoId}
        title={title}
        channel={channel}
        placeholder="The video you shared"
      />
      <Section title="Which clip is this link for?">
        <Text tone="quiet">These clips have no link yet.</Text>
        <Rows>
          {candidates.map((video) => (
            <Row
              key={video.id}
              title={videoTitle(video)}
              detail={describe(video)}
              trailing={<Icon name="chevron-right" />}
              onPress={() => onChoose(video)}
            />
          ))}
        </Rows>
      </Section>
    </ScrollingForm>
  )
}

function describe({ channel, clipCount, newestClipAt }: UnlinkedVideo): string {
  const age = formatDistanceToNow(newestClipAt, { addSuffix: true })
  return compact([channel, countOf(clipCount, 'clip'), age]).join(' · ')
}
