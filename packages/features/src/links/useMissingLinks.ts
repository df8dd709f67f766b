import { countOf } from '@cuepin/core'
import type { UnlinkedVideo } from '@cuepin/library'
import { useState } from 'react'
import { useVideosWithoutLink } from '../library/useLibraryQuery.ts'

export interface MissingLinks {
  isLoading: boolean
  error: Error | null
  retry: () => void
  /** "3 videos need a link", or null when none does. */
  label: string | null
  /** The video to ask about. Linking or skipping it brings the next, until there is none. */
  current: UnlinkedVideo | undefined
  skip: () => void
}

/** Walks through the videos that have no link. */
export function useMissingLinks(): MissingLinks {
  const { data: videos = [], isLoading, error, refetch } = useVideosWithoutLink()
  const [skippedIds, setSkippedIds] = useState<string[]>([])
  const current = videos.find(({ id }) => !skippedIds.includes(id))
  const needing = countOf(videos.length, 'video needs', 'videos need')

  return {
    isLoading,
    error,
    retry: () => void refetch(),
    label: videos.length > 0 ? `${needing} a link` : null,
    current,
    skip: () => {
      if (current) setSkippedIds([...skippedIds, current.id])
    }
  }
}
