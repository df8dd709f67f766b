import type { ClipList } from '@cuepin/hooks'
import type { Selection } from '@cuepin/hooks/selection'
import { useEffect, useRef, type ReactNode } from 'react'
import { useParams } from 'react-router'
import { ClipRow } from './ClipRow'
import { returnFocusToRow } from './rowFocus'

const LOAD_AHEAD_PX = 1000

/** Only a few pages are held at once. The browser keeps the scroll in place as they come and go. */
export function ClipRows({ list, selection }: { list: ClipList; selection: Selection }): ReactNode {
  const { clipId: openId } = useParams()
  const scroller = useRef<HTMLUListElement>(null)

  function loadNearEdges(): void {
    if (!scroller.current) return
    const { scrollTop, scrollHeight, clientHeight } = scroller.current
    if (scrollHeight - scrollTop - clientHeight < LOAD_AHEAD_PX) list.loadNext()
    else if (scrollTop < LOAD_AHEAD_PX) list.loadPrevious()
  }

  useEffect(loadNearEdges)
  useEffect(() => {
    if (openId) return () => returnFocusToRow(openId)
  }, [openId])

  return (
    <ul
      ref={scroller}
      aria-label="Clips"
      className="relative min-h-0 flex-1 space-y-2 overflow-y-auto px-card pb-card"
      onScroll={loadNearEdges}
    >
      {list.clips?.map((clip) => (
        <ClipRow
          key={clip.id}
          clip={clip}
          search={list.query.search ?? ''}
          isOpen={clip.id === openId}
          selection={selection}
        />
      ))}
    </ul>
  )
}
