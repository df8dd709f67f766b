import { countOf } from '@cuepin/core'
import type { SkippedClip } from '@cuepin/hooks/reel'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Icon, Row, Rows, Section } from '@/components/ui'

const LATEST_SHOWN = 10

/** Why clips were left out. Each opens in the editor, where a link can be added or changed. */
export function SkippedClips({ clips }: { clips: SkippedClip[] }): ReactNode {
  if (clips.length === 0) return null
  return (
    <Section title={`${countOf(clips.length, 'clip')} skipped`}>
      <Rows>
        {clips.slice(-LATEST_SHOWN).map(({ id, name, reason }) => (
          <Row
            key={id}
            title={reason}
            detail={name}
            leading={<Icon name="alert-triangle" tone="warning" />}
            trailing={<Icon name="chevron-right" size={18} />}
            onPress={() => router.navigate(`/clip/${id}`)}
          />
        ))}
      </Rows>
    </Section>
  )
}
