import type { FullClip } from '@cuepin/core'
import { useSummary, WHAT_A_SUMMARY_SENDS, type SummaryStatus } from '@cuepin/features/summaries'
import { PASTE_WORDS } from '@cuepin/features/transcripts'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Banner, Button, Card, Section, Text, type Tone } from '@/components/ui'
import { ConsentDialog } from '@/components/youtube/Consent'
import { WordsSheet } from './WordsSheet'

const STATUS_TONES: Record<SummaryStatus, Tone> = {
  none: 'quiet',
  requested: 'accentSoft',
  ready: 'success',
  outOfDate: 'warning',
  failed: 'danger'
}

interface SummarySectionProps {
  clip: FullClip
  hasUnsavedTimes?: boolean
}

export function SummarySection({ clip, hasUnsavedTimes }: SummarySectionProps): ReactNode {
  const summary = useSummary(clip, hasUnsavedTimes)
  const [isPasting, setIsPasting] = useState(false)
  if (summary.notSetUp) {
    return (
      <Text variant="meta" tone="quiet">
        {summary.notSetUp}
      </Text>
    )
  }

  const status = (
    <Text
      aria-live="polite"
      variant="meta"
      tone={STATUS_TONES[summary.status]}
      className="font-semibold"
    >
      {summary.statusLabel}
    </Text>
  )

  return (
    <Section title="Summary" trailing={status}>
      <Card>
        {summary.text ? <Text selectable>{summary.text}</Text> : null}
        <Text variant="meta" tone="quiet">
          {summary.byline ?? WHAT_A_SUMMARY_SENDS}
        </Text>
        {summary.problem && <Banner icon="alert-circle" tone="danger" message={summary.problem} />}
        <View className="flex-row items-center gap-3">
          {summary.needsPastedWords ? (
            <Button
              label={PASTE_WORDS}
              icon="clipboard"
              variant="secondary"
              onPress={() => setIsPasting(true)}
            />
          ) : (
            <Button
              label={summary.buttonLabel}
              icon={summary.status === 'none' ? 'zap' : 'refresh-cw'}
              variant="secondary"
              loading={summary.status === 'requested'}
              disabled={!summary.canSummarize}
              onPress={summary.summarize}
            />
          )}
          <Text aria-live="polite" variant="meta" tone="quiet" className="flex-1 text-right">
            {summary.hint}
          </Text>
        </View>
      </Card>
      <ConsentDialog question={summary.question} />
      <WordsSheet
        clipId={clip.id}
        savedText=""
        isOpen={isPasting}
        onClose={() => setIsPasting(false)}
      />
    </Section>
  )
}
