import {
  CHOOSE_FRAME_RATE,
  useExport,
  type ClipSource,
  type FormatChoice,
  type ToolFormat
} from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import {
  Banner,
  Chip,
  Icon,
  Row,
  Rows,
  Sheet,
  Text,
  type IconName,
  type SheetProps
} from '@/components/ui'
import { usePlatformActions } from '@/hooks/usePlatformActions'
import { TaskRow } from './ProgressRow'

const ICONS: Record<ToolFormat, IconName> = {
  markdown: 'file-text',
  obsidian: 'package',
  csv: 'table',
  zotero: 'book',
  timeline: 'film',
  losslessCut: 'scissors',
  timeList: 'list'
}

export function ExportSheet({ source, ...sheet }: SheetProps & { source: ClipSource }): ReactNode {
  return (
    <Sheet title="Export" {...sheet}>
      <Formats source={source} onDone={sheet.onClose} />
    </Sheet>
  )
}

function Formats({ source, onDone }: { source: ClipSource; onDone: () => void }): ReactNode {
  const { summary, choices, problem } = useExport(source, usePlatformActions(), onDone)
  return (
    <>
      <Text tone="quiet">{summary}</Text>
      {problem && <Banner icon="alert-circle" tone="danger" message={problem} />}
      <Rows>
        {choices.map((choice) => (
          <FormatRow key={choice.format} choice={choice} />
        ))}
      </Rows>
    </>
  )
}

function FormatRow({ choice }: { choice: FormatChoice }): ReactNode {
  const { format, name, detail, progress, frameRates } = choice
  if (!choice.isAvailable) {
    return (
      <Row
        accessible
        aria-disabled
        role="button"
        title={name}
        detail={detail}
        leading={<Icon name="slash" tone="quiet" />}
      />
    )
  }
  return (
    <>
      <TaskRow
        icon={ICONS[format]}
        title={name}
        detail={detail}
        progress={progress}
        onPress={choice.choose}
        onCopy={choice.copy}
      />
      {frameRates && !progress && (
        <View className="px-card pb-2">
          <Text aria-live="polite" variant="meta" tone="quiet">
            {CHOOSE_FRAME_RATE}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {frameRates.map((rate) => (
              <Chip key={rate.name} label={rate.name} onPress={rate.save} />
            ))}
          </View>
        </View>
      )}
    </>
  )
}
