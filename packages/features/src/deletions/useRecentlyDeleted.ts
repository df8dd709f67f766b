import type { DeletedClip } from '@cuepin/library'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { uniqBy } from 'es-toolkit'
import { useEffect, useState } from 'react'
import { useAccount, useIsOnline } from '../account/AccountProvider.tsx'
import type { PlatformActions } from '../platformActions.ts'
import { DELETE_ALL_FOR_GOOD, DELETE_FOR_GOOD } from './deletionWording.ts'

type Erasable = DeletedClip | 'all'

export interface RecentlyDeleted {
  status: 'offline' | 'loading' | 'failed' | 'empty' | 'ready'
  /** The last deleted first. */
  clips: DeletedClip[]
  error: unknown
  retry: () => void
  hasMore: boolean
  loadMore: () => void
  restore: (deleted: DeletedClip) => void
  askToErase: (what: Erasable) => void
  /** What `askToErase` has asked, until it is answered. */
  question: (typeof DELETE_FOR_GOOD & { confirm: () => void; cancel: () => void }) | null
}

/** Asks the server as soon as it is used, so use it only while the list is on screen. */
export function useRecentlyDeleted({
  showToast,
  showError
}: Pick<PlatformActions, 'showToast' | 'showError'>): RecentlyDeleted {
  const { library } = useAccount()
  const isOnline = useIsOnline()
  const [toErase, setToErase] = useState<Erasable | null>(null)

  // The list comes from the server, so this device's unsent deletions are pushed before it is read.
  const flushed = useQuery({
    queryKey: ['flushDeletions', isOnline],
    queryFn: () => library.sync.flush().then(() => true)
  })
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['deletedClips'],
    queryFn: ({ pageParam }) => library.deletedClips.page(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
    enabled: isOnline && flushed.isFetched
  })

  // A restore, or a deletion on another device, shows up as a change to the library.
  useEffect(() => library.subscribe(() => void refetch()), [library, refetch])

  // A deletion between the reads of two pages shifts the list, which puts one clip on both.
  const clips = uniqBy(data?.pages.flatMap((page) => page.clips) ?? [], ({ clip }) => clip.id)

  function status(): RecentlyDeleted['status'] {
    if (!isOnline) return 'offline'
    if (error) return 'failed'
    if (!data) return 'loading'
    return clips.length > 0 ? 'ready' : 'empty'
  }

  async function restore({ clip }: DeletedClip): Promise<void> {
    await library.clips.bringBack([clip])
    showToast('Clip restored')
  }

  async function erase(what: Erasable): Promise<void> {
    setToErase(null)
    if (what === 'all') await library.deletedClips.eraseAll()
    else await library.deletedClips.erase(what.clip.id)
    await refetch()
  }

  return {
    status: status(),
    clips,
    error,
    retry: () => void refetch(),
    hasMore: hasNextPage,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    restore: (deleted) => void restore(deleted).catch(showError),
    askToErase: setToErase,
    question: toErase && {
      ...(toErase === 'all' ? DELETE_ALL_FOR_GOOD : DELETE_FOR_GOOD),
      confirm: () => void erase(toErase).catch(showError),
      cancel: () => setToErase(null)
    }
  }
}
