import { colors, radii, spacing } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Searchbar } from 'react-native-paper'

interface SearchFieldProps {
  label?: string
  search: string
  onChange: (search: string) => void
}

export function SearchField({
  label = 'Search clips',
  search,
  onChange
}: SearchFieldProps): ReactNode {
  return (
    <View className="px-gutter">
      <Searchbar
        aria-label={label}
        placeholder={label}
        icon="search"
        clearIcon="x"
        searchAccessibilityLabel="Search"
        clearAccessibilityLabel="Clear search"
        autoCapitalize="none"
        autoCorrect={false}
        value={search}
        onChangeText={onChange}
        placeholderTextColor={colors.quiet}
        inputStyle={{ minHeight: spacing.control, color: colors.ink, paddingLeft: 0 }}
        style={{
          height: spacing.control,
          borderRadius: radii.lg,
          borderWidth: 1,
          borderColor: colors.line,
          backgroundColor: colors.card
        }}
      />
    </View>
  )
}
