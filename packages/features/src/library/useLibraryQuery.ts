import type { Settings } from '@cuepin/core'
import type { CountedBoard, Library, LibraryClip, UnlinkedVideo } from '@cuepin/library'
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'

/** For a result of thousands of rows, where comparing each with the last read would freeze the app. */
export const LONG_RESULT = { structuralSharing: false }

/** Reads from the library, and again after each change. The key names the read and its inputs. */
export function useLibraryQuery<Result>(
  key: readonly unknown[],
  read: (library: Library) => Promise<Result>,
  options?: Pick<UseQueryOptions<Result>, 'placeholderData' | 'structuralSharing'>
): UseQueryResult<Result> {
  const { library } = useAccount()
  return useQuery({
    queryKey: ['library', ...key],
    queryFn: () => read(library),
    staleTime: Infinity,
    ...options
  })
}

export function useClip(id: string): UseQueryResult<LibraryClip | null> {
  return useLibraryQuery(['clip', id], (library) => library.clips.get(id))
}

export function useBoards(): UseQueryResult<CountedBoard[]> {
  return useLibraryQuery(['boards'], (library) => library.boards.list())
}

export function useSettings(): UseQueryResult<Settings> {
  return useLibraryQuery(['settings'], (library) => library.settings.get())
}

export function useVideosWithoutLink(): UseQueryResult<UnlinkedVideo[]> {
  return useLibraryQuery(['videosWithoutLink'], (library) => library.videos.withoutLink())
}
