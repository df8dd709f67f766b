import { useTagSuggestions, type TagSuggestion } from '@cuepin/features'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Chip } from '@/components/ui/Chip'

interface TagSuggestionsProps {
  beforeCaret: string
  onPick: (suggestion: TagSuggestion) => void
}

/** Shares a row with a field or a toolbar, so it needs no height that the keyboard may have taken. */
export function TagSuggestions({ beforeCaret, onPick }: TagSuggestionsProps): ReactNode {
  const suggestions = useTagSuggestions(beforeCaret)
  if (suggestions.length === 0) return null

  return (
    <View className="max-w-[60%]">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 pl-1.5"
      >
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.label}
            label={suggestion.label}
            accessibilityLabel={`Add ${suggestion.label}`}
            onPress={() => onPick(suggestion)}
          />
        ))}
      </ScrollView>
    </View>
  )
}
