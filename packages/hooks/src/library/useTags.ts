import { suggestTags, unfinishedTag } from '@cuepin/core'
import type { UseQueryResult } from '@tanstack/react-query'
import { useLibraryQuery } from './useLibraryQuery.ts'

export function useTags(isNeeded = true): UseQueryResult<string[]> {
  return useLibraryQuery(['tags'], ({ clips }) => clips.tags(), { enabled: isNeeded })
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
