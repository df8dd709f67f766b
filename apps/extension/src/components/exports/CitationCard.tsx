import type { StyledText } from '@cuepin/core'
import type { ReactNode } from 'react'

interface CitationCardProps {
  name: string
  paragraphs: StyledText[]
  action?: ReactNode
}

export function CitationCard({ name, paragraphs, action }: CitationCardProps): ReactNode {
  return (
    <section aria-label={name} className="rounded-lg border bg-card">
      <div className="flex h-11 items-center justify-between pl-3 pr-0.5">
        <h3 className="text-meta font-semibold text-quiet">{name}</h3>
        {action}
      </div>
      {paragraphs.map((runs, line) => (
        <p key={line} className="whitespace-pre-wrap px-3 pb-3 [overflow-wrap:anywhere]">
          {runs.map(({ text, isItalic }, index) => (isItalic ? <i key={index}>{text}</i> : text))}
        </p>
      ))}
    </section>
  )
}
