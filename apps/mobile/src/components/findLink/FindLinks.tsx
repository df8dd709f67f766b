import { countOf } from '@cuepin/core'
import { useMissingLinks, type MissingLinks } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import {
  BackButton,
  BlankState,
  Button,
  ErrorState,
  goBack,
  LoadingState,
  Page,
  ScrollingForm,
  Section,
  TopBar
} from '@/components/ui'
import { LinkMatches, WantedVideo } from './LinkMatches'

export function FindLinks(): ReactNode {
  const walk = useMissingLinks()
  return (
    <Page>
      <TopBar title="Find links" subtitle={walk.label ?? undefined} leading={<BackButton />}>
        {walk.current && <Button label="Skip" variant="plain" onPress={walk.skip} />}
      </TopBar>
      <Step {...walk} />
    </Page>
  )
}

function Step({ isLoading, error, retry, label, current }: MissingLinks): ReactNode {
  if (isLoading) return <LoadingState />
  if (error) return <ErrorState error={error} onRetry={retry} />
  if (!current) {
    return (
      <BlankState
        icon="check"
        title={label ? 'That was the last one' : 'All linked'}
        message={
          label
            ? 'You can link the skipped videos later.'
            : 'Every clip can now be played and cited.'
        }
        action={{ label: 'Back to Library', onPress: goBack }}
      />
    )
  }

  return (
    <ScrollingForm key={current.id}>
      <Section title={`Video with ${countOf(current.clipCount, 'clip')}`}>
        <WantedVideo video={current} />
      </Section>
      <Section title="Which video is it?">
        <LinkMatches video={current} />
      </Section>
    </ScrollingForm>
  )
}
