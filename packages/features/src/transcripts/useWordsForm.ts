import { describeError } from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { useDraft } from '../drafts/useDraft.ts'

export const PASTE_WORDS_HINT =
  'Type this clip’s words, or paste the video’s whole transcript with its times. ' +
  'Leave it empty to go back to the transcript.'

export interface WordsForm {
  text: string
  hasChanges: boolean
  isSaving: boolean
  problem: string | null
  type: (text: string) => void
  save: () => void
  discard: () => void
}

/** The form in which a person types or pastes a clip's words. */
export function useWordsForm(clipId: string, savedText: string, onSaved: () => void): WordsForm {
  const { library } = useAccount()
  const draft = useDraft('words', clipId, { text: savedText })
  const { text } = draft.values
  const saving = useMutation({
    mutationFn: async () => {
      if (draft.hasChanges) await library.clips.pasteSpokenWords(clipId, text)
      draft.markSaved({ text })
    },
    onSuccess: onSaved
  })

  return {
    text,
    hasChanges: draft.hasChanges,
    isSaving: saving.isPending,
    problem: saving.error && describeError(saving.error),
    type: (typed) => {
      draft.change({ text: typed })
      if (saving.isError) saving.reset()
    },
    save: () => saving.mutate(),
    discard: draft.discard
  }
}
