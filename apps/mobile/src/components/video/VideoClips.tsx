import type { Selection } from '@cuepin/features/selection'
import {
  clipHeading,
  NO_CLIPS_OF_VIDEO,
  useIsPlayerIn,
  type PositionStore
} from '@cuepin/features/videos'
import type { LibraryClip } from '@cuepin/library'
import { joinClasses } from '@cuepin/theme'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { ClipBadges } from '@/components/library/ClipBadges'
import { ClipMenu, ClipMenuButton } from '@/components/library/ClipMenu'
import {
  Checkmark,
  selectableRow,
  type SelectableRowProps
} from '@/components/library/selectableRow'
import { Button, Icon, LongList, Text } from '@/components/ui'
import type { VideoPlayer } from '@/hooks/useVideoPlayer'

interface VideoClipsProps {
  tabs: ReactNode
  clips: LibraryClip[]
  player: VideoPlayer
  selection: Selection
}

/** A video's clips in playing order. A tap plays one, or opens it if nothing can play. */
export function VideoClips({ tabs, clips, player, selection }: VideoClipsProps): ReactNode {
  const [menuClip, setMenuClip] = useState<LibraryClip | null>(null)

  function playOrOpen(clip: LibraryClip): void {
    if (player.canPlay) player.play(clip)
    else router.navigate(`/clip/${clip.id}`)
  }

  return (
    <>
      <View className="flex-row py-0.5 pl-gutter pr-3">
        {tabs}
        <Button
          label="Select"
          accessibilityLabel="Select clips"
          variant="plain"
          className="w-32 items-end"
          disabled={clips.length === 0 || selection.isActive}
          onPress={selection.start}
        />
      </View>
      <LongList
        testID="video-clips"
        data={clips}
        keyExtractor={({ id }) => id}
        renderItem={({ item: clip }) => (
          <VideoClipRow
            clip={clip}
            position={player.canPlay ? player.playback : null}
            onMenu={() => setMenuClip(clip)}
            {...selectableRow(selection, clip.id, () => playOrOpen(clip))}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="quiet" className="p-gutter text-center">
            {NO_CLIPS_OF_VIDEO}
          </Text>
        }
      />
      {menuClip && <ClipMenu clip={menuClip} leadsTo="editor" onClose={() => setMenuClip(null)} />}
    </>
  )
}

interface VideoClipRowProps extends SelectableRowProps {
  clip: LibraryClip
  /** Null if nothing can play. */
  position: PositionStore | null
  onMenu: () => void
}

function VideoClipRow({
  clip,
  position,
  isSelected,
  onMenu,
  ...presses
}: VideoClipRowProps): ReactNode {
  const heading = clipHeading(clip)
  const isSelecting = isSelected !== undefined

  return (
    <View
      className={joinClasses(
        'mx-gutter mb-1.5 flex-row items-center overflow-hidden rounded-lg border',
        isSelected ? 'border-accent bg-accent/10' : 'border-line bg-card'
      )}
    >
      <Pressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        className="flex-1 flex-row items-center gap-3 py-1.5 pl-3 active:bg-raised"
        {...presses}
      >
        {isSelecting ? (
          <Checkmark isOn={isSelected} />
        ) : (
          position && <PlayMark clip={clip} position={position} />
        )}
        <View className="flex-1 gap-0.5">
          <Text
            variant={heading.isNote ? 'label' : 'body'}
            tone={heading.isNote ? 'ink' : 'quiet'}
            numberOfLines={1}
          >
            {heading.text}
          </Text>
          <ClipBadges clip={clip} hidesLinkMissing />
        </View>
      </Pressable>
      {isSelecting ? <View className="w-3" /> : <ClipMenuButton clip={clip} onPress={onMenu} />}
    </View>
  )
}

/** Lights up while the player is within the clip. */
function PlayMark({ clip, position }: { clip: LibraryClip; position: PositionStore }): ReactNode {
  const isOn = useIsPlayerIn(position, clip)
  return (
    <View
      className={joinClasses(
        'h-6 w-6 items-center justify-center rounded-full pl-0.5',
        isOn ? 'bg-accent' : 'bg-raised'
      )}
    >
      <Icon name="play" size={12} tone={isOn ? 'onAccent' : 'quiet'} />
    </View>
  )
}
