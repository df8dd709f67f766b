import { suggestTags, unfinishedTag } from '@cuepin/core'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'

export function useTags(isNeeded = true): UseQueryResult<string[]> {
  const { library } = useAccount()
  // Reading tags brings the search index up to date, which would slow a long pull.
  const areClipsArriving = useStore(
    library.sync.status,
    ({ phase, receivedClips }) => phase === 'syncing' && receivedClips > 0
  )

  return useQuery({
    queryKey: ['tags'],
    queryFn: () => library.clips.tags(),
    enabled: isNeeded && !areClipsArriving,
    staleTime: Infinity
  })
}

export interface TagSuggestion {
  /** "#exam". */
  label: string
  /** Taking the suggestion replaces this many code units before the caret with `text`. */
  replacedLength: number
  text: string
}

/** The known tags that fit, while the caret stands at the end of an unfinished one. */
export function useTagSuggestions(beforeCaret: string): TagSuggestion[] {
  const unfinished = unfinishedTag(beforeCaret)
  const { data: known = [] } = useTags(unfinished !== null)
  if (unfinished === null) return []

  return suggestTags(known, unfinished).map((name) => ({
    label: `#${name}`,
    replacedLength: unfinished.length,
    text: `#${name} `
  }))
}

/** A plain field's text once the suggestion is taken. */
export function withSuggestion(typed: string, caret: number, suggestion: TagSuggestion): string {
  return typed.slice(0, caret - suggestion.replacedLength) + suggestion.text + typed.slice(caret)
}
