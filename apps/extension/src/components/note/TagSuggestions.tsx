import { useTagSuggestions, type TagSuggestion } from '@cuepin/features'
import type { ReactNode } from 'react'

interface TagSuggestionsProps {
  beforeCaret: string
  onPick: (suggestion: TagSuggestion) => void
}

/** Hangs under a field, where Tab reaches it next. Their parent needs `group relative`. */
export function TagSuggestions({ beforeCaret, onPick }: TagSuggestionsProps): ReactNode {
  const suggestions = useTagSuggestions(beforeCaret)
  if (suggestions.length === 0) return null

  return (
    <div
      role="group"
      aria-label="Known tags"
      className="absolute inset-x-0 top-full z-10 mt-1 hidden gap-1.5 overflow-x-auto rounded-md border bg-raised p-1.5 group-focus-within:flex"
    >
      {suggestions.map((suggestion) => (
        <button
          key={suggestion.label}
          type="button"
          className="users-text h-8 max-w-44 shrink-0 truncate rounded-md border bg-card px-3 text-meta font-semibold hover:bg-line"
          onClick={() => onPick(suggestion)}
        >
          {suggestion.label}
        </button>
      ))}
    </div>
  )
}
