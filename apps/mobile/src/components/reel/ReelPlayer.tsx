import { clipLink, formatRange, videoTitle } from '@cuepin/core'
import type { Reel } from '@cuepin/features/reel'
import type { LibraryClip } from '@cuepin/library'
import { isEqual } from 'es-toolkit'
import { router, useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { ClipRow } from '@/components/library/ClipRow'
import { FormattedNote } from '@/components/note/FormattedNote'
import { PlayerFrame } from '@/components/player/PlayerFrame'
import { Card, IconButton, Section, Text } from '@/components/ui'
import { usePlayer } from '@/hooks/usePlayer'
import { ReelControls, SideControls } from './ReelControls'
import { SkippedClips } from './SkippedClips'

export function ReelPlayer({
  reel,
  isFullScreen
}: {
  reel: Reel
  isFullScreen: boolean
}): ReactNode {
  const { clip } = reel
  const isFocused = useIsFocused()
  const player = usePlayer({ video: clip?.video, onClipEnded: reel.next, onRefused: reel.skip })
  const playable = clip && {
    videoId: clip.youtubeVideoId,
    startMs: clip.startMs,
    endMs: clip.endMs
  }
  const lastStarted = useRef<typeof playable>(null)

  function playFromStart(): void {
    if (!playable || !player.isReady) return
    lastStarted.current = playable
    player.send({ type: 'playClip', ...playable })
  }

  /** A clip that was trimmed in the editor meanwhile starts again, with its new times. */
  function play(): void {
    if (isEqual(playable, lastStarted.current)) player.send({ type: 'resume' })
    else playFromStart()
  }

  // Coming back from the editor changes none of the effect's values, so the reel stays paused then.
  const playIfFocused = useEffectEvent(() => {
    if (isFocused) playFromStart()
  })
  useEffect(() => playIfFocused(), [player.isReady, reel.playCount, clip?.id])

  const controls = { reel, player, onPlay: play }
  // The player keeps its place in the tree, so turning the phone does not load the video again.
  return (
    <View className={isFullScreen ? 'flex-1 flex-row' : 'flex-1'}>
      <View className={isFullScreen ? 'flex-1' : 'px-gutter pb-3'}>
        <PlayerFrame player={player} link={clip && clipLink(clip)} fillsParent={isFullScreen} />
      </View>
      {isFullScreen ? (
        <>
          {isFocused && <StatusBar hidden />}
          <SideControls {...controls} />
        </>
      ) : (
        <>
          <BelowPlayer key={clip?.id} reel={reel} />
          <ReelControls {...controls} />
        </>
      )}
    </View>
  )
}

function BelowPlayer({ reel: { clip, upNext, skipped, jumpTo } }: { reel: Reel }): ReactNode {
  return (
    <ScrollView className="flex-1" contentContainerClassName="gap-section px-gutter pb-6">
      {clip && <NowPlaying clip={clip} />}
      {upNext.length > 0 && (
        <Section title="Up next">
          {upNext.map((next) => (
            <ClipRow key={next.id} clip={next} onPress={() => jumpTo(next.id)} />
          ))}
        </Section>
      )}
      <SkippedClips clips={skipped} />
    </ScrollView>
  )
}

function NowPlaying({ clip }: { clip: LibraryClip }): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row items-start gap-1">
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="section" numberOfLines={2}>
            {videoTitle(clip.video)}
          </Text>
          <View className="flex-row gap-2">
            <Text variant="label" tone="accentSoft" tabular>
              {formatRange(clip)}
            </Text>
            <Text tone="quiet" numberOfLines={1} className="flex-1">
              {clip.video.channel}
            </Text>
          </View>
        </View>
        <IconButton
          icon="edit-2"
          label="Edit this clip"
          tone="quiet"
          onPress={() => router.navigate(`/clip/${clip.id}`)}
        />
      </View>
      {clip.note !== '' && (
        <Card>
          <FormattedNote note={clip.note} />
        </Card>
      )}
    </View>
  )
}
