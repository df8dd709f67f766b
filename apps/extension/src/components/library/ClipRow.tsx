import { matchingWords, noteText, onOneLine } from '@cuepin/core'
import type { Selection } from '@cuepin/hooks/selection'
import type { LibraryClip } from '@cuepin/library'
import { cva } from 'class-variance-authority'
import { memo, type ReactNode } from 'react'
import { Link } from 'react-router'
import { MarkedText } from '@/components/ui'
import { ClipBadges } from './ClipBadges'
import { ClipHeadline } from './ClipHeadline'

const row = cva(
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
  return (
    // Laying out text is most of what a search costs, so rows out of sight wait.
    <li className="[contain-intrinsic-height:auto_8rem] [content-visibility:auto]">
      {selection.isActive ? (
        <label className={row({ isChosen: selection.has(id) })}>
          <Content clip={clip} search={search} />
          <input
            type="checkbox"
            data-clip={id}
            className="absolute left-4 top-4 size-5"
            checked={selection.has(id)}
            onChange={() => selection.toggle(id)}
          />
        </label>
      ) : (
        <Link
          to={`/clips/${id}`}
          data-clip={id}
          aria-current={isOpen}
          className={row({ isChosen: isOpen })}
        >
          <Content clip={clip} search={search} />
        </Link>
      )}
    </li>
  )
}

const Content = memo(function Content({ clip, search }: ContentProps): ReactNode {
  return (
    <>
      <ClipHeadline clip={clip} />
      <Excerpt clip={clip} search={search} />
      <ClipBadges clip={clip} />
    </>
  )
})

function Excerpt({ clip, search }: ContentProps): ReactNode {
  const words = matchingWords(clip, search)
  if (words) {
    return (
      <span className="users-text line-clamp-2 text-quiet">
        {words.source}: <MarkedText text={words.text} search={search} />
      </span>
    )
  }

  const note = onOneLine(noteText(clip.note))
  return note && <span className="users-text line-clamp-1 text-quiet">{note}</span>
}
