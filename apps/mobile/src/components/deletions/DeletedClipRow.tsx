import { describeDeletedClip } from '@cuepin/features/deletions'
import type { DeletedClip } from '@cuepin/library'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Button, IconButton, Text, Thumbnail } from '@/components/ui'

interface DeletedClipRowProps {
  deleted: DeletedClip
  onRestore: () => void
  onErase: () => void
}

export function DeletedClipRow({ deleted, onRestore, onErase }: DeletedClipRowProps): ReactNode {
  const { clip, video } = deleted
  const { title, range, note, timeLeft, restoreLabel, eraseLabel } = describeDeletedClip(deleted)

  return (
    <View className="mx-gutter mb-2.5 rounded-lg border border-line bg-card">
      <View accessible className="gap-2 px-3 pt-3">
        <View className="flex-row items-start gap-3">
          <Thumbnail video={video} lengthMs={clip.endMs - clip.startMs} />
          <View className="flex-1 gap-1">
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="meta" tone="accentSoft" tabular>
              {range}
            </Text>
          </View>
        </View>
        {note !== '' && (
          <Text tone="quiet" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      <View className="flex-row items-center pl-3">
        <Text variant="meta" tone="quiet" className="flex-1">
          {timeLeft}
        </Text>
        <Button
          label="Restore"
          icon="rotate-ccw"
          variant="plain"
          accessibilityLabel={restoreLabel}
          onPress={onRestore}
        />
        <IconButton icon="trash-2" tone="danger" label={eraseLabel} onPress={onErase} />
      </View>
    </View>
  )
}
