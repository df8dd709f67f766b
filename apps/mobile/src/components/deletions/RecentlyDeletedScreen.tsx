import {
  DELETED_CLIPS_OFFLINE,
  HOW_LONG_CLIPS_STAY,
  NO_DELETED_CLIPS,
  RECENTLY_DELETED,
  useRecentlyDeleted,
  type RecentlyDeleted
} from '@cuepin/features/deletions'
import type { ReactNode } from 'react'
import {
  BackButton,
  BlankState,
  Button,
  ConfirmDialog,
  ErrorState,
  LoadingState,
  LongList,
  Page,
  showError,
  showToast,
  Text,
  TopBar
} from '@/components/ui'
import { DeletedClipRow } from './DeletedClipRow'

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
