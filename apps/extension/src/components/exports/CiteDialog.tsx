import type { FullClip } from '@cuepin/core'
import { CITE_IN_A_STYLE, useCitation, useCopy, type Citation } from '@cuepin/features/exports'
import { Check, Copy } from 'lucide-react'
import type { ReactNode } from 'react'
import { Banner, Button, Dialog } from '@/components/ui'
import { platformActions } from '@/lib/platformActions'
import { CitationCard, StyleRadios } from './citationParts'

export function CiteDialog({ clip, onClose }: { clip: FullClip; onClose: () => void }): ReactNode {
  const citation = useCitation(clip)
  return (
    <Dialog title={CITE_IN_A_STYLE} onClose={onClose}>
      <StyleRadios choice={citation} />
      {citation.parts.map((part) => (
        <CitationPart key={`${citation.style} ${part.name}`} {...part} />
      ))}
      <Banner>{citation.hint}</Banner>
    </Dialog>
  )
}

function CitationPart({ name, paragraphs }: Citation['parts'][number]): ReactNode {
  const { copy, isCopied } = useCopy(platformActions)
  const label = isCopied ? 'Copied' : 'Copy'
  const button = (
    <Button
      variant="plain"
      icon={isCopied ? Check : Copy}
      aria-label={`${label} ${name}`}
      onClick={() => copy(paragraphs)}
    >
      {label}
    </Button>
  )
  return <CitationCard name={name} paragraphs={paragraphs} action={button} />
}
