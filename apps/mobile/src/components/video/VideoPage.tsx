import { videoTitle, watchLink, type ShownVideo } from '@cuepin/core'
import { reelRoute } from '@cuepin/features/reel'
import { useSelection } from '@cuepin/features/selection'
import {
  clipsOfVideo,
  useAddToVideo,
  videoFactsLine,
  videoTabs,
  type VideoView,
  type VideoWithClips
} from '@cuepin/features/videos'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { SelectionActions, SelectionTopBar } from '@/components/library/SelectionControls'
import { AddLinkBanner } from '@/components/links/MissingLink'
import { PlayerLayout } from '@/components/player/PlayerLayout'
import { BackButton, Button, Page, showError, showUndo, Tabs, Text, TopBar } from '@/components/ui'
import { useVideoPlayer, type VideoPlayer } from '@/hooks/useVideoPlayer'
import { haptics } from '@/lib/haptics'
import { Timeline } from './Timeline'
import { TranscriptTab } from './TranscriptTab'
import { VideoClips } from './VideoClips'
import { VideoMenu } from './VideoMenu'

/** On a shorter screen the title goes in the top bar, which leaves room for another clip. */
const TALL_SCREEN = 760

export function VideoPage(page: VideoWithClips): ReactNode {
  const { video, clips } = page
  const { width, height } = useWindowDimensions()
  const [view, setView] = useState<VideoView>('clips')
  const player = useVideoPlayer(video, clips[0]?.startMs ?? 0)
  const selection = useSelection(clipsOfVideo(video.id))
  const isTall = height >= TALL_SCREEN
  const isLandscape = width > height

  const actions = video.youtubeVideoId && <Actions {...page} player={player} />
  const tabs = (
    <Tabs className="flex-1" tabs={videoTabs(clips.length)} chosen={view} onChange={setView} />
  )

  return (
    <Page>
      {selection.isActive ? (
        <SelectionTopBar selection={selection} />
      ) : (
        <TopBar
          title={isTall ? 'Video' : videoTitle(video)}
          subtitle={isTall ? undefined : videoFactsLine(video)}
          leading={<BackButton />}
        >
          {isLandscape && actions && <View className="ml-3 w-64">{actions}</View>}
          <VideoMenu {...page} />
        </TopBar>
      )}
      <PlayerLayout
        player={player}
        link={video.youtubeVideoId && watchLink(video.youtubeVideoId)}
        controls={<Timeline {...page} player={player} />}
      >
        <View className="gap-2.5 px-gutter">
          {isTall && <Heading video={video} />}
          {!isLandscape && actions}
          {!video.youtubeVideoId && clips[0] && <AddLinkBanner clip={clips[0]} />}
        </View>
        {view === 'clips' ? (
          <VideoClips tabs={tabs} clips={clips} player={player} selection={selection} />
        ) : (
          <TranscriptTab tabs={tabs} {...page} player={player} />
        )}
      </PlayerLayout>
      <SelectionActions selection={selection} />
    </Page>
  )
}

function Heading({ video }: { video: ShownVideo }): ReactNode {
  return (
    <View className="gap-0.5">
      <Text role="heading" variant="section" numberOfLines={2}>
        {videoTitle(video)}
      </Text>
      <Text variant="meta" tone="quiet" numberOfLines={1}>
        {videoFactsLine(video)}
      </Text>
    </View>
  )
}

function Actions({ video, clips, player }: VideoWithClips & { player: VideoPlayer }): ReactNode {
  const { clipAt } = useAddToVideo(video, showUndo)

  function clipHere(): void {
    clipAt(player.playback.getState().positionMs).then(haptics.confirm, showError)
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label="Clip here"
        icon="plus"
        className="flex-1"
        disabled={!player.isReady}
        onPress={clipHere}
      />
      <Button
        label="Play all"
        icon="play"
        variant="secondary"
        className="flex-1"
        disabled={clips.length === 0}
        onPress={() => router.navigate(reelRoute(clipsOfVideo(video.id)))}
      />
    </View>
  )
}
