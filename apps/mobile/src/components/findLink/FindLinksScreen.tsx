import { countOf } from '@cuepin/core'
import { LIST_LABELS } from '@cuepin/features'
import { FIND_LINK, useMissingLinks, type MissingLinks } from '@cuepin/features/links'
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

const ALL_LINKED = { title: 'All linked', message: 'Every clip can now be played and cited.' }
const SOME_SKIPPED = {
  title: 'That was the last one',
  message: 'You can link the skipped videos later.'
}

export function FindLinksScreen(): ReactNode {
  const missingLinks = useMissingLinks()
  return (
    <Page>
      <TopBar
        title="Find links"
        subtitle={missingLinks.label ?? undefined}
        leading={<BackButton />}
      >
        {missingLinks.current && (
          <Button label="Skip" variant="plain" onPress={missingLinks.skip} />
        )}
      </TopBar>
      <CurrentVideo {...missingLinks} />
    </Page>
  )
}

function CurrentVideo({ isLoading, error, retry, label, current }: MissingLinks): ReactNode {
  if (isLoading) return <LoadingState />
  if (error) return <ErrorState error={error} onRetry={retry} />
  if (!current) {
    // The label counts the videos that still have no link, which by now are the skipped ones.
    const ending = label ? SOME_SKIPPED : ALL_LINKED
    return (
      <BlankState
        icon="check"
        {...ending}
        action={{ label: LIST_LABELS.backToLibrary, onPress: goBack }}
      />
    )
  }

  return (
    <ScrollingForm key={current.id}>
      <Section title={`Video with ${countOf(current.clipCount, 'clip')}`}>
        <WantedVideo video={current} />
      </Section>
      <Section title={FIND_LINK.title}>
        <LinkMatches video={current} />
      </Section>
    </ScrollingForm>
  )
}
