import { formatRange, noteText, onOneLine, videoTitle } from '@cuepin/core'
import { useBoards, useClip } from '@cuepin/features'
import { NOTHING_TO_ORDER, useClipOrder, type ClipOrder } from '@cuepin/features/boards'
import { joinClasses } from '@cuepin/theme'
import { ArrowDown, ArrowUp, Folder, GripVertical } from 'lucide-react'
import { useState, type ComponentProps, type ReactNode } from 'react'
import { useNavigate, useParams } from 'react-router'
import { VList } from 'virtua'
import {
  BlankState,
  Button,
  ErrorState,
  IconButton,
  Problem,
  ProgressCard,
  Screen,
  showError,
  showToast,
  showUndo
} from '@/components/ui'

export function ClipOrderScreen(): ReactNode {
  const navigate = useNavigate()
  const { boardId = '' } = useParams()
  const board = useBoards().data?.find(({ id }) => id === boardId)
  const order = useClipOrder(boardId, { showToast, showUndo })

  return (
    <Screen title="Reorder clips" subtitle={board?.name} onBack={() => void navigate(-1)}>
      {order.progress ? (
        <ProgressCard {...order.progress} />
      ) : (
        <div role="group" aria-label="Sort by" className="flex items-center gap-2">
          <span className="text-quiet">Sort by</span>
          {order.sorts.map(({ label, apply }) => (
            <Button key={label} onClick={apply}>
              {label}
            </Button>
          ))}
        </div>
      )}
      <Problem>{order.problem}</Problem>
      {order.error && <ErrorState error={order.error} onRetry={order.retry} />}
      {order.ids?.length === 0 ? (
        <BlankState icon={Folder} {...NOTHING_TO_ORDER} />
      ) : (
        <OrderRows order={order} />
      )}
    </Screen>
  )
}

function OrderRows({ order: { ids = [], move } }: { order: ClipOrder }): ReactNode {
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null)
  const [outcome, setOutcome] = useState('')

  function moveClip(from: number, to: number): void {
    if (from !== to && ids[to]) move(from, to).then(setOutcome, showError)
  }

  return (
    <>
      <VList
        role="list"
        aria-label="Clips in order"
        data={ids}
        // The browser ends a drag whose row has been scrolled out of the page.
        keepMounted={drag ? [drag.from] : []}
        style={{ height: 'calc(100dvh - 13rem)' }}
      >
        {(id, index) => (
          <OrderRow
            key={id}
            clipId={id}
            index={index}
            isLast={index === ids.length - 1}
            onMove={(to) => moveClip(index, to)}
            className={joinClasses(
              drag?.from === index && 'opacity-40',
              drag?.to === index && drag.from > index && 'border-t-accent',
              drag?.to === index && drag.from < index && 'border-b-accent'
            )}
            onDragStart={() => setDrag({ from: index, to: index })}
            onDragEnter={() => setDrag(drag && { ...drag, to: index })}
            onDragOver={(event) => drag && event.preventDefault()}
            onDrop={() => drag && moveClip(drag.from, index)}
            onDragEnd={() => setDrag(null)}
          />
        )}
      </VList>
      <p role="status" className="sr-only">
        {outcome}
      </p>
    </>
  )
}

interface OrderRowProps extends ComponentProps<'div'> {
  clipId: string
  index: number
  isLast: boolean
  onMove: (to: number) => void
}

function OrderRow({
  clipId,
  index,
  isLast,
  onMove,
  className,
  ...dragging
}: OrderRowProps): ReactNode {
  const { data: clip } = useClip(clipId)
  const name = `clip ${index + 1}`

  // The arrows use `aria-disabled`, since a `disabled` button would lose the keyboard's focus.
  return (
    <div
      role="listitem"
      draggable
      className={joinClasses('border-y-2 border-transparent py-0.5', className)}
      {...dragging}
    >
      <div className="flex h-16 cursor-grab items-center rounded-lg border bg-card pl-2 pr-1">
        <GripVertical size={16} className="text-quiet" />
        <span className="min-w-7 pr-1 text-center text-meta tabular-nums text-quiet">
          {index + 1}
        </span>
        <div className="min-w-0 flex-1">
          <p className="users-text truncate font-semibold">{clip && videoTitle(clip.video)}</p>
          <p className="flex gap-2 text-meta">
            <span className="shrink-0 font-semibold tabular-nums text-accentSoft">
              {clip && formatRange(clip)}
            </span>
            <span className="users-text truncate text-quiet">
              {clip && onOneLine(noteText(clip.note))}
            </span>
          </p>
        </div>
        <IconButton
          icon={ArrowUp}
          label={`Move ${name} up`}
          aria-disabled={index === 0}
          className="aria-disabled:opacity-40"
          onClick={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move ${name} down`}
          aria-disabled={isLast}
          className="aria-disabled:opacity-40"
          onClick={() => onMove(index + 1)}
        />
      </div>
    </div>
  )
}
