import type { FullClip } from '@cuepin/core'
import { useCitation, useCopy, type Citation } from '@cuepin/features/exports'
import type { ReactNode } from 'react'
import { Banner, Button, Sheet, type SheetProps } from '@/components/ui'
import { CitationCard } from './CitationCard'
import { StyleChips } from './StyleChips'
import { usePlatformActions } from './usePlatformActions'

export function CiteSheet({ clip, ...sheet }: SheetProps & { clip: FullClip }): ReactNode {
  return (
    <Sheet title="Cite in a style" {...sheet}>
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
