import type { ExportFormat } from '@cuepin/core'
import { useExport, type ClipSource, type FormatChoice } from '@cuepin/hooks/exports'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import {
  Banner,
  Icon,
  IconButton,
  Row,
  Rows,
  Sheet,
  Text,
  type IconName,
  type SheetProps
} from '@/components/ui'
import { ProgressRow } from './ProgressRow'
import { useOutlets } from './useOutlets'

const ICONS: Record<ExportFormat, IconName> = {
  markdown: 'file-text',
  csv: 'table',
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
  const { summary, choices, problem } = useExport(source, useOutlets(), onDone)
  return (
    <>
      <Text tone="quiet">{summary}</Text>
      {problem && <Banner icon="alert-circle" tone="danger" message={problem} />}
      <Rows>
        {choices.map((choice) => (
          <FormatRow key={choice.format} {...choice} />
        ))}
      </Rows>
    </>
  )
}

function FormatRow({
  format,
  name,
  detail,
  isAvailable,
  progress,
  save,
  copy
}: FormatChoice): ReactNode {
  if (progress) return <ProgressRow {...progress} />
  if (!isAvailable) {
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
  // The second button is beside the row, where a screen reader can reach it.
  return (
    <View className="flex-row">
      <View className="flex-1">
        <Row icon={ICONS[format]} title={name} detail={detail} onPress={save} />
      </View>
      {copy && (
        <View className="justify-center border-l border-t border-line px-1">
          <IconButton icon="copy" label={`Copy ${name}`} tone="accent" onPress={copy} />
        </View>
      )}
    </View>
  )
}
