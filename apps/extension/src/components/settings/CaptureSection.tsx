import { useSettings } from '@cuepin/features'
import { captureExample, CLIP_LENGTH, PRE_ROLL } from '@cuepin/features/settings'
import { joinClasses } from '@cuepin/theme'
import { Clock, Keyboard, Rewind } from 'lucide-react'
import type { ReactNode } from 'react'
import { Button, Card, ErrorState, Row, Section } from '@/components/ui'
import { openShortcutSettings, useShortcut } from '@/hooks/useShortcut'
import { SecondsRow } from './SecondsRow'

export function CaptureSection(): ReactNode {
  const shortcut = useShortcut()
  const { data: settings, error, refetch } = useSettings()
  if (!settings) return error && <ErrorState error={error} onRetry={() => void refetch()} />
  const example = captureExample(settings)

  return (
    <Section title="New clips">
      <Card className="gap-card">
        <Row icon={Keyboard} title="Shortcut" detail="Clips the moment on YouTube">
          <Button
            title="Change the shortcut"
            className="min-w-20"
            onClick={() => void openShortcutSettings()}
          >
            {shortcut}
          </Button>
        </Row>
        <SecondsRow icon={Clock} setting={CLIP_LENGTH} seconds={settings.defaultLengthSec} />
        <SecondsRow icon={Rewind} setting={PRE_ROLL} seconds={settings.preRollSec} />
      </Card>
      <p
        aria-live="polite"
        className={joinClasses('text-meta', example.missesMoment ? 'text-warning' : 'text-quiet')}
      >
        {example.text}
      </p>
    </Section>
  )
}
