import { useCopy, useReferenceList, type ReferenceList } from '@cuepin/features/exports'
import { Check, Copy, Download } from 'lucide-react'
import type { ReactNode } from 'react'
import { Banner, Button, Dialog, Problem, ProgressCard } from '@/components/ui'
import { platformActions } from '@/lib/platformActions'
import { CitationCard, StyleRadios } from './citationParts'
import type { SourceDialogProps } from './ExportDialog'

export function ReferenceDialog({ source, onClose }: SourceDialogProps): ReactNode {
  const list = useReferenceList(source, platformActions)
  return (
    <Dialog title="Reference list" onClose={onClose}>
      <StyleRadios choice={list} />
      <Problem>{list.problem}</Problem>
      {list.progress && <ProgressCard {...list.progress} />}
      {list.shown.length > 0 && (
        <>
          <ListActions key={list.style} list={list} />
          <Banner>{list.hint}</Banner>
          <CitationCard name={list.heading} paragraphs={list.shown} />
        </>
      )}
    </Dialog>
  )
}

function ListActions({ list }: { list: ReferenceList }): ReactNode {
  const { copy, isCopied } = useCopy(platformActions)
  return (
    <div className="grid grid-cols-2 gap-2">
      <Button
        variant="primary"
        icon={isCopied ? Check : Copy}
        onClick={() => copy(list.getReferences())}
      >
        {isCopied ? 'Copied' : 'Copy list'}
      </Button>
      <Button icon={Download} onClick={list.save}>
        Download
      </Button>
    </div>
  )
}
