import { describeError, InputError } from '@cuepin/core'
import type { Library } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { describeDraft } from './draftKinds.ts'

export const CLIP_IS_GONE = {
  title: 'This clip is gone',
  message: 'It was deleted, here or on another of your devices.'
}

export const RESTORE_THE_CLIP = 'Restore the clip'

export interface DeletedClipDraft {
  message: string
  text: string
  /** Brings the clip back from Recently deleted. Its editor then opens with the draft. */
  restoreClip: () => void
  isRestoring: boolean
  /** Why the clip could not be restored. */
  problem: string | null
  discard: () => Promise<void>
}

/** What was typed for a clip that has since been deleted. Null if nothing was. */
export function useDeletedClipDraft(clipId: string): DeletedClipDraft | null {
  const { library } = useAccount()
  const restoring = useMutation({ mutationFn: () => restoreClip(library, clipId) })
  const drafts = useStore(library.drafts.store).filter(({ subject }) => subject === clipId)
  const texts = drafts.map((draft) => describeDraft(draft).text).filter(Boolean)
  if (texts.length === 0) return null

  return {
    message: 'This clip was deleted before you saved what you typed.',
    text: texts.join('\n\n'),
    restoreClip: () => restoring.mutate(),
    isRestoring: restoring.isPending,
    problem: restoring.error && describeError(restoring.error),
    discard: async () => {
      await Promise.all(drafts.map((draft) => library.drafts.put({ ...draft, fields: {} })))
    }
  }
}

async function restoreClip({ clips, deletedClips, sync }: Library, clipId: string): Promise<void> {
  // The server lists a deletion that was made here only once it has been sent.
  await sync.flush()
  let offset: number | null = 0
  while (offset !== null) {
    const page = await deletedClips.page(offset)
    const found = page.clips.find(({ clip }) => clip.id === clipId)
    if (found) return clips.bringBack([found.clip])
    offset = page.next
  }
  throw new InputError('erased', 'This clip was deleted for good. You can still copy your text.')
}
