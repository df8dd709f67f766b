import { useSettings } from '@cuepin/features'
import { captureExample, CLIP_LENGTH, PRE_ROLL } from '@cuepin/features/settings'
import type { ReactNode } from 'react'
import { ErrorState, LoadingState, Rows, Section, Text } from '@/components/ui'
import { BubbleRows } from './BubbleRows'
import { SecondsRow } from './SecondsRow'

export function CaptureSections(): ReactNode {
  const { data: settings, error, refetch } = useSettings()
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />
  if (!settings) return <LoadingState />
  const example = captureExample(settings)

  return (
    <>
      <Section title="Bubble">
        <BubbleRows settings={settings} />
      </Section>
      <Section title="New clips">
        <Rows>
          <SecondsRow icon="clock" setting={CLIP_LENGTH} seconds={settings.defaultLengthSec} />
          <SecondsRow icon="rewind" setting={PRE_ROLL} seconds={settings.preRollSec} />
        </Rows>
        <Text aria-live="polite" variant="meta" tone={example.missesMoment ? 'warning' : 'quiet'}>
          {example.text}
        </Text>
      </Section>
    </>
  )
}
