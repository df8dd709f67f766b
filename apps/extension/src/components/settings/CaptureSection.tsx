import { useSettings } from '@cuepin/features'
import {
  captureExample,
  CLIP_LENGTH,
  PRE_ROLL,
  useSecondsField,
  type SecondsSetting
} from '@cuepin/features/settings'
import { joinClasses } from '@cuepin/theme'
import { Clock, Keyboard, Rewind, type LucideIcon } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Card, ErrorState, Form, Problem, Row, Section } from '@/components/ui'
import { useShortcut } from '@/hooks/useShortcut'
import { openShortcutSettings } from '@/services/customShortcut'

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

interface SecondsRowProps {
  icon: LucideIcon
  setting: SecondsSetting
  seconds: number
}

/** Saves on Enter, and when the focus leaves. */
function SecondsRow({ icon, setting, seconds }: SecondsRowProps): ReactNode {
  const [isEdited, setEdited] = useState(false)
  const { typed, setTyped, error, save } = useSecondsField(setting, seconds, () => setEdited(false))

  function type(text: string): void {
    setTyped(text)
    setEdited(true)
  }

  function saveEdit(): void {
    if (isEdited) save(typed)
  }

  return (
    <Form className="gap-1" onSubmit={saveEdit} onBlur={saveEdit}>
      <Row icon={icon} title={setting.title} detail={setting.detail}>
        <input
          aria-label={setting.title}
          aria-invalid={error !== null}
          className="field w-20 shrink-0 bg-page text-center font-semibold tabular-nums"
          value={isEdited ? typed : `${seconds} s`}
          onChange={(event) => type(event.target.value)}
        />
      </Row>
      <Problem>{error}</Problem>
    </Form>
  )
}
