import { formatTime, type TimedLine } from '@cuepin/core'
import { TRANSCRIPT_LABELS, type LineState, type TranscriptView } from '@cuepin/features/videos'
import { joinClasses } from '@cuepin/theme'
import { Crosshair } from 'lucide-react'
import { useEffect, useRef, type ReactNode } from 'react'
import { VList, type VListHandle } from 'virtua'
import { Button, MarkedText } from '@/components/ui'

export function TranscriptLines({
  lines,
  view
}: {
  lines: TimedLine[]
  view: TranscriptView
}): ReactNode {
  const list = useRef<VListHandle>(null)
  const { indexInView, stopFollowing } = view

  useEffect(() => {
    if (indexInView !== undefined) list.current?.scrollToIndex(indexInView, { align: 'center' })
  }, [indexInView])

  return (
    <div className="relative min-h-0 flex-1 border-t">
      {/* `onScroll` also fires when the list follows the video, so these detect the person. */}
      <div
        className="absolute inset-0"
        onWheel={stopFollowing}
        onPointerDown={stopFollowing}
        onKeyDown={stopFollowing}
      >
        <VList ref={list} data={lines} role="group" aria-label="Transcript">
          {(line, index) => (
            <Line
              key={line.startMs}
              line={line}
              search={view.search.text}
              {...view.stateOf(line, index)}
              onClick={() => view.press(line)}
            />
          )}
        </VList>
      </div>
      {view.follow && (
        <Button icon={Crosshair} className="absolute bottom-3 right-card" onClick={view.follow}>
          {TRANSCRIPT_LABELS.follow}
        </Button>
      )}
    </div>
  )
}

interface LineProps extends LineState {
  line: TimedLine
  search: string
  onClick: () => void
}

function Line({
  line,
  search,
  isSpoken,
  isClipped,
  isSelected,
  isFound,
  onClick
}: LineProps): ReactNode {
  return (
    <button
      type="button"
      aria-current={isSpoken}
      aria-pressed={isSelected || undefined}
      aria-description={isClipped ? 'In a clip' : undefined}
      className={joinClasses(
        'flex w-full items-baseline gap-3 border-l-4 py-2 pl-3 pr-card !-outline-offset-2 hover:bg-card',
        isClipped ? 'border-accent' : 'border-transparent text-quiet',
        (isSpoken || isFound) && 'bg-raised text-ink hover:bg-raised',
        isSelected && 'bg-accent/20 text-ink hover:bg-accent/20'
      )}
      onClick={onClick}
    >
      <span
        className={joinClasses(
          'min-w-10 shrink-0 text-left text-meta tabular-nums',
          isClipped ? 'text-accentSoft' : 'text-quiet'
        )}
      >
        {formatTime(line.startMs)}
      </span>
      <span className="users-text">
        <MarkedText text={line.text} search={search} />
      </span>
    </button>
  )
}
