import { describeError, noteDocument, noteFromEditor, noteProblem } from '@cuepin/core'
import type { ClipFields, LibraryClip } from '@cuepin/library'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { pickBy } from 'es-toolkit'
import { useMemo } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import type { DraftFields } from '../drafts/draftKinds.ts'
import { DRAFT_IS_BACK, useDraft } from '../drafts/useDraft.ts'
import { rangeTexts } from './typedRange.ts'
import type { OpenedClip } from './useOpenedClip.ts'
import { useRangeFields, type RangeFields } from './useRangeFields.ts'

export const CLIP_SAVED = 'Clip saved'

const CLIP_IS_DELETED = 'This clip has been deleted. Save brings it back.'

export const DISCARD_CHANGES = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard'
}

export const SAVE_CHANGES = {
  title: 'Save your changes?',
  message: 'They are lost if you leave without saving.',
  cancelLabel: DISCARD_CHANGES.cancelLabel
}

export const DISCARD_INVALID_CHANGES = {
  ...DISCARD_CHANGES,
  message: 'They cannot be saved until the error is fixed.'
}

export interface ClipForm extends OpenedClip {
  /** The clip with the times in the form, if they make a clip. They may not be saved yet. */
  trimmed: LibraryClip
  rangeFields: RangeFields
  note: string
  noteProblem: string | null
  setNote: (note: string) => void
  boardId: string | null
  setBoardId: (boardId: string | null) => void
  /** Shown above the form: the clip was deleted elsewhere, or unsaved changes came back. */
  notice: string | null
  hasChanges: boolean
  hasUnsavedTimes: boolean
  /** False while a field shows an error. */
  isValid: boolean
  canSave: boolean
  save: (onSaved?: () => void) => void
  saveProblem: string | null
  discard: () => void
}

/** A field shows the stored clip, and so follows sync, until the person changes it. */
export function useClipForm({ clip, isDeleted }: OpenedClip): ClipForm {
  const { library } = useAccount()
  const queryClient = useQueryClient()

  const stored = { ...rangeTexts(clip), note: clip.note, boardId: clip.board?.id ?? null }
  const draft = useDraft('clip', clip.id, stored)
  const { changes, hasChanges, change } = draft
  const { note, boardId, ...texts } = draft.values

  const rangeFields = useRangeFields({
    texts,
    onChange: (edge, text) => change({ [edge]: text }),
    durationMs: clip.video.durationMs,
    saved: clip
  })

  const saving = useMutation({
    mutationFn: async (sent: DraftFields<'clip'>) => {
      const values: ClipFields = { ...rangeFields.range, note, boardId }
      const changedValues = pickBy(values, (_, field) => field in sent)
      await library.clips.edit(clip, changedValues)
      // The clip is read before the draft goes, so that no field shows its old value in between.
      queryClient.setQueryData(['library', 'clip', clip.id], await library.clips.get(clip.id))
      draft.markSaved(sent)
    }
  })

  const problem = useMemo(() => noteProblem(note), [note])
  const isValid = rangeFields.range !== null && problem === null
  const canSave = (hasChanges || isDeleted) && isValid && !saving.isPending

  return {
    clip,
    isDeleted,
    trimmed: { ...clip, ...rangeFields.range },
    rangeFields,
    note,
    noteProblem: problem,
    setNote: (typed) => change({ note: isSameNote(typed, clip.note) ? clip.note : typed }),
    boardId,
    setBoardId: (chosen) => change({ boardId: chosen }),
    notice: noticeOf({ isDeleted, isResumed: draft.isResumed }),
    hasChanges,
    hasUnsavedTimes: 'startMs' in changes || 'endMs' in changes,
    isValid,
    canSave,
    save: (onSaved) => {
      if (canSave) saving.mutate(changes, { onSuccess: () => onSaved?.() })
    },
    saveProblem: saving.error && describeError(saving.error),
    discard: draft.discard
  }
}

/** The note editor rewrites a note's JSON as it loads it. That alone must not count as a change. */
function isSameNote(fromEditor: string, stored: string): boolean {
  return fromEditor === noteFromEditor(noteDocument(stored))
}

function noticeOf(state: { isDeleted: boolean; isResumed: boolean }): string | null {
  if (state.isDeleted) return CLIP_IS_DELETED
  return state.isResumed ? DRAFT_IS_BACK : null
}
