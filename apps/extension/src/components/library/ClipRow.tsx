import { excerptOf, type Excerpt } from '@cuepin/features'
import type { Selection } from '@cuepin/features/selection'
import type { LibraryClip } from '@cuepin/library'
import { joinClasses } from '@cuepin/theme'
import { cva } from 'class-variance-authority'
import { memo, type ReactNode } from 'react'
import { Link } from 'react-router'
import { MarkedText } from '@/components/ui'
import { setFilters } from '@/hooks/useFilters'
import { ClipBadges } from './ClipBadges'
import { ClipHeadline } from './ClipHeadline'
import { ClipMenu } from './ClipMenu'

export const rowClasses = cva(
  'relative flex cursor-pointer scroll-my-2 flex-col gap-2 rounded-lg border p-3 !-outline-offset-2',
  {
    variants: { isChosen: { true: 'border-accent bg-accent/10', false: 'bg-card hover:bg-raised' } }
  }
)

interface ContentProps {
  clip: LibraryClip
  /** The search that found the clip, whose matching words then take the note's place. */
  search: string
}

interface ClipRowProps extends ContentProps {
  isOpen: boolean
  selection: Selection
}

export function ClipRow({ clip, search, isOpen, selection }: ClipRowProps): ReactNode {
  const { id } = clip

  if (selection.isActive) {
    return (
      <label className={rowClasses({ isChosen: selection.has(id) })}>
        <Content clip={clip} search={search} />
        <input
          type="checkbox"
          data-row={id}
          className="absolute left-4 top-4 size-5"
          checked={selection.has(id)}
          onChange={() => selection.toggle(id)}
        />
      </label>
    )
  }

  return (
    <div className="relative">
      <Link
        to={`/clips/${id}`}
        data-row={id}
        aria-current={isOpen}
        className={rowClasses({ isChosen: isOpen })}
      >
        <Content clip={clip} search={search} />
      </Link>
      <ClipMenu clip={clip} leadsTo="video" className="absolute right-0.5 top-0.5 w-8" />
    </div>
  )
}

const Content = memo(function Content({ clip, search }: ContentProps): ReactNode {
  return (
    <>
      <span className="pr-5">
        <ClipHeadline clip={clip} search={search} />
      </span>
      <ExcerptLine {...excerptOf(clip, search)} search={search} />
      <ClipBadges clip={clip} onTagClick={(tag) => setFilters({ tag })} />
    </>
  )
})

export function ExcerptLine({ prefix, text, search }: Excerpt & { search: string }): ReactNode {
  if (!text) return null
  return (
    <span
      className={joinClasses('users-text text-quiet', prefix ? 'line-clamp-2' : 'line-clamp-1')}
    >
      {/* The label is isolated, so that the line takes its direction from the person's text. */}
      {prefix && (
        <>
          <bdi>{prefix.trim()}</bdi>{' '}
        </>
      )}
      <MarkedText text={text} search={search} />
    </span>
  )
}
