import { CITATION_STYLES, type FullClip, type StyledText } from '@cuepin/core'
import {
  CITE_IN_A_STYLE,
  useCitation,
  useCopy,
  useReferenceList,
  type Citation,
  type ClipSource,
  type ReferenceList,
  type StyleChoice
} from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { Text as Span, View } from 'react-native'
import { Banner, Button, Chip, Rows, Sheet, Text, type SheetProps } from '@/components/ui'
import { usePlatformActions } from '@/hooks/usePlatformActions'
import { ProgressRow } from './ProgressRow'

export function CiteSheet({ clip, ...sheet }: SheetProps & { clip: FullClip }): ReactNode {
  return (
    <Sheet title={CITE_IN_A_STYLE} {...sheet}>
      <StyledCitation clip={clip} />
    </Sheet>
  )
}

function StyledCitation({ clip }: { clip: FullClip }): ReactNode {
  const citation = useCitation(clip)
  // The chips come last, so they stay under the thumb while the sheet's height follows the style.
  return (
    <>
      {citation.parts.map((part) => (
        <CitationPart key={`${citation.style} ${part.name}`} {...part} />
      ))}
      {citation.hint && <Banner icon="info" message={citation.hint} />}
      <StyleChips choice={citation} />
    </>
  )
}

function CitationPart({ name, paragraphs }: Citation['parts'][number]): ReactNode {
  const { copy, isCopied } = useCopy(usePlatformActions())
  const label = isCopied ? 'Copied' : 'Copy'
  const button = (
    <Button
      variant="plain"
      icon={isCopied ? 'check' : 'copy'}
      label={label}
      accessibilityLabel={`${label} ${name}`}
      onPress={() => copy(paragraphs)}
    />
  )
  return <CitationCard name={name} paragraphs={paragraphs} action={button} />
}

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

function StyleChips({ choice }: { choice: StyleChoice }): ReactNode {
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      {CITATION_STYLES.map((style) => (
        <Chip
          key={style}
          label={style}
          selected={style === choice.style}
          onPress={() => choice.chooseStyle(style)}
        />
      ))}
    </View>
  )
}

/** Keeps a reference's parts in order when it starts with an Arabic or Hebrew name. */
const LEFT_TO_RIGHT_MARK = '\u200e'

interface CitationCardProps {
  name: string
  paragraphs: StyledText[]
  action?: ReactNode
}

function CitationCard({ name, paragraphs, action }: CitationCardProps): ReactNode {
  return (
    <View className="rounded-lg border border-line bg-page">
      <View className="min-h-control flex-row items-center pl-card">
        <Text role="heading" variant="label" tone="quiet" className="flex-1">
          {name}
        </Text>
        {action}
      </View>
      <View className="gap-3 px-card pb-card">
        {paragraphs.map((runs, line) => (
          <Text key={line}>
            {LEFT_TO_RIGHT_MARK}
            {runs.map(({ text, isItalic }, index) =>
              isItalic ? (
                <Span key={index} className="italic">
                  {text}
                </Span>
              ) : (
                text
              )
            )}
          </Text>
        ))}
      </View>
    </View>
  )
}
