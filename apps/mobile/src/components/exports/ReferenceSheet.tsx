import {
  useCopy,
  useReferenceList,
  type ClipSource,
  type ReferenceList
} from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Banner, Button, Rows, Sheet, type SheetProps } from '@/components/ui'
import { CitationCard } from './CitationCard'
import { ProgressRow } from './ProgressRow'
import { StyleChips } from './StyleChips'
import { usePlatformActions } from './usePlatformActions'

export function ReferenceSheet({
  source,
  ...sheet
}: SheetProps & { source: ClipSource }): ReactNode {
  return (
    <Sheet title="Reference list" {...sheet}>
      <References source={source} />
    </Sheet>
  )
}

function References({ source }: { source: ClipSource }): ReactNode {
  const list = useReferenceList(source, usePlatformActions())
  return (
    <>
      <StyleChips choice={list} />
      {list.problem && <Banner icon="alert-circle" tone="danger" message={list.problem} />}
      {list.progress && (
        <Rows>
          <ProgressRow {...list.progress} />
        </Rows>
      )}
      {list.shown.length > 0 && (
        <>
          <ListActions key={list.style} list={list} />
          {list.hint && <Banner icon="info" message={list.hint} />}
          <CitationCard name={list.heading} paragraphs={list.shown} />
        </>
      )}
    </>
  )
}

function ListActions({ list }: { list: ReferenceList }): ReactNode {
  const { copy, isCopied } = useCopy(usePlatformActions())
  return (
    <View className="flex-row gap-2">
      <Button
        className="flex-1"
        icon={isCopied ? 'check' : 'copy'}
        label={isCopied ? 'Copied' : 'Copy list'}
        onPress={() => copy(list.getReferences())}
      />
      <Button
        className="flex-1"
        variant="secondary"
        icon="download"
        label="Save as file"
        onPress={list.save}
      />
    </View>
  )
}
