import { formatTime, MAX_NOTE_CHARACTERS, videoTitle, type RangeEdge } from '@cuepin/core'
import { AccountProvider, type TagSuggestion } from '@cuepin/features'
import { CARD_NOTE_PLACEHOLDER, STEPS_SEC, type Moment } from '@cuepin/features/capture'
import { RANGE_EDGES } from '@cuepin/features/editor'
import { useState, type KeyboardEvent, type MouseEvent, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { BoardSelect } from '@/components/boards/BoardField'
import { Steppers } from '@/components/editor/Steppers'
import { TagSuggestions } from '@/components/note/TagSuggestions'
import { Button, Form, Logo } from '@/components/ui'
import { useBackground, useSessionState } from '@/hooks/useBackground'
import { useCardNote } from '@/hooks/useCardNote'
import { messages } from '@/messages/messages'

export function CardPage(): ReactNode {
  const { account } = useSessionState()
  const { moment, notice, problem } = useStore(useBackground().moments.store)
  if (!account || !moment) return null

  return (
    <AccountProvider account={account}>
      <CaptureCard key={moment.id} moment={moment} message={problem ?? notice} />
    </AccountProvider>
  )
}

function CaptureCard({ moment, message }: { moment: Moment; message: string | null }): ReactNode {
  const { moments } = useBackground()
  const { field, save } = useCardNote(moment)
  const [beforeCaret, setBeforeCaret] = useState('')

  function takeSuggestion({ replacedLength, text }: TagSuggestion): void {
    if (!field.current) return
    field.current.setRangeText(text, beforeCaret.length - replacedLength, beforeCaret.length, 'end')
    field.current.focus()
    moments.setNote(field.current.value)
    setBeforeCaret('')
  }

  // Escape is easy to press by mistake, so only the Discard button drops a typed note.
  function discardIfBlank({ key, nativeEvent }: KeyboardEvent): void {
    if (key === 'Escape' && !nativeEvent.isComposing && !field.current?.value) moments.discard()
  }

  // After a mouse click on a button, Enter must still save and not press that button again.
  // A button that was pressed with the keyboard reports no clicks, and keeps the focus.
  function refocusNote({ target, detail: clickCount }: MouseEvent): void {
    if (target instanceof HTMLButtonElement && clickCount > 0) field.current?.focus()
  }

  return (
    <Form
      className="h-dvh gap-2 bg-card p-3.5"
      onSubmit={() => void save()}
      onKeyDown={discardIfBlank}
      onClick={refocusNote}
    >
      <div className="flex items-center gap-2">
        <Logo size={20} />
        <h1 className="users-text truncate font-semibold">{videoTitle(moment.video)}</h1>
      </div>
      {RANGE_EDGES.map(({ edge, label }) => (
        <EdgeSteppers key={edge} edge={edge} label={label} positionMs={moment[edge]} />
      ))}
      <div className="group relative">
        <input
          ref={field}
          dir="auto"
          aria-label="Note"
          placeholder={CARD_NOTE_PLACEHOLDER}
          className="field bg-page"
          maxLength={MAX_NOTE_CHARACTERS}
          defaultValue={moment.note}
          onChange={(event) => moments.setNote(event.target.value)}
          onSelect={({ currentTarget: input }) =>
            setBeforeCaret(input.value.slice(0, input.selectionStart ?? 0))
          }
        />
        <TagSuggestions beforeCaret={beforeCaret} onPick={takeSuggestion} />
      </div>
      <BoardSelect boardId={moment.boardId} onChange={(boardId) => moments.setBoard(boardId)} />
      <p
        role="status"
        className="-my-1 min-h-0 flex-1 overflow-hidden text-meta leading-snug text-warning"
      >
        {message}
      </p>
      <div className="flex gap-2">
        <Button variant="plain" className="mr-auto text-quiet" onClick={() => moments.discard()}>
          Discard
        </Button>
        <Button onClick={() => void messages.sendMessage('endMomentHere')}>End here</Button>
        <Button type="submit" variant="primary" className="px-7">
          Save
        </Button>
      </div>
    </Form>
  )
}

interface EdgeSteppersProps {
  edge: RangeEdge
  label: string
  positionMs: number
}

function EdgeSteppers({ edge, label, positionMs }: EdgeSteppersProps): ReactNode {
  const { moments } = useBackground()
  return (
    <div className="grid grid-cols-[2.5rem_1fr_12rem] items-center">
      <span className="text-meta font-semibold text-quiet">{label}</span>
      <output aria-label={label} className="text-section font-semibold tabular-nums">
        {formatTime(positionMs)}
      </output>
      <Steppers
        edge={edge}
        stepsSec={STEPS_SEC}
        onStep={(seconds) => moments.step(edge, seconds)}
      />
    </div>
  )
}
