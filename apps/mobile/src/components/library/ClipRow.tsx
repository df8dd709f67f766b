import { matchingWords, noteText, onOneLine, videoTitle } from '@cuepin/core'
import type { LibraryClip } from '@cuepin/library'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, MarkedText, Text, Thumbnail } from '@/components/ui'
import { ClipBadges } from './ClipBadges'

interface ClipRowProps {
  clip: LibraryClip
  onPress: () => void
  onLongPress?: () => void
  /** The search that found the clip, whose matching words then take the note's place. */
  search?: string
  /** Given only while clips are being selected, which makes the row a checkbox. */
  isSelected?: boolean
}

export function ClipRow({ clip, search = '', isSelected, ...presses }: ClipRowProps): ReactNode {
  const { video } = clip
  const isSelecting = isSelected !== undefined

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      className={joinClasses(
        'gap-2 rounded-lg border p-3 active:bg-raised',
        isSelected ? 'border-accent bg-accent/10' : 'border-line bg-card'
      )}
      {...presses}
    >
      <View className="flex-row items-start gap-3">
        <Thumbnail video={video} lengthMs={clip.endMs - clip.startMs} />
        {isSelecting && <Tick isOn={isSelected} />}
        <View className="flex-1 gap-1">
          <Text variant="label" numberOfLines={2}>
            {videoTitle(video)}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {video.channel}
          </Text>
        </View>
      </View>
      <Excerpt clip={clip} search={search} />
      <ClipBadges clip={clip} />
    </Pressable>
  )
}

function Tick({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <View
      className={joinClasses(
        'absolute left-1 top-1 h-6 w-6 items-center justify-center rounded-full border-2',
        isOn ? 'border-accent bg-accent' : 'border-ink bg-page/60'
      )}
    >
      {isOn && <Icon name="check" size={16} tone="onAccent" />}
    </View>
  )
}

function Excerpt({ clip, search }: { clip: LibraryClip; search: string }): ReactNode {
  const words = matchingWords(clip, search)
  if (words) {
    return (
      <Text tone="quiet" numberOfLines={2}>
        {words.source}: <MarkedText text={words.text} search={search} />
      </Text>
    )
  }

  const note = onOneLine(noteText(clip.note))
  if (!note) return null
  return (
    <Text tone="quiet" numberOfLines={1}>
      {note}
    </Text>
  )
}
