import { clipLink, formatRange, videoTitle } from '@cuepin/core'
import type { Reel } from '@cuepin/hooks/reel'
import type { LibraryClip } from '@cuepin/library'
import { router, useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { ClipRow } from '@/components/library/ClipRow'
import { FormattedNote } from '@/components/note/FormattedNote'
import { PlayerFrame } from '@/components/player/PlayerFrame'
import { usePlayer } from '@/components/player/usePlayer'
import { Card, IconButton, Section, Text } from '@/components/ui'
import { ReelControls } from './ReelControls'
import { SkippedClips } from './SkippedClips'

export function ReelPlayer({ reel }: { reel: Reel }): ReactNode {
  const { clip, upNext } = reel
  const isFocused = useIsFocused()
  const player = usePlayer({ video: clip?.video, onClipEnded: reel.next, onRefused: reel.skip })

  const play = useEffectEvent(() => {
    if (!clip || !isFocused) return
    const { youtubeVideoId: videoId, startMs, endMs } = clip
    player.send({ type: 'playClip', videoId, startMs, endMs })
  })
  useEffect(() => play(), [player.isReady, isFocused, reel.turn, clip?.id])

  return (
    <>
      <View className="flex-1 gap-3 px-gutter landscape:flex-row">
        <View className="landscape:w-1/2">
          <PlayerFrame player={player} link={clip && clipLink(clip)} />
        </View>
        <ScrollView
          key={clip?.id}
          className="flex-1"
          contentContainerClassName="gap-section pb-6"
          showsVerticalScrollIndicator={false}
        >
          {clip && <NowPlaying clip={clip} />}
          {upNext.length > 0 && (
            <Section title="Up next">
              {upNext.map((next) => (
                <ClipRow key={next.id} clip={next} onPress={() => reel.jumpTo(next.id)} />
              ))}
            </Section>
          )}
          <SkippedClips clips={reel.skipped} />
        </ScrollView>
      </View>
      <ReelControls reel={reel} player={player} />
    </>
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
