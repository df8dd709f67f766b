import {
  EDGE_LINE_ACTIONS,
  TRIM_BY_WORDS,
  useEdgeLines,
  type ClipForm,
  type EdgeLine
} from '@cuepin/features/editor'
import { joinClasses } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, Section, Text } from '@/components/ui'
import { haptics } from '@/lib/haptics'

/** The lines at the clip's edges. A tap takes one in, or leaves it out. */
export function TrimByWords({ form }: { form: ClipForm }): ReactNode {
  const edges = useEdgeLines(form)
  if (!edges) return null

  function renderLine(line: EdgeLine): ReactNode {
    function toggle(): void {
      haptics.tick()
      if (line.toggled) form.rangeFields.set(line.toggled)
    }
    return <Line key={line.startMs} line={line} onPress={toggle} />
  }

  return (
    <Section title={TRIM_BY_WORDS.title}>
      <View className="overflow-hidden rounded-lg border border-line">
        {edges.atStart.map(renderLine)}
        {edges.betweenCount > 0 && (
          <View className="border-l-4 border-accent bg-card px-3">
            <Text variant="meta" tone="quiet">
              {TRIM_BY_WORDS.between(edges.betweenCount)}
            </Text>
          </View>
        )}
        {edges.atEnd.map(renderLine)}
      </View>
    </Section>
  )
}

const BORDERS: Record<EdgeLine['state'], string> = {
  outside: 'border-transparent bg-page',
  cut: 'border-warning bg-card',
  inside: 'border-accent bg-card'
}

function Line({
  line: { text, state, toggled },
  onPress
}: {
  line: EdgeLine
  onPress: () => void
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${EDGE_LINE_ACTIONS[state]}: ${text}`}
      disabled={!toggled}
      className={joinClasses(
        'min-h-control flex-row items-center gap-2 border-l-4 px-3 py-1 active:bg-raised',
        BORDERS[state]
      )}
      onPress={onPress}
    >
      <Text tone={state === 'outside' ? 'quiet' : 'ink'} className="flex-1">
        {text}
      </Text>
      {state === 'cut' && (
        <Text variant="badge" tone="warning">
          {TRIM_BY_WORDS.cut}
        </Text>
      )}
      {toggled && (
        <Icon
          name={state === 'inside' ? 'minus-circle' : 'plus-circle'}
          tone={state === 'inside' ? 'quiet' : 'accent'}
        />
      )}
    </Pressable>
  )
}
