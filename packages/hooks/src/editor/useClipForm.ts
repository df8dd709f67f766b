import { describeError, noteDocument, noteFromEditor, noteProblem } from '@cuepin/core'
import type { ClipFields, LibraryClip } from '@cuepin/library'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { pickBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { rangeTexts } from './typedRange.ts'
import { differences, DRAFT_IS_BACK, isBlank } from './useKeptDraft.ts'
import type { ClipDraft, OpenedClip } from './useOpenedClip.ts'
import { useRangeFields, type RangeFields } from './useRangeFields.ts'

export interface ClipForm {
  clip: LibraryClip
  rangeFields: RangeFields
  note: string
  noteProblem: string | null
  setNote: (note: string) => void
  boardId: string | null
  setBoardId: (boardId: string | null) => void
  /** News to show above the form: the clip was deleted elsewhere, or unsaved changes came back. */
  notice: string | null
  hasChanges: boolean
  hasUnsavedTimes: boolean
  canSave: boolean
  save: (onSaved?: () => void) => void
  saveProblem: string | null
  discard: () => void
}

/** A field shows the stored clip, and so follows sync, until the person changes it. */
export function useClipForm({ clip, isDeleted, draft }: OpenedClip): ClipForm {
  const { library } = useAccount()
  const queries = useQueryClient()
  const changed = useStore(draft)
  const [leftUnsaved] = useState(changed)

  const stored = { ...rangeTexts(clip), note: clip.note, boardId: clip.board?.id ?? null }
  const { note, boardId, ...texts } = { ...stored, ...changed }

  function change(fields: ClipDraft): void {
    draft.setState((current) => differences({ ...current, ...fields }, stored), true)
  }

  const rangeFields = useRangeFields({
    texts,
    onChange: (edge, text) => change({ [edge]: text }),
    durationMs: clip.video.durationMs,
    saved: clip
  })

  const saving = useMutation({
    mutationFn: async (sent: ClipDraft) => {
      const values: ClipFields = { ...rangeFields.range, note, boardId }
      await library.clips.edit(
        clip,
        pickBy(values, (_, field) => field in sent)
      )
      // The clip is read before the draft goes, so that no field shows its old value in between.
      queries.setQueryData(['library', 'clip', clip.id], await library.clips.get(clip.id))
      draft.setState((current) => differences(current, sent), true)
    }
  })

  const problem = useMemo(() => noteProblem(note), [note])
  const hasChanges = !isBlank(changed)
  const isValid = rangeFields.range !== null && problem === null
  const canSave = (hasChanges || isDeleted) && isValid && !saving.isPending

  return {
    clip,
    rangeFields,
    note,
    noteProblem: problem,
    setNote: (typed) => change({ note: isSameNote(typed, clip.note) ? clip.note : typed }),
    boardId,
    setBoardId: (chosen) => change({ boardId: chosen }),
    notice: noticeOf({ isDeleted, isResumed: hasChanges && changed === leftUnsaved }),
    hasChanges,
    hasUnsavedTimes: 'startMs' in changed || 'endMs' in changed,
    canSave,
    save: (onSaved) => {
      if (canSave) saving.mutate(changed, { onSuccess: () => onSaved?.() })
    },
    saveProblem: saving.error && describeError(saving.error),
    discard: () => draft.setState({}, true)
  }
}

/** An editor reports the note that it was given, in its own spelling, before anyone has typed. */
function isSameNote(fromEditor: string, stored: string): boolean {
  return fromEditor === noteFromEditor(noteDocument(stored))
}

function noticeOf(state: { isDeleted: boolean; isResumed: boolean }): string | null {
  if (state.isDeleted) return 'This clip has been deleted. Save brings it back.'
  return state.isResumed ? DRAFT_IS_BACK : null
}
