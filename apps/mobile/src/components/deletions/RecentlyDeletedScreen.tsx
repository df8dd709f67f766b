import {
  DELETED_CLIPS_OFFLINE,
  describeDeletedClip,
  HOW_LONG_CLIPS_STAY,
  NO_DELETED_CLIPS,
  RECENTLY_DELETED,
  useRecentlyDeleted,
  type RecentlyDeleted
} from '@cuepin/features/deletions'
import type { DeletedClip } from '@cuepin/library'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import {
  BackButton,
  BlankState,
  Button,
  ConfirmDialog,
  ErrorState,
  IconButton,
  LoadingState,
  LongList,
  Page,
  showError,
  showToast,
  Text,
  Thumbnail,
  TopBar
} from '@/components/ui'

export function RecentlyDeletedScreen(): ReactNode {
  const list = useRecentlyDeleted({ showToast, showError })
  const { question } = list

  return (
    <Page>
      <TopBar title={RECENTLY_DELETED.title} leading={<BackButton />}>
        {list.status === 'ready' && (
          <Button label="Delete all" variant="plainDanger" onPress={() => list.askToErase('all')} />
        )}
      </TopBar>
      <DeletedClips list={list} />
      {question && (
        <ConfirmDialog
          isOpen
          title={question.title}
          message={question.message}
          actions={[{ label: question.confirmLabel, variant: 'danger', onPress: question.confirm }]}
          onCancel={question.cancel}
        />
      )}
    </Page>
  )
}

function DeletedClips({ list }: { list: RecentlyDeleted }): ReactNode {
  if (list.status === 'offline') return <BlankState icon="cloud-off" {...DELETED_CLIPS_OFFLINE} />
  if (list.status === 'loading') return <LoadingState />
  if (list.status === 'failed') return <ErrorState error={list.error} onRetry={list.retry} />
  if (list.status === 'empty') return <BlankState icon="trash-2" {...NO_DELETED_CLIPS} />

  return (
    <LongList
      data={list.clips}
      keyExtractor={({ clip }) => clip.id}
      renderItem={({ item }) => (
        <DeletedClipRow
          deleted={item}
          onRestore={() => list.restore(item)}
          onErase={() => list.askToErase(item)}
        />
      )}
      ListHeaderComponent={
        <Text tone="quiet" className="px-gutter pb-3">
          {HOW_LONG_CLIPS_STAY}
        </Text>
      }
      onEndReached={list.loadMore}
    />
  )
}

interface DeletedClipRowProps {
  deleted: DeletedClip
  onRestore: () => void
  onErase: () => void
}

function DeletedClipRow({ deleted, onRestore, onErase }: DeletedClipRowProps): ReactNode {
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
