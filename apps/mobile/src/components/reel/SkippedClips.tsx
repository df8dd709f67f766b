import { useSkippedClips, type SkippedClip } from '@cuepin/features/reel'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Button, Icon, Row, Rows, Section } from '@/components/ui'

/** Why clips were left out. Each opens in the editor, where a link can be added or changed. */
export function SkippedClips({ clips }: { clips: SkippedClip[] }): ReactNode {
  const { title, rows, showMore } = useSkippedClips(clips)
  if (rows.length === 0) return null
  return (
    <Section title={title}>
      <Rows>
        {rows.map(({ id, name, reason }) => (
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
      {showMore && <Button label="Show more" variant="secondary" onPress={showMore} />}
    </Section>
  )
}
