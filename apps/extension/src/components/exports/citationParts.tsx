import { CITATION_STYLES, type StyledText } from '@cuepin/core'
import type { StyleChoice } from '@cuepin/features/exports'
import type { ReactNode } from 'react'

export function StyleRadios({ choice }: { choice: StyleChoice }): ReactNode {
  return (
    <div role="radiogroup" aria-label="Style" className="flex gap-1.5">
      {CITATION_STYLES.map((style) => (
        <label
          key={style}
          className="grid h-9 flex-1 cursor-pointer place-items-center rounded-md border bg-card text-meta font-semibold outline-2 outline-offset-1 outline-accentSoft hover:bg-raised has-[:checked]:border-accent has-[:checked]:bg-accent has-[:checked]:text-onAccent has-[:focus-visible]:outline"
        >
          <input
            type="radio"
            name="style"
            className="sr-only"
            checked={style === choice.style}
            onChange={() => choice.chooseStyle(style)}
          />
          {style}
        </label>
      ))}
    </div>
  )
}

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
