import {
  EDGE_LINE_ACTIONS,
  TRIM_BY_WORDS,
  useEdgeLines,
  type ClipForm,
  type EdgeLine
} from '@cuepin/features/editor'
import { cva } from 'class-variance-authority'
import { CircleMinus, CirclePlus } from 'lucide-react'
import type { ReactNode } from 'react'
import { Section } from '@/components/ui'

const lineClasses = cva(
  'flex w-full items-center gap-2 border-l-4 px-3 py-2 !-outline-offset-2 enabled:hover:bg-raised',
  {
    variants: {
      state: {
        outside: 'border-transparent text-quiet',
        cut: 'border-warning bg-card',
        inside: 'border-accent bg-card'
      }
    }
  }
)

/** The lines at the clip's edges. A click takes one in, or leaves it out. */
export function TrimByWords({ form }: { form: ClipForm }): ReactNode {
  const edges = useEdgeLines(form)
  if (!edges) return null

  function drawLine({ startMs, text, state, toggled }: EdgeLine): ReactNode {
    return (
      <button
        key={startMs}
        type="button"
        aria-label={`${EDGE_LINE_ACTIONS[state]}: ${text}`}
        disabled={!toggled}
        className={lineClasses({ state })}
        onClick={() => toggled && form.rangeFields.set(toggled)}
      >
        <span className="users-text flex-1">{text}</span>
        {state === 'cut' && (
          <span className="text-badge font-semibold text-warning">{TRIM_BY_WORDS.cut}</span>
        )}
        {state !== 'inside' && <CirclePlus size={17} className="text-accent" />}
        {state === 'inside' && toggled && <CircleMinus size={17} className="text-quiet" />}
      </button>
    )
  }

  return (
    <Section title={TRIM_BY_WORDS.title}>
      <div className="overflow-hidden rounded-lg border">
        {edges.atStart.map(drawLine)}
        {edges.betweenCount > 0 && (
          <p className="border-l-4 border-accent bg-card px-3 text-meta text-quiet">
            {TRIM_BY_WORDS.between(edges.betweenCount)}
          </p>
        )}
        {edges.atEnd.map(drawLine)}
      </div>
    </Section>
  )
}
