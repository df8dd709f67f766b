import { useSettings } from '@cuepin/features'
import {
  captureExample,
  CLIP_LENGTH,
  PRE_ROLL,
  useSecondsField,
  type SecondsSetting
} from '@cuepin/features/settings'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  Button,
  Chip,
  ErrorState,
  LoadingState,
  Row,
  Rows,
  RowValue,
  Section,
  Sheet,
  Text,
  TextField,
  type IconName
} from '@/components/ui'
import { BubbleRows } from './BubbleRows'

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

interface SecondsProps {
  setting: SecondsSetting
  seconds: number
}

function SecondsRow({ icon, setting, seconds }: SecondsProps & { icon: IconName }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const close = (): void => setIsOpen(false)

  return (
    <>
      <Row
        icon={icon}
        title={setting.title}
        detail={setting.detail}
        trailing={<RowValue value={`${seconds} s`} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={setting.title} isOpen={isOpen} onClose={close}>
        <SecondsForm setting={setting} seconds={seconds} onSaved={close} />
      </Sheet>
    </>
  )
}

function SecondsForm({
  setting,
  seconds,
  onSaved
}: SecondsProps & { onSaved: () => void }): ReactNode {
  const { limits, presets } = setting
  const { typed, setTyped, error, save } = useSecondsField(setting, seconds, onSaved)

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={`${preset} s`}
            selected={String(preset) === typed}
            onPress={() => save(String(preset))}
          />
        ))}
      </View>
      <TextField
        label="Seconds"
        hint={`From ${limits.min} to ${limits.max}`}
        inputMode="numeric"
        selectTextOnFocus
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={() => save(typed)}
      />
      <Button label="Save" onPress={() => save(typed)} />
    </>
  )
}
