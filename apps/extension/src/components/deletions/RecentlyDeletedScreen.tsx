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
import { CloudOff, LoaderCircle, RotateCcw, Trash2 } from 'lucide-react'
import type { ReactNode } from 'react'
import { useNavigate } from 'react-router'
import {
  BlankState,
  Button,
  ConfirmDialog,
  ErrorState,
  IconButton,
  Screen,
  showError,
  showToast,
  Thumbnail
} from '@/components/ui'

export function RecentlyDeletedScreen(): ReactNode {
  const navigate = useNavigate()
  const list = useRecentlyDeleted({ showToast, showError })
  const { question } = list

  return (
    <Screen
      title={RECENTLY_DELETED.title}
      onBack={() => void navigate('/settings')}
      actions={
        list.status === 'ready' && (
          <Button variant="danger" onClick={() => list.askToErase('all')}>
            Delete all
          </Button>
        )
      }
    >
      <DeletedClips list={list} />
      {question && <ConfirmDialog {...question} />}
    </Screen>
  )
}

function DeletedClips({ list }: { list: RecentlyDeleted }): ReactNode {
  if (list.status === 'offline') return <BlankState icon={CloudOff} {...DELETED_CLIPS_OFFLINE} />
  if (list.status === 'failed') return <ErrorState error={list.error} onRetry={list.retry} />
  if (list.status === 'empty') return <BlankState icon={Trash2} {...NO_DELETED_CLIPS} />
  if (list.status === 'loading') {
    return <LoaderCircle aria-label="Loading" className="mx-auto my-10 animate-spin text-accent" />
  }

  return (
    <div className="flex flex-col gap-2.5">
      <p className="text-quiet">{HOW_LONG_CLIPS_STAY}</p>
      <ul aria-label="Deleted clips" className="flex flex-col gap-2">
        {list.clips.map((deleted) => (
          <DeletedClipRow key={deleted.clip.id} deleted={deleted} list={list} />
        ))}
      </ul>
      {list.hasMore && <Button onClick={list.loadMore}>Show more</Button>}
    </div>
  )
}

interface DeletedClipRowProps {
  deleted: DeletedClip
  list: RecentlyDeleted
}

function DeletedClipRow({ deleted, list }: DeletedClipRowProps): ReactNode {
  const { clip, video } = deleted
  const { title, range, note, timeLeft, restoreLabel, eraseLabel } = describeDeletedClip(deleted)

  return (
    <li className="flex flex-col gap-2 rounded-lg border bg-card p-3 pb-1.5">
      <div className="flex items-start gap-3">
        <Thumbnail video={video} lengthMs={clip.endMs - clip.startMs} />
        <div className="flex min-w-0 flex-col gap-0.5">
          <p className="users-text line-clamp-2 font-semibold leading-snug">{title}</p>
          <p className="text-meta font-semibold tabular-nums text-accentSoft">{range}</p>
        </div>
      </div>
      {note && <p className="users-text line-clamp-2 text-quiet">{note}</p>}
      <div className="-mr-1.5 flex items-center">
        <p className="flex-1 text-meta text-quiet">{timeLeft}</p>
        <Button
          variant="plain"
          icon={RotateCcw}
          aria-label={restoreLabel}
          onClick={() => list.restore(deleted)}
        >
          Restore
        </Button>
        <IconButton icon={Trash2} label={eraseLabel} onClick={() => list.askToErase(deleted)} />
      </div>
    </li>
  )
}
