import type { PagedList } from '@cuepin/features'
import { useEffect, useRef, type ReactNode } from 'react'
import { ErrorState } from '@/components/ui'
import { NoClips } from './NoClips'

const LOAD_AHEAD_PX = 1000

interface PagedRowsProps<Item> {
  label: string
  list: PagedList<Item>
  /** Stands above the rows, while there are any. */
  tools: ReactNode
  drawRow: (item: Item) => ReactNode
}

/** Only a few pages are held at once. The browser keeps the scroll in place as they come and go. */
export function PagedRows<Item extends { id: string }>({
  label,
  list,
  tools,
  drawRow
}: PagedRowsProps<Item>): ReactNode {
  const scroller = useRef<HTMLUListElement>(null)

  function loadNearEdges(): void {
    if (!scroller.current) return
    const { scrollTop, scrollHeight, clientHeight } = scroller.current
    if (scrollHeight - scrollTop - clientHeight < LOAD_AHEAD_PX) list.loadNext()
    else if (scrollTop < LOAD_AHEAD_PX) list.loadPrevious()
  }

  useEffect(loadNearEdges)

  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />
  if (!list.items) return null
  if (list.items.length === 0) return <NoClips query={list.query} />

  return (
    <>
      {tools}
      <ul
        // The key sends each new query's rows back to the top.
        key={JSON.stringify(list.query)}
        ref={scroller}
        aria-label={label}
        className="relative min-h-0 flex-1 space-y-2 overflow-y-auto px-card pb-card"
        onScroll={loadNearEdges}
      >
        {list.items.map((item) => (
          // Laying out text is most of what a search costs, so rows out of sight are skipped.
          <li
            key={item.id}
            className="[contain-intrinsic-height:auto_8rem] [content-visibility:auto]"
          >
            {drawRow(item)}
          </li>
        ))}
      </ul>
    </>
  )
}
