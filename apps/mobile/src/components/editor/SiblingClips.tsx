import { formatRange, noteText, onOneLine, type Clip } from '@cuepin/core'
import { useLibraryQuery } from '@cuepin/hooks'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Pressable } from 'react-native'
import { Button, Icon, Rows, Section, Text } from '@/components/ui'

const SHOWN_AT_FIRST = 8

/** The other clips of the same video, by their starts. */
export function SiblingClips({ clip: { id, videoId } }: { clip: Clip }): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST)
  const { data = [] } = useLibraryQuery(['clipsOfVideo', videoId], ({ clips }) =>
    clips.list({ videoId, sort: 'title' })
  )
  const others = data.filter((other) => other.id !== id)
  if (others.length === 0) return null

  return (
    <Section title="More from this video">
      <Rows>
        {others.slice(0, shown).map((other) => (
          <Pressable
            key={other.id}
            role="button"
            className="min-h-tab flex-row items-center gap-3 border-t border-line px-card active:bg-raised"
            onPress={() => router.replace(`/clip/${other.id}`)}
          >
            <Text variant="label" tone="accentSoft" tabular>
              {formatRange(other)}
            </Text>
            <Text tone="quiet" numberOfLines={1} className="flex-1">
              {onOneLine(noteText(other.note))}
            </Text>
            <Icon name="chevron-right" size={18} />
          </Pressable>
        ))}
      </Rows>
      {others.length > shown && (
        <Button label="Show more" variant="plain" onPress={() => setShown(shown * 2)} />
      )}
    </Section>
  )
}
