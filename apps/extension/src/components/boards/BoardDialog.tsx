import type { Board } from '@cuepin/core'
import { useBoardForm } from '@cuepin/features/boards'
import { boardColors } from '@cuepin/theme'
import type { ReactNode } from 'react'
import { Button, Form, FormDialog, TextField } from '@/components/ui'

interface BoardDialogProps {
  /** The board to edit. Without one, the dialog makes a new board. */
  board?: Board
  onSaved?: (boardId: string) => void
  onClose: () => void
}

export function BoardDialog({ board, onSaved, onClose }: BoardDialogProps): ReactNode {
  const form = useBoardForm({
    board,
    palette: boardColors,
    onSaved: (boardId) => {
      onSaved?.(boardId)
      onClose()
    }
  })

  return (
    <FormDialog
      title={board ? 'Edit board' : 'New board'}
      hasChanges={form.hasChanges}
      onClose={onClose}
    >
      <Form onSubmit={form.save}>
        <TextField
          label="Name"
          value={form.name}
          problem={form.error}
          onType={(name) => form.change({ name })}
        />
        <fieldset className="flex flex-wrap justify-between gap-1 pb-2">
          <legend className="pb-2.5 text-meta font-semibold text-quiet">Colour</legend>
          {boardColors.map(({ name, value }) => (
            <input
              key={value}
              type="radio"
              name="color"
              aria-label={name}
              className="size-7 cursor-pointer appearance-none rounded-full ring-ink ring-offset-2 ring-offset-page checked:ring-2 focus-visible:outline-offset-4"
              style={{ backgroundColor: value }}
              checked={value === form.color}
              onChange={() => form.change({ color: value })}
            />
          ))}
        </fieldset>
        <Button type="submit" variant="primary" isBusy={form.isSaving}>
          {board ? 'Save' : 'Create board'}
        </Button>
      </Form>
    </FormDialog>
  )
}
