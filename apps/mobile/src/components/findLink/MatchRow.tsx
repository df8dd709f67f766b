import type { LinkMatch } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { IconButton, Text, Thumbnail } from '@/components/ui'

interface MatchRowProps {
  match: LinkMatch
  onChoose: () => void
  onWatch: () => void
}

export function MatchRow({ match, onChoose, onWatch }: MatchRowProps): ReactNode {
  return (
    <View className="flex-row items-center overflow-hidden rounded-lg border border-line bg-card">
      <Pressable
        role="button"
        className="flex-1 gap-2 py-3 pl-3 active:bg-raised"
        onPress={onChoose}
      >
        <View className="flex-row items-start gap-3">
          <Thumbnail video={match} lengthMs={match.durationMs} className="w-24" />
          <View className="flex-1 gap-0.5">
            {/* In full, since two parts of a series may differ only in their last word. */}
            <Text variant="label">{match.title}</Text>
            <Text variant="meta" tone="quiet" numberOfLines={1}>
              {match.channel}
            </Text>
          </View>
        </View>
        {match.likeness && (
          <Text variant="meta" tone="success" className="font-semibold">
            {match.likeness}
          </Text>
        )}
      </Pressable>
      <IconButton icon="external-link" tone="quiet" label="Check in YouTube" onPress={onWatch} />
    </View>
  )
}
