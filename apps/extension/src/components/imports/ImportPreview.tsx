import type { ClipList } from '@cuepin/core'
import { previewRow, useImportPreview, type PreviewRow } from '@cuepin/features/imports'
import { LINK_PLACEHOLDER } from '@cuepin/features/links'
import type { ReactNode } from 'react'
import { VList } from 'virtua'
import { BoardField } from '@/components/boards/BoardField'
import {
  Button,
  Form,
  Hint,
  Problem,
  ProgressCard,
  showToast,
  showUndo,
  Tabs,
  TextField
} from '@/components/ui'
import { useShownBoardId } from '@/hooks/useFilters'
import { lookUpTitle } from '@/lib/platformActions'
import { LinkedVideoCard } from './LinkedVideoCard'

interface ImportPreviewProps {
  list: ClipList
  onImported: (boardId: string | null) => void
}

/** The button is above the rows, so that it is in reach however many there are. */
export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const preview = useImportPreview({
    ...props,
    firstBoardId: useShownBoardId(),
    lookUpTitle,
    showToast,
    showUndo
  })
  const { link, tabs, progress } = preview

  return (
    <>
      <Form onSubmit={preview.confirm}>
        {link && (
          <TextField
            autoFocus
            label="Video link"
            placeholder={LINK_PLACEHOLDER}
            value={link.text}
            hint={link.hint}
            problem={link.problem}
            onType={link.type}
          />
        )}
        <LinkedVideoCard video={preview.video} />
        <BoardField boardId={preview.boardId} onChange={preview.chooseBoard} />
        <Problem>{preview.problem}</Problem>
        {progress ? (
          <ProgressCard {...progress} />
        ) : (
          <Button type="submit" variant="primary" disabled={!preview.canConfirm}>
            {preview.confirmLabel}
          </Button>
        )}
      </Form>
      <div className="flex flex-col items-start gap-2">
        {tabs.length > 1 && <Tabs tabs={tabs} chosen={preview.tab} onChange={preview.chooseTab} />}
        <Hint>{preview.explanation}</Hint>
        <VList
          key={preview.tab}
          role="list"
          aria-label="Preview"
          tabIndex={0}
          data={preview.items}
          style={{ height: 'max(16rem, 100dvh - 28rem)' }}
        >
          {(item) => <ItemRow {...previewRow(item, link === null)} />}
        </VList>
      </div>
    </>
  )
}

function ItemRow({ range, text, detail }: PreviewRow): ReactNode {
  return (
    <div role="listitem" className="flex gap-3 border-t py-2">
      {range && (
        <span className="min-w-24 shrink-0 font-semibold tabular-nums text-accentSoft">
          {range}
        </span>
      )}
      <div className="min-w-0">
        <p className="users-text line-clamp-2">{text}</p>
        {range ? <Hint>{detail}</Hint> : <p className="text-meta text-warning">{detail}</p>}
      </div>
    </div>
  )
}
